import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {sizes, spacing} from '../theme/metrics';

type TabBarLayout = {
  /** Distance from the bottom of the window to the floating tab bar. */
  bottomOffset: number;
  /** Bottom padding that lets scrolling content end above the tab bar. */
  clearance: number;
};

export function useTabBarLayout(): TabBarLayout {
  const insets = useSafeAreaInsets();
  const bottomOffset = Math.max(insets.bottom, spacing.md);
  return {bottomOffset, clearance: bottomOffset + sizes.tabBar + spacing.lg};
}
