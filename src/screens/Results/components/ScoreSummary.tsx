import Equal from 'lucide-react-native/icons/equal';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {Badge} from '../../../components/atoms/Badge';
import {Text} from '../../../components/atoms/Text';
import {ScoreRing} from '../../../components/molecules/ScoreRing';
import {formatScaledScore, isRawScorePrimary} from '../../../utils/formatResult';
import {formatBand, formatScore} from '../../../utils/formatScore';
import {isMistakeReview} from '../../../utils/isMistakeReview';
import {joinDetails} from '../../../utils/joinDetails';

const TOEFL_SECTION_COUNT = 4;

export function ScoreSummary({result}: {result: Schemas['AttemptResult']}): ReactElement {
  const {t} = useTranslation('tests', {keyPrefix: 'results'});
  const {previousScore, correctCount, markCount} = result;
  // Questions whose answers the learner has seen say nothing about their level.
  const score = isMistakeReview(result) ? null : result.score;
  const isRawPrimary = isRawScorePrimary(result, result.format);
  const isProvisional = result.sectionScores.some(section => section.pendingCount > 0);
  const finalLabel = t(result.goal === 'ielts' ? 'estimatedBand' : 'estimatedScore');
  const scaleLabel = isProvisional ? t(score ? 'provisionalScore' : 'scoring') : finalLabel;
  const sectionCount = result.sectionScores.filter(section => section.score !== null).length;
  const isPartialTotal =
    result.goal === 'toefl' && sectionCount > 1 && sectionCount < TOEFL_SECTION_COUNT;
  const details =
    score &&
    joinDetails(
      isRawPrimary && `${scaleLabel} ${formatScaledScore(score)}`,
      !isRawPrimary &&
        result.goal !== 'ielts' &&
        t(isPartialTotal ? 'outOfSections' : 'outOf', {maximum: score.maximum, sectionCount}),
      score.band !== null && t('band', {band: formatBand(score.band)}),
    );
  return (
    <>
      {isRawPrimary ? (
        <ScoreRing
          size="large"
          label={t('correctOf', {markCount})}
          value={correctCount}
          max={markCount}
        />
      ) : (
        <ScoreRing
          size="large"
          label={scaleLabel}
          value={score?.value ?? null}
          valueText={formatScaledScore(score)}
          min={score?.minimum}
          max={score?.maximum ?? 1}
        />
      )}
      {Boolean(details) && (
        <Text variant="labelSmall" align="center">
          {details}
        </Text>
      )}
      {score && previousScore !== null && !isProvisional && (
        <PreviousScoreComparison change={score.value - previousScore} />
      )}
    </>
  );
}

function PreviousScoreComparison({change}: {change: number}) {
  const {t} = useTranslation('tests', {keyPrefix: 'results.change'});
  const difference = formatScore(Math.abs(change));
  if (change === 0) {
    return <Badge tone="neutral" icon={Equal} label={t('same')} />;
  }
  return change > 0 ? (
    <Badge icon={TrendingUp} label={t('above', {difference})} />
  ) : (
    <Badge tone="neutral" icon={TrendingDown} label={t('below', {difference})} />
  );
}
