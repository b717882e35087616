import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {StudiedCard} from '../../../hooks/useStudiedCards';
import {useWindowClass} from '../../../hooks/useWindowClass';
import {BOXES, getIntervalDays} from '../../../store/cardSchedule';
import {createStyles} from '../../../theme/createStyles';
import {Column, Row} from '../../atoms/Layout';
import {Text} from '../../atoms/Text';

const MIN_BAR_HEIGHT = 4;
const BAR_HEIGHT_RANGE = 32;
const MAX_LABEL_SCALE = 1.3;

function summarizeBoxes(cards: StudiedCard[]) {
  return BOXES.map(box => ({
    box,
    count: cards.filter(card => card.box === box).length,
    opacity: 0.35 + (0.65 * box) / BOXES.length,
  }));
}

/** The number of cards in each box, as columns. */
export function BoxChart({cards}: {cards: StudiedCard[]}): ReactElement {
  const {t} = useTranslation('words', {keyPrefix: 'box'});
  const styles = useStyles();
  const boxes = summarizeBoxes(cards);
  const maxCount = Math.max(1, ...boxes.map(({count}) => count));
  return (
    <Row gap="xs" align="flex-end">
      {boxes.map(({box, count, opacity}) => (
        <Column
          key={box}
          flex={1}
          align="center"
          accessible
          role="img"
          aria-label={t('summary', {box, count})}
        >
          <Text variant="labelSmall">{String(count)}</Text>
          <View
            style={[
              styles.column,
              count > 0 && [styles.fill, {opacity}],
              {height: MIN_BAR_HEIGHT + (BAR_HEIGHT_RANGE * count) / maxCount},
            ]}
          />
          <BoxLabels box={box} />
        </Column>
      ))}
    </Row>
  );
}

function BoxLabels({box}: {box: number}) {
  const {t} = useTranslation('words', {keyPrefix: 'box'});
  const {isVeryNarrow} = useWindowClass();
  // Every interval takes two lines if the longest needs them, so that the columns stay level.
  const intervalKey = isVeryNarrow ? 'stackedInterval' : 'interval';
  const textProps = {
    variant: 'badge',
    align: 'center',
    maxFontSizeMultiplier: MAX_LABEL_SCALE,
  } as const;
  return (
    <>
      <Text {...textProps}>{t('name', {box})}</Text>
      <Text {...textProps} weight="regular" color="textSecondary">
        {t(intervalKey, {count: getIntervalDays(box)})}
      </Text>
    </>
  );
}

/** The same distribution as one bar, whose empty part stands for the new cards. */
export function BoxBar({
  cards,
  totalCount,
}: {
  cards: StudiedCard[];
  totalCount: number;
}): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.bar}>
      {summarizeBoxes(cards)
        .reverse()
        .map(({box, count, opacity}) => (
          <View
            key={box}
            style={[styles.fill, {opacity, width: `${(100 * count) / totalCount}%`}]}
          />
        ))}
    </View>
  );
}

const useStyles = createStyles(({colors, radii, spacing}) => ({
  column: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.xxs,
    marginVertical: spacing.xs,
    borderRadius: radii.small,
    backgroundColor: colors.track,
  },
  bar: {
    flexDirection: 'row',
    height: 6,
    marginHorizontal: 14,
    marginBottom: 14,
    overflow: 'hidden',
    borderRadius: radii.capsule,
    backgroundColor: colors.track,
  },
  fill: {backgroundColor: colors.accent},
}));
