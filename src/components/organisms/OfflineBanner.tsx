import WifiOff from 'lucide-react-native/icons/wifi-off';
import {createContext, useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SafeAreaInsetsContext, useSafeAreaInsets} from 'react-native-safe-area-context';

import {createStyles} from '../../theme/createStyles';
import {SurfaceProvider} from '../../theme/ThemeProvider';
import {Icon} from '../atoms/Icon';
import {Text} from '../atoms/Text';

/** Distance from the top of the window to the screens below the banner; 0 while online. */
export const BannerHeightContext = createContext(0);

type OfflineBannerProps = {isOffline: boolean; children: ReactNode};

/** While offline, shows a banner that takes over the top inset and pushes `children` down. */
export function OfflineBanner({isOffline, children}: OfflineBannerProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [bannerHeight, setBannerHeight] = useState(0);
  const childInsets = useMemo(
    () => (isOffline ? {...insets, top: 0} : insets),
    [insets, isOffline],
  );
  return (
    <View style={styles.container}>
      {isOffline && (
        <View
          style={{paddingTop: insets.top}}
          onLayout={event => setBannerHeight(event.nativeEvent.layout.height)}
        >
          <View accessible role="alert" aria-live="polite" style={styles.banner}>
            <SurfaceProvider surface="hero">
              <Icon icon={WifiOff} color="accentText" />
              <Text variant="labelSmall">{t('offlineBanner.title')}</Text>
              <Text variant="caption" color="textSecondary" style={styles.message}>
                {t('offlineBanner.message')}
              </Text>
            </SurfaceProvider>
          </View>
        </View>
      )}
      <SafeAreaInsetsContext value={childInsets}>
        <BannerHeightContext value={isOffline ? bannerHeight : 0}>{children}</BannerHeightContext>
      </SafeAreaInsetsContext>
    </View>
  );
}

const useStyles = createStyles(({colors, radii, spacing}) => ({
  container: {flex: 1, backgroundColor: colors.background},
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
