import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import {createStyles} from '../../theme/createStyles';
import {spacing} from '../../theme/metrics';

/** The bar that holds a screen's actions above the home indicator or the keyboard. */
export function ScreenFooter({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useIsKeyboardVisible() ? 0 : insets.bottom;
  return (
    <View style={[styles.footer, {paddingBottom: Math.max(bottomInset, spacing.md)}]}>
      {children}
    </View>
  );
}

const useStyles = createStyles(({colors, sizes, surface}) => ({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    ...(surface === 'page' && {
      borderTopWidth: sizes.border,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    }),
  },
}));
