import BookOpen from 'lucide-react-native/icons/book-open';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Headphones from 'lucide-react-native/icons/headphones';
import Mic from 'lucide-react-native/icons/mic';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';

import {FlightPath, GlobeGrid} from '../../../components/atoms/GlobeShapes';
import {IconTile} from '../../../components/atoms/IconTile';
import {Logo} from '../../../components/atoms/Logo';
import {brandColors} from '../../../theme/colors';
import {SurfaceProvider} from '../../../theme/ThemeProvider';

const LOGO_SCALE = 0.3;
const TILE_SCALE = 0.15;
const TILES = [
  {icon: Headphones, tone: 'listening', left: '15%', top: '10%', rotate: '-10deg'},
  {icon: BookOpen, tone: 'reading', left: '0%', top: '45%', rotate: '8deg'},
  {icon: Mic, tone: 'speaking', left: '82%', top: '52%', rotate: '10deg'},
  {icon: GraduationCap, tone: 'writing', left: '56%', top: '80%', rotate: '-8deg'},
] as const;

export function WelcomeArtwork({size}: {size: number}): ReactElement {
  return (
    <View aria-hidden style={[styles.container, {width: size, height: size}]}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox="-150 -150 300 300">
          <Circle r={148} fill={brandColors.white} fillOpacity={0.03} />
          <GlobeGrid />
          <FlightPath
            pathData="M-78 78C10 108 88 40 96-66"
            planeTransform="translate(97 -92) rotate(4)"
          />
          <Circle cx={-78} cy={78} r={12} fill={brandColors.lime} fillOpacity={0.25} />
          <Circle cx={-78} cy={78} r={5} fill={brandColors.paleLime} />
        </Svg>
      </View>
      <Logo size={size * LOGO_SCALE} hasWordmark={false} />
      <SurfaceProvider surface="page">
        {TILES.map(({icon, tone, left, top, rotate}) => (
          <View key={tone} style={[styles.tile, {left, top, transform: [{rotate}]}]}>
            <IconTile icon={icon} tone={tone} size={size * TILE_SCALE} />
          </View>
        ))}
      </SurfaceProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignItems: 'center', justifyContent: 'center'},
  tile: {position: 'absolute'},
});
