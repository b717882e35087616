import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {Badge} from '../../../components/atoms/Badge';
import {Card} from '../../../components/atoms/Card';
import {ItemTile} from '../../../components/atoms/ItemTile';
import {Text} from '../../../components/atoms/Text';
import {ListRow} from '../../../components/molecules/ListRow';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {getItemRouteName} from '../../../navigation/itemRoutes';
import {formatRelativeDate} from '../../../utils/formatDate';
import {formatPrimaryScore} from '../../../utils/formatResult';
import {MISSING_SCORE} from '../../../utils/formatScore';
import {joinDetails} from '../../../utils/joinDetails';

type AttemptProps = {attempt: Schemas['AttemptSummary']};

export function AttemptRow({attempt}: AttemptProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {id: attemptId, itemId, goal, format, submittedAt} = attempt;

  function openAttempt() {
    if (attempt.kind === 'test') {
      // The runner would submit an abandoned mock at once, because its timer has expired.
      navigation.navigate(attempt.state === 'in_progress' ? 'TestRunner' : 'Results', {attemptId});
    } else if (attempt.section === 'interview' && submittedAt) {
      navigation.navigate('InterviewReport', {attemptId});
    } else {
      navigation.navigate(getItemRouteName(attempt), {itemId});
    }
  }

  return (
    <Card padding="none" onPress={openAttempt}>
      <ListRow
        leading={<ItemTile item={attempt} />}
        title={attempt.title}
        subtitle={joinDetails(
          formatRelativeDate(submittedAt ?? attempt.startedAt),
          goal && t(`goal.${goal}`),
          format && t(`format.${format}`),
        )}
        trailing={<AttemptOutcome attempt={attempt} />}
      />
    </Card>
  );
}

function AttemptOutcome({attempt}: AttemptProps) {
  const {t} = useTranslation('progress');
  if (attempt.state === 'scored') {
    const score = formatPrimaryScore(attempt, attempt.format);
    return score === MISSING_SCORE ? (
      <Badge tone="neutral" label={t('attempts.noScore')} />
    ) : (
      <Text variant="label">{score}</Text>
    );
  }
  // A lesson is practised question by question and has no end.
  if (attempt.kind === 'tutorial' && attempt.format === null) {
    return null;
  }
  const label = t(
    attempt.isAwaitingPlan ? 'attempts.awaitingPlan' : `attempts.state.${attempt.state}`,
  );
  return <Badge tone="neutral" label={label} />;
}
