import {type ReactElement, type ReactNode, useRef, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {findMediaLink, type MediaSource} from '../../../api/media';
import type {Schemas} from '../../../api/types';
import {Playback} from '../../../audio/Playback';
import {useMediaUri} from '../../../hooks/useMediaUri';
import {useTrackPlayback} from '../../../hooks/useTrackPlayback';
import {useWindowClass} from '../../../hooks/useWindowClass';
import {createStyles} from '../../../theme/createStyles';
import {HeroBackground} from '../../atoms/HeroBackground';
import {Column} from '../../atoms/Layout';
import {PlaybackView} from '../../molecules/PlaybackView';
import {findLineWithWord} from '../passage/passageText';
import {TranslationPanel, type WordSelection} from '../TranslationPanel';
import {ClipControls} from './ClipControls';
import {ClipSubtitle} from './ClipSubtitle';
import {ClipThumbnail} from './ClipThumbnail';
import {ClipWords} from './ClipWords';

type ClipPlayerProps = {
  item: Schemas['ItemDetail'];
  source?: MediaSource;
  /** Playback starts at the first line that has this word. */
  lexiconKey?: string;
  /** Follows the list of words. */
  children?: ReactNode;
};

export function ClipPlayer({
  item,
  source = {itemId: item.id},
  lexiconKey,
  children,
}: ClipPlayerProps): ReactElement {
  const {isShort} = useWindowClass();
  const scrollRef = useRef<ScrollView>(null);
  const {video: track, media, lexicon} = item;
  const lines = track?.lines ?? [];
  const initialEntry = lexicon.find(entry => entry.key === lexiconKey);
  const initialPositionMs = (initialEntry && findLineWithWord(lines, initialEntry)?.startMs) ?? 0;
  const {playback} = useTrackPlayback({track, media, source, initialPositionMs, autoPlay: true});

  const [selection, setSelection] = useState<WordSelection | null>(null);

  function selectWord(word: WordSelection) {
    playback.pause();
    setSelection(word);
  }

  function playLine({startMs, endMs}: Schemas['TrackLine']) {
    playback.playRange(startMs ?? 0, endMs);
    if (isShort) {
      scrollRef.current?.scrollTo({y: 0, animated: false});
    }
  }

  return (
    <>
      {/* On a short window a pinned player would leave no room for the list. */}
      <ScrollView
        ref={scrollRef}
        stickyHeaderIndices={isShort ? [] : [0]}
        showsVerticalScrollIndicator={false}
      >
        <PlayerCard item={item} source={source} playback={playback} onSelectWord={selectWord} />
        <Column gap="md">
          {lexicon.length > 0 && <ClipWords item={item} onPlay={playLine} onSelect={selectWord} />}
          {children}
        </Column>
      </ScrollView>
      <TranslationPanel selection={selection} onClose={() => setSelection(null)} />
    </>
  );
}

type PlayerCardProps = {
  item: Schemas['ItemDetail'];
  source: MediaSource;
  playback: Playback;
  onSelectWord: (selection: WordSelection) => void;
};

function PlayerCard({item, source, playback, onSelectWord}: PlayerCardProps) {
  const styles = useStyles();
  const thumbnail = useMediaUri(findMediaLink(item.media, item.thumbnailKey), source);
  return (
    <Column style={styles.header}>
      <HeroBackground style={styles.player}>
        <ClipThumbnail uri={thumbnail.uri}>
          <PlaybackView playback={playback} style={StyleSheet.absoluteFill} />
        </ClipThumbnail>
        <Column style={styles.panel}>
          <ClipSubtitle
            playback={playback}
            lines={item.video?.lines ?? []}
            lexicon={item.lexicon}
            onSelectWord={onSelectWord}
          />
          <ClipControls playback={playback} track={item.video} />
        </Column>
      </HeroBackground>
    </Column>
  );
}

const useStyles = createStyles(({colors, radii, spacing}) => ({
  header: {paddingBottom: spacing.sm, backgroundColor: colors.background},
  player: {borderRadius: radii.hero},
  panel: {paddingHorizontal: 14, paddingVertical: spacing.sm},
}));
