import type {ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

export interface PagerViewProps {
  pageIndex: number;
  /** Called when the user swipes to another page. */
  onPageChange: (pageIndex: number) => void;
  /** The default is true. */
  isSwipeEnabled?: boolean;
  style?: StyleProp<ViewStyle>;
  /** One keyed `View` per page. */
  children: ReactNode;
}
