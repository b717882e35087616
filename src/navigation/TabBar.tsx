import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import House from 'lucide-react-native/icons/house';
import Layers from 'lucide-react-native/icons/layers';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LayoutAnimation, Pressable, StyleSheet, View} from 'react-native';

import {Icon, type IconComponent} from '../components/atoms/Icon';
import {Text} from '../components/atoms/Text';
import {useIsKeyboardVisible} from '../hooks/useIsKeyboardVisible';
import {useReducedMotion} from '../hooks/useReducedMotion';
import {useTabBarLayout} from '../hooks/useTabBarLayout';
import {useWindowClass} from '../hooks/useWindowClass';
import {useServices} from '../services/ServicesContext';
import {createStyles} from '../theme/createStyles';
import {durations} from '../theme/metrics';
import {SurfaceProvider} from '../theme/ThemeProvider';
import {useTheme} from '../theme/useTheme';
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

type TabButtonProps = {
  icon: IconComponent;
  label: string;
  isSelected: boolean;
  onPress: () => void;
};

function TabButton({icon, label, isSelected, onPress}: TabButtonProps) {
  const {isNarrow} = useWindowClass();
  const styles = useStyles();
  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={({pressed}) => [styles.tab, pressed && styles.pressed, isSelected && styles.selected]}
    >
      <Icon icon={icon} color={isSelected ? 'onAccent' : 'textSecondary'} />
      {isSelected && (
        <Text
          variant={isNarrow ? 'badge' : 'labelSmall'}
          color="onAccent"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          adjustsFontSizeToFit
          style={styles.label}
        >
          {label}
        </Text>
      )}
    </Pressable>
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
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    width: '14.5%',
    minWidth: sizes.touchTarget,
    height: 48,
    borderRadius: radii.capsule,
    backgroundColor: colors.surfaceMuted,
  },
  pressed: {backgroundColor: colors.surfacePressed},
  selected: {width: '34%', minWidth: 108, backgroundColor: colors.accent},
  label: {flexShrink: 1},
}));
