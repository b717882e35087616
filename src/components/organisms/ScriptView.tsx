import BookA from 'lucide-react-native/icons/book-a';
import {memo, type ReactElement, useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  type LayoutRectangle,
  Pressable,
  ScrollView,
  type StyleProp,
  View,
  type ViewStyle,
} from 'react-native';

import type {Playback} from '../../audio/Playback';
import {findActiveLineIndex, type ScriptLine} from '../../audio/scriptLines';
import {useLineScroll} from '../../hooks/useLineScroll';
import {useStoreValue} from '../../hooks/useStoreValue';
import {createStyles} from '../../theme/createStyles';
import {Card} from '../atoms/Card';
import {IconButton} from '../atoms/IconButton';
import {Text} from '../atoms/Text';
import {WordLookupSheet} from './words/WordLookupSheet';

type ScriptViewProps = {
  playback: Playback;
  lines: readonly ScriptLine[];
  style?: StyleProp<ViewStyle>;
};

/** A script that highlights and centres the current line. Pressing a line plays from it. */
export function ScriptView({playback, lines, style}: ScriptViewProps): ReactElement {
  const styles = useStyles();
  const activeIndex = useStoreValue(playback, state =>
    findActiveLineIndex(lines, state.positionMs),
  );
  const {scrollProps, saveLineLayout} = useLineScroll(activeIndex);
  const [lookupText, setLookupText] = useState<string | null>(null);

  const openLookup = useCallback(
    (text: string) => {
      playback.pause();
      setLookupText(text);
    },
    [playback],
  );

  return (
    <Card padding="none" style={[styles.card, style]}>
      <ScrollView {...scrollProps} nestedScrollEnabled contentContainerStyle={styles.content}>
        {lines.map((line, index) => (
          <ScriptRow
            key={index}
            index={index}
            line={line}
            playback={playback}
            isActive={index === activeIndex}
            isSpeakerVisible={Boolean(line.speaker) && line.speaker !== lines[index - 1]?.speaker}
            onLayout={saveLineLayout}
            onLookUp={openLookup}
          />
        ))}
      </ScrollView>
      {lookupText !== null && (
        <WordLookupSheet text={lookupText} onClose={() => setLookupText(null)} />
      )}
    </Card>
  );
}

type ScriptRowProps = {
  index: number;
  line: ScriptLine;
  playback: Playback;
  isActive: boolean;
  isSpeakerVisible: boolean;
  onLayout: (index: number, layout: LayoutRectangle) => void;
  onLookUp: (text: string) => void;
};

const ScriptRow = memo(function ScriptRow({
  index,
  line,
  playback,
  isActive,
  isSpeakerVisible,
  onLayout,
  onLookUp,
}: ScriptRowProps) {
  const {t} = useTranslation('words');
  const styles = useStyles();
  return (
    <View onLayout={event => onLayout(index, event.nativeEvent.layout)}>
      <Pressable
        role="radio"
        aria-checked={isActive}
        disabled={line.startMs == null}
        onPress={() => playback.playRange(line.startMs ?? 0)}
        onLongPress={() => onLookUp(line.text)}
        style={({pressed}) => [styles.line, pressed && styles.pressed, isActive && styles.active]}
      >
        {isSpeakerVisible && (
          <Text variant="badge" tone="listening">
            {line.speaker}
          </Text>
        )}
        <Text
          color={isActive ? 'text' : 'textSecondary'}
          weight={isActive ? 'semibold' : 'regular'}
        >
          {line.text}
        </Text>
      </Pressable>
      {isActive && (
        <View style={styles.lookupButton}>
          <IconButton
            variant="ghost"
            icon={BookA}
            label={t('dictionary.search')}
            onPress={() => onLookUp(line.text)}
          />
        </View>
      )}
    </View>
  );
});

const useStyles = createStyles(({colors, radii, sizes, spacing, tones}) => ({
  card: {flexShrink: 1, overflow: 'hidden'},
  content: {padding: spacing.sm},
  line: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.sm,
    paddingRight: sizes.touchTarget - spacing.xs,
    paddingVertical: 6,
    borderRadius: radii.tile,
  },
  lookupButton: {position: 'absolute', right: 0, height: '100%', justifyContent: 'center'},
  pressed: {backgroundColor: colors.surfacePressed},
  active: {backgroundColor: tones.listening.background},
}));
