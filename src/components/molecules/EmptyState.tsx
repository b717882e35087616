import type {ReactElement} from 'react';

import {useWindowClass} from '../../hooks/useWindowClass';
import {createStyles} from '../../theme/createStyles';
import {Button, type ButtonAction} from '../atoms/Button';
import {Illustration, type IllustrationName} from '../atoms/Illustration';
import {Column} from '../atoms/Layout';
import {Text} from '../atoms/Text';

const COMPACT_ILLUSTRATION_WIDTH = 120;

type EmptyStateProps = {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
};

/** Centres itself in the space that its parent has left. */
export function EmptyState({
  illustration,
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const {isShort} = useWindowClass();
  return (
    <Column gap="lg" justify="center" style={styles.container}>
      <Column gap="sm" align="center">
        <Illustration
          name={illustration}
          width={isShort ? COMPACT_ILLUSTRATION_WIDTH : undefined}
        />
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </Column>
      {(action ?? secondaryAction) && (
        <Column gap="xs">
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="ghost" {...secondaryAction} />}
        </Column>
      )}
    </Column>
  );
}

const useStyles = createStyles(({spacing}) => ({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 320,
    paddingVertical: spacing.sm,
  },
}));
