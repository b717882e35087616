import BookA from 'lucide-react-native/icons/book-a';
import {memo, useCallback, useEffect, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Pressable,
  ScrollView,
  View,
  type LayoutRectangle,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import type {Playback} from '../../audio/Playback';
import {findActiveLineIndex, type ScriptLine} from '../../audio/scriptLines';
import {useReducedMotion} from '../../hooks/useReducedMotion';
import {useStoreValue} from '../../hooks/useStoreValue';
import {createStyles} from '../../theme/createStyles';
import {Card} from '../atoms/Card';
import {IconButton} from '../atoms/IconButton';
import {Text} from '../atoms/Text';
import {WordLookupSheet} from './words/WordLookupSheet';

/** Automatic scrolling stays off for this long after the learner drags the script. */
const MANUAL_SCROLL_TIMEOUT_MS = 4000;

type ScriptViewProps = {
  playback: Playback;
  lines: readonly ScriptLine[];
  style?: StyleProp<ViewStyle>;
};

/** A script that highlights and centres the current line. Pressing a line plays from it. */
export function ScriptView({playback, lines, style}: ScriptViewProps): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const activeIndex = useStoreValue(playback, state =>
    findActiveLineIndex(lines, state.positionMs),
  );
  const scrollRef = useRef<ScrollView>(null);
  const lineLayouts = useRef(new Map<number, LayoutRectangle>());
  const viewportHeight = useRef(0);
  const lastDragTime = useRef(0);
  const [lookupText, setLookupText] = useState<string | null>(null);

  const openLookup = useCallback(
    (text: string) => {
      playback.pause();
      setLookupText(text);
    },
    [playback],
  );

  const storeLineLayout = useCallback((index: number, layout: LayoutRectangle) => {
    lineLayouts.current.set(index, layout);
  }, []);

  const scrollToActiveLine = useCallback(() => {
    const layout = lineLayouts.current.get(activeIndex);
    if (layout && Date.now() - lastDragTime.current > MANUAL_SCROLL_TIMEOUT_MS) {
      const margin = Math.max((viewportHeight.current - layout.height) / 2, 0);
      scrollRef.current?.scrollTo({y: Math.max(layout.y - margin, 0), animated: !isMotionReduced});
    }
  }, [activeIndex, isMotionReduced]);

  useEffect(scrollToActiveLine, [scrollToActiveLine]);

  return (
    <Card padding="none" style={[styles.card, style]}>
      <ScrollView
        ref={scrollRef}
        nestedScrollEnabled
        contentContainerStyle={styles.content}
        onLayout={event => {
          viewportHeight.current = event.nativeEvent.layout.height;
          // The lines report their layouts in the same frame, in no guaranteed order.
          requestAnimationFrame(scrollToActiveLine);
        }}
        onScrollBeginDrag={() => {
          lastDragTime.current = Date.now();
        }}
      >
        {lines.map((line, index) => (
          <ScriptRow
            key={index}
            index={index}
            line={line}
            playback={playback}
            isActive={index === activeIndex}
            isSpeakerVisible={Boolean(line.speaker) && line.speaker !== lines[index - 1]?.speaker}
            onLayout={storeLineLayout}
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
