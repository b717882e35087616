import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Flag from 'lucide-react-native/icons/flag';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {createStyles} from '../../../theme/createStyles';
import {sizes} from '../../../theme/metrics';
import {countQuestionNumbers, formatQuestionNumbers} from '../../../utils/testPages';
import {Icon} from '../../atoms/Icon';
import {Row} from '../../atoms/Layout';
import {Text} from '../../atoms/Text';
import {useStatusStyles} from './answerStatus';
import {AnswerStatusIcon} from './AnswerStatusIcon';
import type {Question} from './questionProps';
import type {Completion} from './responses';

const COMPLETIONS: Completion[] = ['answered', 'partial', 'unanswered'];

export interface GridCell {
  question: Question;
  status: Completion | 'correct' | 'partlyCorrect' | 'wrong';
  isCurrent: boolean;
  isFlagged?: boolean;
  onPress: () => void;
}

/** A numbered button for each page of a section. */
export function QuestionGrid({cells}: {cells: GridCell[]}): ReactElement {
  const styles = useStyles();
  return (
    <Row wrap gap="md" style={styles.grid}>
      {cells.map(cell => (
        <Cell key={cell.question.id} {...cell} />
      ))}
    </Row>
  );
}

export function CompletionLegend(): ReactElement {
  const {t} = useTranslation('tests');
  const styles = useStyles();
  return (
    <Row aria-hidden wrap gap="md">
      {COMPLETIONS.map(completion => (
        <Row key={completion} gap="xs">
          <View style={[styles.swatch, styles[completion]]} />
          <Text variant="caption" color="textSecondary">
            {t(`status.${completion}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

function Cell({question, status, isCurrent, isFlagged = false, onPress}: GridCell) {
  const {t} = useTranslation('tests');
  const styles = useStyles();
  const statusStyles = useStatusStyles();
  const numbers = formatQuestionNumbers(question);
  const isScored = status === 'correct' || status === 'wrong';
  const nameParts = [
    t('question.numbers', {count: countQuestionNumbers(question), numbers}),
    t(`status.${status}`),
    isFlagged && t('status.flagged'),
    isCurrent && t('status.current'),
  ];
  return (
    <Pressable
      role="button"
      aria-label={nameParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={({pressed}) => [
        styles.cell,
        isScored ? statusStyles[status] : styles[status],
        isCurrent && styles.current,
        pressed && styles.pressed,
      ]}
    >
      <Text variant="labelSmall" color={status === 'answered' ? 'onInverse' : 'text'}>
        {numbers}
      </Text>
      {isScored && (
        <View style={styles.corner}>
          <AnswerStatusIcon status={status} />
        </View>
      )}
      {status === 'partlyCorrect' && (
        <View style={styles.corner}>
          <Icon icon={CircleMinus} tone="warning" />
        </View>
      )}
      {isFlagged && (
        <View style={[styles.corner, styles.flag]}>
          <Icon icon={Flag} tone="warning" size={12} isFilled />
        </View>
      )}
    </Pressable>
  );
}

const useStyles = createStyles(({colors, opacities, radii, spacing, tones}) => ({
  grid: {paddingVertical: spacing.xs},
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: 60,
    minHeight: 48,
    paddingHorizontal: spacing.sm,
    borderWidth: sizes.border,
    borderRadius: radii.tile,
  },
  unanswered: {borderColor: colors.borderStrong},
  partial: {borderColor: colors.text, borderStyle: 'dashed', backgroundColor: colors.surfaceMuted},
  answered: {borderColor: colors.inverse, backgroundColor: colors.inverse},
  partlyCorrect: {borderColor: tones.warning.foreground, backgroundColor: tones.warning.background},
  current: {boxShadow: `0 0 0 3px ${colors.accent}`},
  pressed: {opacity: opacities.pressed},
  corner: {
    position: 'absolute',
    top: -spacing.sm,
    right: -spacing.sm,
    borderRadius: radii.capsule,
    backgroundColor: colors.surface,
  },
  flag: {padding: spacing.xs, backgroundColor: tones.warning.background},
  swatch: {
    width: spacing.md,
    height: spacing.md,
    borderWidth: sizes.border,
    borderRadius: spacing.xs,
  },
}));
