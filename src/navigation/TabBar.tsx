import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import House from 'lucide-react-native/icons/house';
import Layers from 'lucide-react-native/icons/layers';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LayoutAnimation, StyleSheet, View} from 'react-native';

import type {IconComponent} from '../components/atoms/Icon';
import {useIsKeyboardVisible} from '../hooks/useIsKeyboardVisible';
import {useReducedMotion} from '../hooks/useReducedMotion';
import {useTabBarLayout} from '../hooks/useTabBarLayout';
import {useServices} from '../services/ServicesContext';
import {createStyles} from '../theme/createStyles';
import {durations} from '../theme/metrics';
import {SurfaceProvider} from '../theme/ThemeProvider';
import {useTheme} from '../theme/useTheme';
import {TabButton} from './TabButton';
import type {TabParamList} from './types';

const TABS: {name: keyof TabParamList; icon: IconComponent}[] = [
  {name: 'Home', icon: House},
  {name: 'Practice', icon: ClipboardList},
  {name: 'Interviews', icon: MessagesSquare},
  {name: 'Words', icon: Layers},
  {name: 'Media', icon: Clapperboard},
];

export function TabBar({state, navigation}: BottomTabBarProps): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const {bottomOffset} = useTabBarLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isMotionReduced = useReducedMotion();
  const selectedName = state.routes[state.index]?.name;

  function selectTab(name: keyof TabParamList) {
    const route = state.routes.find(candidate => candidate.name === name);
    const event = navigation.emit({type: 'tabPress', target: route?.key, canPreventDefault: true});
    if (name === selectedName || event.defaultPrevented) {
      return;
    }
    if (!isMotionReduced) {
      LayoutAnimation.configureNext({duration: durations.short, update: {type: 'easeInEaseOut'}});
    }
    navigation.navigate(name, route?.params);
  }

  if (isKeyboardVisible) {
    return null;
  }
  return (
    <View style={[styles.container, {paddingBottom: bottomOffset}]}>
      <TabBarBackdrop />
      <View role="tablist" style={styles.bar}>
        <SurfaceProvider surface="hero">
          {TABS.map(({name, icon}) => (
            <TabButton
              key={name}
              icon={icon}
              label={t(`tabs.${name}`)}
              isSelected={name === selectedName}
              onPress={() => selectTab(name)}
            />
          ))}
        </SurfaceProvider>
      </View>
    </View>
  );
}

/** Fades scrolling content out, so that no text shows between the bar and the screen's edge. */
function TabBarBackdrop() {
  const {GradientView} = useServices();
  const {gradients} = useTheme();
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <GradientView colors={gradients.pageFade} style={styles.fade} />
      <View style={styles.fill} />
    </View>
  );
}

const useStyles = createStyles(({colors, radii, shadows, sizes, spacing}) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  backdrop: {pointerEvents: 'none'},
  fade: {height: sizes.tabBar},
  fill: {flex: 1, backgroundColor: colors.background},
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    width: '94%',
    maxWidth: 420,
    height: sizes.tabBar,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.capsule,
    backgroundColor: colors.overlay,
    boxShadow: shadows.glow,
  },
}));
