import Play from 'lucide-react-native/icons/play';
import {useRef, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';

import {findMediaLink, type MediaSource} from '../../../api/media';
import type {Schemas} from '../../../api/types';
import {useMediaUri} from '../../../hooks/useMediaUri';
import {useTrackPlayback} from '../../../hooks/useTrackPlayback';
import {useWindowClass} from '../../../hooks/useWindowClass';
import {createStyles} from '../../../theme/createStyles';
import {HeroBackground} from '../../atoms/HeroBackground';
import {IconButton} from '../../atoms/IconButton';
import {Column, Row} from '../../atoms/Layout';
import {ListGroup} from '../../molecules/ListGroup';
import {ListRow} from '../../molecules/ListRow';
import {PlaybackView} from '../../molecules/PlaybackView';
import {SectionHeading} from '../../molecules/SectionHeading';
import {findLineWithWord} from '../passage/passageText';
import {TranslationPanel, type WordSelection} from '../TranslationPanel';
import {ClipControls} from './ClipControls';
import {ClipSubtitle} from './ClipSubtitle';
import {ClipThumbnail} from './ClipThumbnail';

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
  const styles = useStyles();
  const {isShort} = useWindowClass();
  const scrollRef = useRef<ScrollView>(null);
  const {video: track, media, lexicon} = item;
  const lines = track?.lines ?? [];
  const initialEntry = lexicon.find(entry => entry.key === lexiconKey);
  const initialPositionMs = (initialEntry && findLineWithWord(lines, initialEntry)?.startMs) ?? 0;
  const {playback} = useTrackPlayback({track, media, source, initialPositionMs, autoPlay: true});
  const thumbnail = useMediaUri(findMediaLink(media, item.thumbnailKey), source);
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
        <Column style={styles.header}>
          <HeroBackground style={styles.player}>
            <ClipThumbnail uri={thumbnail.uri}>
              <PlaybackView playback={playback} style={StyleSheet.absoluteFill} />
            </ClipThumbnail>
            <Column style={styles.panel}>
              <ClipSubtitle
                playback={playback}
                lines={lines}
                lexicon={lexicon}
                onSelectWord={selectWord}
              />
              <ClipControls playback={playback} track={track} />
            </Column>
          </HeroBackground>
        </Column>
        <Column gap="md">
          {lexicon.length > 0 && <ClipWords item={item} onPlay={playLine} onSelect={selectWord} />}
          {children}
        </Column>
      </ScrollView>
      <TranslationPanel selection={selection} onClose={() => setSelection(null)} />
    </>
  );
}

type ClipWordsProps = {
  item: Schemas['ItemDetail'];
  onPlay: (line: Schemas['TrackLine']) => void;
  onSelect: (selection: WordSelection) => void;
};

function ClipWords({item, onPlay, onSelect}: ClipWordsProps) {
  const {t} = useTranslation('media');
  const styles = useStyles();
  return (
    <>
      <SectionHeading title={t('player.words')} />
      <ListGroup>
        {item.lexicon.map(entry => {
          const line = findLineWithWord(item.video?.lines ?? [], entry);
          return (
            <Row key={entry.key} style={styles.word}>
              <Column flex={1}>
                <ListRow
                  title={entry.word}
                  subtitle={entry.definition}
                  trailing={null}
                  onPress={() => onSelect({entry, sentence: line?.text ?? ''})}
                />
              </Column>
              {line && (
                <IconButton
                  icon={Play}
                  label={t('player.playWord', {word: entry.word})}
                  onPress={() => onPlay(line)}
                />
              )}
            </Row>
          );
        })}
      </ListGroup>
    </>
  );
}

const useStyles = createStyles(({colors, radii, spacing}) => ({
  header: {paddingBottom: spacing.sm, backgroundColor: colors.background},
  player: {borderRadius: radii.hero},
  panel: {paddingHorizontal: 14, paddingVertical: spacing.sm},
  word: {paddingRight: spacing.md},
}));
