import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {Tone} from '../../theme/colors';
import {createStyles} from '../../theme/createStyles';
import {sizes} from '../../theme/metrics';
import {useTheme} from '../../theme/useTheme';
import {Icon, type IconComponent} from './Icon';

export type IconTileProps = {icon: IconComponent; tone?: Tone; size?: number};

export function IconTile({icon, tone = 'neutral', size = sizes.tile}: IconTileProps): ReactElement {
  const {tones} = useTheme();
  const styles = useStyles();
  return (
    <View
      style={[styles.tile, {width: size, height: size, backgroundColor: tones[tone].background}]}
    >
      <Icon icon={icon} tone={tone} size={size / 2} />
    </View>
  );
}

const useStyles = createStyles(({radii}) => ({
  tile: {alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile},
}));
