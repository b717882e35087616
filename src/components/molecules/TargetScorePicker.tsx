import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {formatTargetScore, type Goal, TARGET_SCORES_BY_GOAL} from '../../utils/profileOptions';
import {Chip} from '../atoms/Chip';
import {Row} from '../atoms/Layout';

type TargetScorePickerProps = {
  goal: Goal;
  value: number | null;
  /** Receives null when the selected score is pressed again. */
  onChange: (value: number | null) => void;
};

export function TargetScorePicker({goal, value, onChange}: TargetScorePickerProps): ReactElement {
  const {t} = useTranslation('account');
  return (
    <Row wrap role="radiogroup" aria-label={t('profile.targetScore')} justify="space-between">
      {TARGET_SCORES_BY_GOAL[goal]?.map(score => (
        <Row key={score} style={styles.cell}>
          <Chip
            isFlexible
            role="radio"
            label={formatTargetScore(goal, score)}
            isSelected={score === value}
            onPress={() => onChange(score === value ? null : score)}
          />
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({cell: {width: '18%'}});
