import {isSameDay} from 'date-fns/isSameDay';
import {parseISO} from 'date-fns/parseISO';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {Card} from '../../../components/atoms/Card';
import {HeroCard} from '../../../components/atoms/HeroCard';
import {ListGroup} from '../../../components/molecules/ListGroup';
import {LevelCheckPrompt} from '../../../components/organisms/LevelCheckPrompt';
import {MistakeReviewRow} from '../../../components/organisms/MistakeReviewRow';
import {useDueCardCount} from '../../../hooks/useDueCardCount';
import {useResumableAttemptId} from '../../../hooks/useResumableAttemptId';
import {useWindowClass} from '../../../hooks/useWindowClass';
import {DailyPlan} from './DailyPlan';
import {DueCardsRow} from './DueCardsRow';
import {GoalOverview} from './GoalOverview';
import {SkillGrid} from './SkillGrid';
import {Suggestion} from './Suggestion';

type DashboardViewProps = {dashboard: Schemas['Dashboard']; now: Date};

export function DashboardView({dashboard, now}: DashboardViewProps): ReactElement {
  const {t} = useTranslation('progress');
  const dueCardCount = useDueCardCount();
  const {isShort} = useWindowClass();
  const hasOpenAttempt = useResumableAttemptId() !== undefined;
  const {goal, plan, mistakeCount} = dashboard;
  // Mistakes and cards can become due after the day's plan was chosen.
  const reasons = new Set(plan?.tasks.map(task => task.reason));
  const hasUnplannedMistakes = mistakeCount > 0 && !reasons.has('open_mistakes');
  const hasUnplannedCards = dueCardCount > 0 && !reasons.has('due_cards');
  const overview = <GoalOverview dashboard={dashboard} now={now} />;
  const prompt = !plan && !hasOpenAttempt && (
    <LevelCheckPrompt goal={goal} title={t('noAttempts')} />
  );
  return (
    <>
      {/* On a short phone the start button would otherwise be under the tab bar. */}
      {isShort && prompt}
      {/* Resume is then the screen's one hero card and its primary action. */}
      {hasOpenAttempt ? (
        <Card>{overview}</Card>
      ) : (
        <HeroCard gap="lg">
          {overview}
          {plan && <Suggestion goal={goal} task={plan.suggestion} />}
        </HeroCard>
      )}
      {!isShort && prompt}
      {plan && (
        <>
          <SkillGrid skills={dashboard.skills} />
          <DailyPlan
            plan={plan}
            dashboard={dashboard}
            dueCardCount={dueCardCount}
            isCurrent={isSameDay(parseISO(dashboard.localDate), now)}
          />
        </>
      )}
      {(hasUnplannedMistakes || hasUnplannedCards) && (
        <ListGroup>
          {hasUnplannedMistakes && <MistakeReviewRow goal={goal} mistakeCount={mistakeCount} />}
          {hasUnplannedCards && <DueCardsRow dueCardCount={dueCardCount} />}
        </ListGroup>
      )}
    </>
  );
}
