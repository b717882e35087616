import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {MediaSource} from '../../../api/media';
import type {Schemas} from '../../../api/types';
import {findActiveLineIndex} from '../../../audio/scriptLines';
import {useStoreValue} from '../../../hooks/useStoreValue';
import {useTrackPlayback} from '../../../hooks/useTrackPlayback';
import {Card} from '../../atoms/Card';
import {Column} from '../../atoms/Layout';
import {Text} from '../../atoms/Text';
import {TrackErrorNotice} from '../../molecules/TrackErrorNotice';
import {AudioPlayer} from '../AudioPlayer';
import {ExampleText} from './ExampleText';
import {SpeechBubble} from './SpeechBubble';

type WordDialogueProps = {item: Schemas['ItemDetail']; source: MediaSource};

/** A word tutorial's situation and dialogue. Pressing a line plays it. */
export function WordDialogue({item, source}: WordDialogueProps): ReactElement | null {
  const {t} = useTranslation('words');
  const {playback, hasFailed, retry} = useTrackPlayback({
    track: item.audio,
    media: item.media,
    source,
  });
  const lines = item.audio?.lines ?? [];
  const activeIndex = useStoreValue(playback, state =>
    state.isPlaying ? findActiveLineIndex(lines, state.positionMs) : -1,
  );
  if (item.audio === null) {
    return null;
  }
  return (
    <>
      <Column gap="xxs">
        <Text role="heading" variant="heading">
          {t('tutorial.listen')}
        </Text>
        <Text color="textSecondary">{item.description}</Text>
      </Column>
      {hasFailed ? (
        <TrackErrorNotice onRetry={retry} />
      ) : (
        <AudioPlayer playback={playback} track={item.audio} script="none" />
      )}
      <Card padding="md" gap="sm">
        {lines.map(({speaker, text, startMs, endMs}, index) => (
          <SpeechBubble
            key={index}
            isReply={speaker !== lines[0]?.speaker}
            isActive={index === activeIndex}
            onPress={() => playback.playRange(startMs ?? 0, endMs ?? undefined)}
          >
            <Text variant="badge" color="textSecondary">
              {speaker}
            </Text>
            <ExampleText text={text} entries={item.lexicon} />
          </SpeechBubble>
        ))}
      </Card>
    </>
  );
}
