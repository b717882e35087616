import type {ReactElement, ReactNode} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createStyles} from '../../theme/createStyles';
import {spacing} from '../../theme/metrics';
import type {Surface} from '../../theme/themes';
import {ProgressBar} from '../atoms/ProgressBar';
import {ScreenHeader, type ScreenHeaderProps} from '../molecules/ScreenHeader';
import {ScreenBody, type ScreenBodyProps} from './ScreenBody';
import {ScreenFooter} from './ScreenFooter';
import {ScreenFrame} from './ScreenFrame';

export type StackScreenProps = ScreenHeaderProps &
  ScreenBodyProps & {
    surface?: Surface;
    /** From 0 to 1; shows a progress bar under the header. */
    progress?: number;
    /** Stays below the body and above the keyboard. */
    footer?: ReactNode;
  };

/** The template for a pushed screen. */
export function StackScreen({
  title,
  backIcon,
  backLabel,
  onBack,
  actions,
  surface,
  progress,
  footer,
  ...bodyProps
}: StackScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasFooter = Boolean(footer);
  return (
    <ScreenFrame surface={surface}>
      <ScreenHeader
        title={title}
        backIcon={backIcon}
        backLabel={backLabel}
        onBack={onBack}
        actions={actions}
      />
      {progress !== undefined && <ProgressBar fraction={progress} style={styles.progress} />}
      <ScreenBody {...bodyProps} bottomClearance={spacing.lg + (hasFooter ? 0 : insets.bottom)} />
      {hasFooter && <ScreenFooter>{footer}</ScreenFooter>}
    </ScreenFrame>
  );
}

const useStyles = createStyles(() => ({
  progress: {marginTop: spacing.xs, marginBottom: spacing.sm, marginHorizontal: spacing.gutter},
}));
