import {useIsFocused} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createStyles} from '../../theme/createStyles';
import {SurfaceProvider} from '../../theme/ThemeProvider';
import type {Surface} from '../../theme/themes';
import {useTheme} from '../../theme/useTheme';
import {HeroGradient} from '../atoms/HeroBackground';

type ScreenFrameProps = {
  surface?: Surface;
  /** The content draws a hero background under the status bar and applies the top inset itself. */
  hasHeroHeader?: boolean;
  children: ReactNode;
};

/** The base of every screen: background, status bar, safe area and keyboard avoidance. */
export function ScreenFrame({
  surface = 'page',
  hasHeroHeader = false,
  children,
}: ScreenFrameProps): ReactElement {
  const {scheme} = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isStatusBarOnHero = surface === 'hero' || hasHeroHeader;
  const safeArea = {
    paddingTop: hasHeroHeader ? 0 : insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={styles[surface]}>
      {surface === 'hero' && <HeroGradient />}
      {isFocused && (
        <StatusBar
          barStyle={scheme === 'dark' || isStatusBarOnHero ? 'light-content' : 'dark-content'}
        />
      )}
      {/* An edge-to-edge Android window is not resized for the keyboard, so both systems pad. */}
      <KeyboardAvoidingView behavior="padding" style={[styles.content, safeArea]}>
        <SurfaceProvider surface={surface}>{children}</SurfaceProvider>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyles(({brandColors, colors, sizes}) => ({
  page: {flex: 1, backgroundColor: colors.background},
  hero: {flex: 1, backgroundColor: brandColors.navy},
  content: {flex: 1, alignSelf: 'center', width: '100%', maxWidth: sizes.maxContentWidth},
}));
