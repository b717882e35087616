import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import {useCallback, useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {ToastContext, type ShowToast, type ToastTone} from '../../hooks/useToast';
import {createStyles} from '../../theme/createStyles';
import {SurfaceProvider} from '../../theme/ThemeProvider';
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
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <FadeIn offset={-16} style={[styles.container, {top: insets.top}]}>
      <View role="alert" style={styles.toast}>
        <SurfaceProvider surface="hero">
          <Icon icon={ICONS_BY_TONE[tone]} tone={tone} />
          <Text variant="labelSmall" style={styles.message}>
            {message}
          </Text>
        </SurfaceProvider>
      </View>
    </FadeIn>
  );
}

const useStyles = createStyles(({colors, radii, shadows, spacing}) => ({
  container: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: 'center',
    paddingTop: spacing.sm,
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.overlay,
    boxShadow: shadows.floating,
  },
  message: {flexShrink: 1},
}));
