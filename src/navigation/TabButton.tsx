import type {ReactElement} from 'react';
import {Pressable} from 'react-native';

import {Icon, type IconComponent} from '../components/atoms/Icon';
import {Text} from '../components/atoms/Text';
import {useWindowClass} from '../hooks/useWindowClass';
import {createStyles} from '../theme/createStyles';

type TabButtonProps = {
  icon: IconComponent;
  label: string;
  isSelected: boolean;
  onPress: () => void;
};

export function TabButton({icon, label, isSelected, onPress}: TabButtonProps): ReactElement {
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

const useStyles = createStyles(({colors, radii, sizes}) => ({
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
