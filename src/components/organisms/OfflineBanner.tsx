import WifiOff from 'lucide-react-native/icons/wifi-off';
import {type ReactElement, type ReactNode, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SafeAreaInsetsContext, useSafeAreaInsets} from 'react-native-safe-area-context';

import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useAppSelector} from '../../store/hooks';
import {selectIsSignedIn} from '../../store/sessionSlice';
import {createStyles} from '../../theme/createStyles';
import {SurfaceProvider} from '../../theme/ThemeProvider';
import {Icon} from '../atoms/Icon';
import {Text} from '../atoms/Text';

type OfflineBannerProps = {isOffline: boolean; children: ReactNode};

/** While offline, floats a banner over the screen's own background by extending the top inset. */
export function OfflineBanner({isOffline, children}: OfflineBannerProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const [bannerHeight, setBannerHeight] = useState(0);
  const childInsets = useMemo(
    () => (isOffline ? {...insets, top: insets.top + bannerHeight} : insets),
    [bannerHeight, insets, isOffline],
  );
  useAnnouncement(isOffline ? t('offlineBanner.title') : undefined);
  return (
    <View style={styles.container}>
      {isOffline && (
        <View
          style={[styles.overlay, {top: insets.top}]}
          onLayout={event => setBannerHeight(event.nativeEvent.layout.height)}
        >
          <View accessible role="alert" aria-live="polite" style={styles.banner}>
            <SurfaceProvider surface="hero">
              <Icon icon={WifiOff} color="accentText" />
              <Text variant="labelSmall">{t('offlineBanner.title')}</Text>
              <Text variant="caption" color="textSecondary" style={styles.message}>
                {t(isSignedIn ? 'offlineBanner.message' : 'offlineBanner.signedOutMessage')}
              </Text>
            </SurfaceProvider>
          </View>
        </View>
      )}
      <SafeAreaInsetsContext value={childInsets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

const useStyles = createStyles(({colors, radii, spacing}) => ({
  container: {flex: 1, backgroundColor: colors.background},
  overlay: {position: 'absolute', left: 0, right: 0, zIndex: 1},
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.gutter,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.tile,
    backgroundColor: colors.overlay,
  },
  message: {flex: 1},
}));
