import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {Badge} from '../../../components/atoms/Badge';
import {Card} from '../../../components/atoms/Card';
import {Row} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import {FeedbackButton} from '../../../components/organisms/question/FeedbackButton';
import {QuestionForm} from '../../../components/organisms/question/QuestionForm';
import {TaskSample} from '../../../components/organisms/question/TaskSample';
import {ScreenBody} from '../../../components/templates/ScreenBody';
import {spacing} from '../../../theme/metrics';
import {createEvidenceAction, type EvidenceSources} from '../evidenceAction';
import type {ReviewPage} from '../reviewPages';
import {compareAnswers} from '../solutionText';
import {SolutionCard} from './SolutionCard';

interface ReviewedQuestionProps {
  result: Schemas['AttemptResult'];
  page: ReviewPage;
  evidenceSources: EvidenceSources;
}

export function ReviewedQuestion({
  result,
  page,
  evidenceSources,
}: ReviewedQuestionProps): ReactElement {
  const {t} = useTranslation(['tests', 'taskTypes']);
  const {part, question, response, review} = page;
  const comparisons = compareAnswers(question, response, review);
  const isObjective = review.solutions.length > 0;
  return (
    <ScreenBody bottomClearance={spacing.lg}>
      <Row wrap gap="sm" justify="space-between">
        <Badge tone="neutral" label={t(`taskTypes:${question.taskType}`)} />
        {isObjective && <MarksBadge marks={review.marks} />}
      </Row>
      <QuestionForm
        question={question}
        partFigure={part.figure}
        response={response}
        review={review}
      />
      {question.referenceText !== null && (
        <Card>
          <Text variant="passage">{question.referenceText}</Text>
        </Card>
      )}
      {review.solutions.map((solution, index) => (
        <SolutionCard
          key={index}
          number={question.firstNumber + index}
          solution={solution}
          comparison={comparisons[index]}
          isCorrect={review.marks[index] ?? false}
          evidenceAction={
            solution.evidence === null
              ? undefined
              : createEvidenceAction(solution.evidence, evidenceSources)
          }
        />
      ))}
      {!isObjective && review.responseId !== null && (
        <FeedbackButton attemptId={result.id} responseId={review.responseId} question={question} />
      )}
      {review.sampleAnswer !== null && (
        <Card>
          <TaskSample title={t('results.sampleAnswer')} result={result} review={review} />
        </Card>
      )}
    </ScreenBody>
  );
}

function MarksBadge({marks}: {marks: boolean[]}) {
  const {t} = useTranslation('tests');
  const correctCount = marks.filter(Boolean).length;
  if (correctCount === marks.length) {
    return <Badge tone="success" icon={Check} label={t('status.correct')} />;
  }
  return correctCount === 0 ? (
    <Badge tone="error" icon={X} label={t('status.wrong')} />
  ) : (
    <Badge
      tone="warning"
      label={t('review.partlyCorrect', {correctCount, markCount: marks.length})}
    />
  );
}
