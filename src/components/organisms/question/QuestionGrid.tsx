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

export interface GridCell {
  question: Question;
  status: Completion | 'correct' | 'wrong';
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
      {isScored && <AnswerStatusIcon status={status} size={sizes.iconSmall} />}
      {isFlagged && (
        <View style={styles.flag}>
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
  current: {boxShadow: `0 0 0 3px ${colors.accent}`},
  pressed: {opacity: opacities.pressed},
  flag: {
    position: 'absolute',
    top: -spacing.sm,
    right: -spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.capsule,
    backgroundColor: tones.warning.background,
  },
}));
