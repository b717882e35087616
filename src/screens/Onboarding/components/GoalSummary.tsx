import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {GOAL_TILES} from '../../../components/atoms/goalTiles';
import {HeroCard} from '../../../components/atoms/HeroCard';
import {IconTile} from '../../../components/atoms/IconTile';
import {Column, Row} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import {joinDetails} from '../../../utils/joinDetails';
import {formatTargetScore, type Goal} from '../../../utils/profileOptions';

type GoalSummaryProps = {goal: Goal; examDate: Date | null; targetScore: number | null};

export function GoalSummary({goal, examDate, targetScore}: GoalSummaryProps): ReactElement {
  const {t} = useTranslation(['auth', 'progress']);
  const target =
    targetScore !== null && t('onboarding.target', {score: formatTargetScore(goal, targetScore)});
  return (
    <HeroCard>
      <Row gap="lg">
        <IconTile icon={GOAL_TILES[goal].icon} tone="accent" />
        <Column flex={1} gap="xxs">
          <Text variant="heading">
            {examDate === null
              ? t('onboarding.noDate')
              : t('onboarding.daysLeft', {count: differenceInCalendarDays(examDate, new Date())})}
          </Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails(t(`progress:goalName.${goal}`), target)}
          </Text>
        </Column>
      </Row>
    </HeroCard>
  );
}
