import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {type formatScore, formatScoreChange} from '../../../utils/formatScore';
import {Badge} from '../../atoms/Badge';

type ScoreChangeProps = {change: number; formatMagnitude?: typeof formatScore};

export function ScoreChange({change, formatMagnitude}: ScoreChangeProps): ReactElement {
  const {t} = useTranslation('feedback');
  if (change === 0) {
    return <Badge tone="neutral" label={t('score.unchanged')} />;
  }
  return (
    <Badge
      tone={change > 0 ? 'accent' : 'warning'}
      icon={change > 0 ? TrendingUp : TrendingDown}
      label={formatScoreChange(change, formatMagnitude)}
    />
  );
}
