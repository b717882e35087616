import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useProfile} from '../../../api/profile';
import type {Schemas} from '../../../api/types';
import {Badge} from '../../../components/atoms/Badge';
import {Column, Row} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import {ScoreRing} from '../../../components/molecules/ScoreRing';
import {useWindowClass} from '../../../hooks/useWindowClass';
import {formatEstimate} from '../../../utils/formatEstimate';
import {formatBand} from '../../../utils/formatScore';
import {joinDetails} from '../../../utils/joinDetails';
import {formatTargetScore, getGoalKind} from '../../../utils/profileOptions';
import {getCountdown} from '../countdown';
import {SetDateButton} from './SetDateButton';

type GoalOverviewProps = {dashboard: Schemas['Dashboard']; now: Date};

export function GoalOverview({dashboard, now}: GoalOverviewProps): ReactElement {
  const {t} = useTranslation('progress');
  const {isNarrow} = useWindowClass();
  const {goal, overall} = dashboard;
  const countdown = getCountdown(useProfile().data?.examDate ?? null, now);
  const isCounting = countdown.state === 'future';
  return (
    <Row gap="md">
      <Column flex={1} gap="sm">
        <Badge label={t(`goalName.${goal}`)} />
        <Column gap="xxs">
          <Text variant={isCounting && !isNarrow ? 'title' : 'heading'}>
            {isCounting
              ? t('countdown.days', {count: countdown.dayCount})
              : t(`countdown.${getGoalKind(goal)}.${countdown.state}`)}
          </Text>
          <EstimateCaption dashboard={dashboard} />
        </Column>
        {(countdown.state === 'none' || countdown.state === 'past') && (
          <SetDateButton
            label={t(countdown.state === 'none' ? 'countdown.setDate' : 'countdown.setNewDate')}
          />
        )}
      </Column>
      {overall.score && (
        <ScoreRing
          isLabelHidden
          size={isNarrow ? 'small' : 'medium'}
          label={t(`skill.${overall.skill}`)}
          value={overall.score.value}
          valueText={formatEstimate(overall)}
          min={overall.score.minimum}
          max={overall.score.maximum}
        />
      )}
    </Row>
  );
}

function EstimateCaption({dashboard: {goal, overall}}: {dashboard: Schemas['Dashboard']}) {
  const {t} = useTranslation('progress');
  const {score, target} = overall;
  const label = t(overall.hasEnoughEvidence ? 'estimate.label' : 'estimate.early');
  const summaryKey = overall.skill === 'delivery' ? 'summaryDelivery' : 'summary';
  return (
    <Text variant="caption" color="textSecondary">
      {joinDetails(
        score
          ? t(`estimate.${summaryKey}`, {label, score: formatEstimate(overall), max: score.maximum})
          : t('estimate.none'),
        score?.band != null && t('estimate.summaryBand', {band: formatBand(score.band)}),
        target !== null && t('estimate.summaryTarget', {score: formatTargetScore(goal, target)}),
      )}
    </Text>
  );
}
