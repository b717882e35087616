import type {ReactElement} from 'react';

import type {Schemas} from '../../../api/types';
import {Badge} from '../../../components/atoms/Badge';
import {Card} from '../../../components/atoms/Card';
import {ItemTile} from '../../../components/atoms/ItemTile';
import {Text} from '../../../components/atoms/Text';
import {ListRow} from '../../../components/molecules/ListRow';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useWindowClass} from '../../../hooks/useWindowClass';
import {i18n} from '../../../i18n';
import {getItemRouteName} from '../../../navigation/itemRoutes';
import {formatRelativeDate} from '../../../utils/formatDate';
import {formatItemFormat} from '../../../utils/formatItemFormat';
import {formatPrimaryScore} from '../../../utils/formatResult';
import {MISSING_SCORE} from '../../../utils/formatScore';
import {joinDetails} from '../../../utils/joinDetails';

type Attempt = Schemas['AttemptSummary'];

export function AttemptRow({attempt}: {attempt: Attempt}): ReactElement {
  const navigation = useAppNavigation();
  const {isNarrow} = useWindowClass();
  const status = formatAttemptStatus(attempt);
  const {id: attemptId, itemId, submittedAt} = attempt;

  const score = attempt.state === 'scored' && status === null && (
    <Text variant="label">{formatPrimaryScore(attempt, attempt.format)}</Text>
  );
  // On a narrow screen the status joins the subtitle, because a badge would squeeze the title.
  const badge = status !== null && !isNarrow && <Badge tone="neutral" label={status} />;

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
          formatItemFormat(attempt),
          isNarrow && status,
        )}
        trailing={score || badge}
      />
    </Card>
  );
}

/** Says why `attempt` has no score. Null if it has one or is not expected to. */
function formatAttemptStatus(attempt: Attempt): string | null {
  const t = i18n.getFixedT(null, 'progress', 'attempts');
  if (attempt.state === 'scored') {
    return formatPrimaryScore(attempt, attempt.format) === MISSING_SCORE ? t('noScore') : null;
  }
  // A lesson is practised question by question and has no end.
  if (attempt.kind === 'tutorial' && attempt.format === null) {
    return null;
  }
  return t(attempt.isAwaitingPlan ? 'awaitingPlan' : `state.${attempt.state}`);
}
