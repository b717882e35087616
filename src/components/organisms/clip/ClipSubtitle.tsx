import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import type {Playback} from '../../../audio/Playback';
import {findActiveLineIndex} from '../../../audio/scriptLines';
import {useStoreValue} from '../../../hooks/useStoreValue';
import {useWindowClass} from '../../../hooks/useWindowClass';
import {createStyles} from '../../../theme/createStyles';
import {Column} from '../../atoms/Layout';
import {Text} from '../../atoms/Text';
import {createGlossSplitter} from '../passage/passageText';
import type {WordSelection} from '../TranslationPanel';

type ClipSubtitleProps = {
  playback: Playback;
  lines: Schemas['TrackLine'][];
  lexicon: Schemas['LexiconEntryView'][];
  onSelectWord: (selection: WordSelection) => void;
};

/** A line stays until the next one starts, which leaves time to press its highlighted words. */
export function ClipSubtitle({
  playback,
  lines,
  lexicon,
  onSelectWord,
}: ClipSubtitleProps): ReactElement {
  const {t} = useTranslation('media');
  const {isNarrow} = useWindowClass();
  const styles = useStyles();
  const splitGlosses = useMemo(() => createGlossSplitter(lexicon), [lexicon]);
  const hasError = useStoreValue(playback, state => state.hasError);
  const sentence = useStoreValue(
    playback,
    state => lines[findActiveLineIndex(lines, state.positionMs)]?.text,
  );
  return (
    <Column justify="center" style={styles.container}>
      {hasError || sentence === undefined ? (
        <Text aria-live="polite" align="center" color={hasError ? 'error' : 'textSecondary'}>
          {t(hasError ? 'player.failed' : 'player.hint')}
        </Text>
      ) : (
        <Text variant={isNarrow ? 'body' : 'passage'} weight="semibold" align="center">
          {splitGlosses(sentence).map(({text, entry}, index) =>
            entry ? (
              <Text
                key={index}
                role="link"
                aria-label={text}
                weight="bold"
                color="onAccent"
                style={styles.word}
                onPress={() => onSelectWord({entry, sentence})}
              >
                {/* Native nested text has no padding, so no-break spaces stand in for it. */}
                {`\u00A0${text}\u00A0`}
              </Text>
            ) : (
              text
            ),
          )}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStyles(({colors, radii}) => ({
  // Three lines high, so that the controls below do not move between subtitles.
  container: {minHeight: 84},
  word: {borderRadius: radii.small, backgroundColor: colors.accentSoft},
}));
