import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../api/types';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useCountdown} from '../../hooks/useCountdown';
import {useLocalAttempt} from '../../hooks/useLocalAttempt';
import {useResumableAttemptId} from '../../hooks/useResumableAttemptId';
import {useAppSelector} from '../../store/hooks';
import type {LocalAttempt} from '../../store/localAttempt';
import {applyInactiveTime, getTestRemainingMs, resolveSession} from '../../store/runnerSession';
import {selectRunnerSession} from '../../store/runnerSlice';
import {formatDuration} from '../../utils/formatDuration';
import {formatQuestionPosition, formatSectionTitle} from '../../utils/formatSection';
import {joinDetails} from '../../utils/joinDetails';
import {getTestPages} from '../../utils/testPages';
import {Badge} from '../atoms/Badge';
import {Button} from '../atoms/Button';
import {HeroCard} from '../atoms/HeroCard';
import {Column, Row} from '../atoms/Layout';
import {ProgressBar} from '../atoms/ProgressBar';
import {Text} from '../atoms/Text';

/** Offers the newest unfinished test, or that of `itemId`. Renders nothing if there is none. */
export function ResumeCard({itemId}: {itemId?: string}): ReactElement | null {
  const attemptId = useResumableAttemptId(itemId);
  return attemptId === undefined ? null : <AttemptLoader attemptId={attemptId} />;
}

function AttemptLoader({attemptId}: {attemptId: string}) {
  const {attempt, item} = useLocalAttempt(attemptId);
  return attempt && item ? <AttemptCard attempt={attempt} item={item} /> : null;
}

function AttemptCard({attempt, item}: {attempt: LocalAttempt; item: Schemas['ItemDetail']}) {
  const {t} = useTranslation(['tests', 'common']);
  const navigation = useAppNavigation();
  const storedSession = useAppSelector(state => selectRunnerSession(state, attempt.id));
  const session = applyInactiveTime(
    resolveSession(storedSession, attempt, item.sections),
    Date.now(),
  );
  // A mock's timer is running, so the card must render again as time passes.
  useCountdown(useIsFocused() && session.mode === 'mock' ? session.deadline : null);

  const pages = getTestPages(item.sections);
  const pageNumber =
    pages.findIndex(
      page => page.sectionIndex === session.sectionIndex && page.pageIndex === session.pageIndex,
    ) + 1;
  const question = pages[pageNumber - 1]?.question;
  const section = item.sections[session.sectionIndex];
  const isFinished = session.phase === 'finished';
  const remainingSeconds = getTestRemainingMs(session) / 1000;
  return (
    <HeroCard gap="sm">
      <Row justify="space-between" gap="sm" wrap>
        <Badge label={t(isFinished ? 'resume.timeUp' : 'resume.inProgress')} />
        {remainingSeconds > 0 && (
          <Text variant="caption" color="textSecondary">
            {t('resume.timeLeft', {duration: formatDuration(remainingSeconds)})}
          </Text>
        )}
      </Row>
      <Column gap="xxs">
        <Text variant="heading">{item.title}</Text>
        <Text variant="caption" color="textSecondary">
          {isFinished || !section || !question
            ? t('resume.answersSaved')
            : joinDetails(formatSectionTitle(section), formatQuestionPosition(question, section))}
        </Text>
      </Column>
      <Row gap="md">
        <Column flex={1}>
          <ProgressBar fraction={isFinished ? 1 : pageNumber / (pages.length + 1)} />
        </Column>
        <Button
          size="medium"
          label={t(isFinished ? 'resume.seeResults' : 'common:actions.resume')}
          onPress={() => navigation.navigate('TestRunner', {attemptId: attempt.id})}
        />
      </Row>
    </HeroCard>
  );
}
