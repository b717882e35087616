import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, G} from 'react-native-svg';

import {useTheme} from '../../theme/useTheme';
import {getScenePalette} from './illustrations/palette';
import {
  DownloadScene,
  ErrorScene,
  LockedScene,
  OfflineScene,
  PendingScene,
  SearchScene,
} from './illustrations/statusScenes';
import {
  ConversationScene,
  MediaScene,
  MicrophoneScene,
  ProgressScene,
  SuccessScene,
  TestScene,
  WordsScene,
} from './illustrations/studyScenes';

const SCENES = {
  conversation: ConversationScene,
  download: DownloadScene,
  error: ErrorScene,
  locked: LockedScene,
  media: MediaScene,
  microphone: MicrophoneScene,
  offline: OfflineScene,
  pending: PendingScene,
  progress: ProgressScene,
  search: SearchScene,
  success: SuccessScene,
  test: TestScene,
  words: WordsScene,
};

export type IllustrationName = keyof typeof SCENES;

type IllustrationProps = {name: IllustrationName; width?: number};

export function Illustration({name, width = 160}: IllustrationProps): ReactElement {
  const theme = useTheme();
  const palette = getScenePalette(theme);
  const isOnLightPage = theme.scheme === 'light' && theme.surface === 'page';
  const Scene = SCENES[name];
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.8} viewBox="0 0 160 128">
        <Circle
          cx={80}
          cy={64}
          r={62}
          fill={isOnLightPage ? palette.accentSoft : palette.muted}
          opacity={0.36}
        />
        <G
          fill="none"
          stroke={palette.outline}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Scene {...palette} />
        </G>
      </Svg>
    </View>
  );
}
