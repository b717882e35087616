import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, Pressable, ScrollView, View} from 'react-native';

import {Badge} from '../../../components/atoms/Badge';
import {Card} from '../../../components/atoms/Card';
import {FadeIn} from '../../../components/atoms/FadeIn';
import {Column, Row} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import {SpeakButton} from '../../../components/molecules/SpeakButton';
import {CardDetails} from '../../../components/organisms/words/CardDetails';
import {CardLinks} from '../../../components/organisms/words/CardLinks';
import {SavedSenseSheet} from '../../../components/organisms/words/SavedSenseSheet';
import {useCurrentCard} from '../../../components/organisms/words/useCurrentCard';
import {WordTitle} from '../../../components/organisms/words/WordHeader';
import {BOXES, type Rating} from '../../../store/cardSchedule';
import {createStyles} from '../../../theme/createStyles';
import type {WordCard} from '../../../utils/wordCards';
import {SWIPE_DISTANCE, useCardMotion} from '../hooks/useCardMotion';

const OVERLAY_FADE_DISTANCE = SWIPE_DISTANCE / 2;
const CARD_PADDING = 20;

interface FlashcardProps {
  card: WordCard;
  /** Null for a new card. */
  box: number | null;
  onRate: (rating: Rating) => void;
}

/** A press flips the card. A swipe to the right is Known, and to the left Again. */
export function Flashcard({card: sessionCard, box, onRate}: FlashcardProps): ReactElement {
  const {t} = useTranslation('words');
  const styles = useStyles();
  const card = useCurrentCard(sessionCard);
  const [isChoosingSense, setIsChoosingSense] = useState(false);
  const {isFlipped, transform, translateX, panHandlers, flipCard} = useCardMotion(onRate);
  return (
    <View style={styles.stack}>
      <View style={styles.nextCard} />
      <FadeIn style={styles.fill}>
        <Animated.View {...panHandlers} style={[styles.card, {transform}]}>
          <Row justify="space-between" style={styles.header}>
            <Badge label={box ? t('box.position', {box, total: BOXES.length}) : t('box.new')} />
            <SpeakButton text={card.entry.word} />
          </Row>
          {isFlipped ? (
            <CardBack
              card={card}
              onPress={flipCard}
              onChooseSense={() => setIsChoosingSense(true)}
            />
          ) : (
            <CardFront card={card} onPress={flipCard} />
          )}
          <SwipeOverlay rating="again" translateX={translateX} />
          <SwipeOverlay rating="known" translateX={translateX} />
        </Animated.View>
      </FadeIn>
      {/* Outside the card, whose swipe handlers would capture the sheet's touches. */}
      {isChoosingSense && (
        <SavedSenseSheet cardId={card.id} onClose={() => setIsChoosingSense(false)} />
      )}
    </View>
  );
}

type CardFaceProps = {card: WordCard; onPress: () => void};

function CardFront({card, onPress}: CardFaceProps) {
  const {t} = useTranslation('words', {keyPrefix: 'review'});
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({pressed}) => [styles.face, pressed && styles.pressed]}
    >
      <Column flex={1} gap="xl" align="center" justify="center">
        <WordTitle entry={card.entry} isLarge align="center" />
        <Badge tone="neutral" icon={RefreshCw} label={t('flip')} />
      </Column>
      <Text variant="caption" color="textSecondary" align="center">
        {t('swipeHint')}
      </Text>
    </Pressable>
  );
}

function CardBack({card, onPress, onChooseSense}: CardFaceProps & {onChooseSense: () => void}) {
  const styles = useStyles();
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.scrollContent}>
      {/* As one accessible element, the face would hide its links from screen readers. */}
      <Pressable accessible={false} tabIndex={-1} onPress={onPress} style={styles.face}>
        <WordTitle entry={card.entry} isLarge />
        <CardDetails entry={card.entry} sentence={card.sentence} />
        <CardLinks card={card} onChooseSense={onChooseSense} />
      </Pressable>
    </ScrollView>
  );
}

function SwipeOverlay({rating, translateX}: {rating: Rating; translateX: Animated.Value}) {
  const {t} = useTranslation('words', {keyPrefix: 'review'});
  const styles = useStyles();
  const tone = rating === 'known' ? 'success' : 'warning';
  const opacity = translateX.interpolate({
    inputRange: [-OVERLAY_FADE_DISTANCE, 0, OVERLAY_FADE_DISTANCE],
    outputRange: rating === 'known' ? [0, 0, 1] : [1, 0, 0],
    extrapolate: 'clamp',
  });
  return (
    <Animated.View aria-hidden style={[styles.overlay, styles[rating], {opacity}]}>
      <Card tone={tone} padding="md">
        <Text variant="title" tone={tone}>
          {t(rating)}
        </Text>
      </Card>
    </Animated.View>
  );
}

const useStyles = createStyles(({colors, opacities, radii, shadows, sizes, spacing}) => ({
  stack: {flex: 1, paddingBottom: spacing.lg, marginTop: spacing.xs},
  fill: {flex: 1},
  card: {
    flex: 1,
    borderWidth: sizes.border,
    borderColor: colors.border,
    borderRadius: radii.hero,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
    userSelect: 'none',
  },
  nextCard: {
    position: 'absolute',
    top: spacing.xl,
    right: spacing.lg,
    bottom: spacing.xs,
    left: spacing.lg,
    borderWidth: sizes.border,
    borderColor: colors.border,
    borderRadius: radii.hero,
    backgroundColor: colors.surfaceMuted,
  },
  header: {paddingHorizontal: CARD_PADDING, paddingTop: spacing.lg},
  scrollContent: {flexGrow: 1},
  face: {flexGrow: 1, gap: spacing.md, paddingHorizontal: CARD_PADDING, paddingBottom: spacing.lg},
  pressed: {opacity: opacities.pressed},
  overlay: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    padding: spacing.sm,
    borderWidth: spacing.xxs,
    borderRadius: radii.hero,
    pointerEvents: 'none',
  },
  known: {alignItems: 'flex-start', borderColor: colors.success},
  again: {alignItems: 'flex-end', borderColor: colors.warning},
}));
