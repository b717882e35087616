import {createStyles} from '../../theme/createStyles';

export const useStyles = createStyles(({spacing}) => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
}));
