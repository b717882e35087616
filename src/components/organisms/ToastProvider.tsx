import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import {type ReactElement, type ReactNode, useCallback, useEffect, useState} from 'react';
import {AccessibilityInfo, StyleSheet, useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useIsOnline} from '../../hooks/useIsOnline';
import {type ShowToast, ToastContext, type ToastTone} from '../../hooks/useToast';
import {shadows, sizes, spacing} from '../../theme/metrics';
import {useTheme} from '../../theme/useTheme';
import {Card} from '../atoms/Card';
import {FadeIn} from '../atoms/FadeIn';
import {Icon} from '../atoms/Icon';
import {Text} from '../atoms/Text';

const TOAST_DURATION_MS = 4000;
const ICONS_BY_TONE = {success: CircleCheck, error: CircleAlert, info: Info};

type Toast = {message: string; tone: ToastTone};

export function ToastProvider({children}: {children: ReactNode}): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);

  const showToast = useCallback<ShowToast>((message, tone = 'success') => {
    setToast({message, tone});
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    const timeout = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <ToastView key={toast.message} {...toast} />}
    </ToastContext>
  );
}

function ToastView({message, tone}: Toast) {
  const {tones} = useTheme();
  const insets = useSafeAreaInsets();
  const {fontScale} = useWindowDimensions();
  const bannerHeight = useIsOnline() ? 0 : sizes.offlineBanner * fontScale;
  // It clears the header's actions. At the bottom, a sheet or the keyboard would hide it.
  const top = insets.top + bannerHeight + sizes.header;
  return (
    <FadeIn offset={-spacing.sm} style={[styles.container, {top}]}>
      <Card
        role="alert"
        tone={tone}
        padding="md"
        style={[styles.toast, {borderColor: tones[tone].foreground}]}
      >
        <Icon icon={ICONS_BY_TONE[tone]} tone={tone} />
        <Text variant="labelSmall" style={styles.message}>
          {message}
        </Text>
      </Card>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.sm,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    minHeight: sizes.button,
    boxShadow: shadows.floating,
  },
  message: {flexShrink: 1},
});
