import {Fragment, type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {Badge} from '../../../components/atoms/Badge';
import {Button} from '../../../components/atoms/Button';
import {Card} from '../../../components/atoms/Card';
import {Column, Row} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import {SectionHeading} from '../../../components/molecules/SectionHeading';
import {BottomSheet} from '../../../components/organisms/BottomSheet';
import {FeedbackButton} from '../../../components/organisms/question/FeedbackButton';
import {TaskSample, type TaskSampleProps} from '../../../components/organisms/question/TaskSample';
import {selectAnswer, selectLatestRecording} from '../../../store/attemptsSlice';
import {useAppSelector} from '../../../store/hooks';
import {formatBand} from '../../../utils/formatScore';
import {listQuestions} from '../../../utils/interviews';

const TASK_QUESTION_TYPES = ['speaking', 'essay'] as const;

interface TaskListProps {
  attemptId: string;
  item: Schemas['ItemDetail'];
  /** Undefined until the server has the submission. */
  result?: Schemas['AttemptResult'];
}

/** The speaking and writing tasks, each with its feedback and sample answer. */
export function TaskList(props: TaskListProps): ReactElement[] {
  const {t} = useTranslation('tests');
  const questions = listQuestions(props.item);
  return TASK_QUESTION_TYPES.map(type => {
    const tasks = questions.filter(question => question.type === type);
    return (
      <Fragment key={type}>
        {tasks.length > 0 && <SectionHeading title={t(`results.tasks.${type}`)} />}
        {tasks.map(question => (
          <TaskCard key={question.id} question={question} {...props} />
        ))}
      </Fragment>
    );
  });
}

function TaskCard({
  attemptId,
  result,
  question,
}: TaskListProps & {question: Schemas['QuestionView']}) {
  const {t} = useTranslation(['tests', 'taskTypes']);
  const isSpeaking = question.type === 'speaking';
  const localResponseId = useAppSelector(
    state => (isSpeaking ? selectLatestRecording : selectAnswer)(state, attemptId, question.id)?.id,
  );
  const review = result?.reviews.find(({questionId}) => questionId === question.id);
  const section = isSpeaking ? 'speaking' : 'writing';
  const responseId = review ? review.responseId : localResponseId;

  return (
    <Card gap="sm">
      <Row gap="sm">
        <Column flex={1}>
          <Badge tone={section} label={t(`taskTypes:${question.taskType}`)} />
        </Column>
        {responseId && review?.bandOrScore != null ? (
          <TaskScore
            value={review.bandOrScore}
            maximum={result?.sectionScores.find(entry => entry.section === section)?.taskMaximum}
          />
        ) : (
          <Text variant="caption" color="textSecondary">
            {t(`results.taskStatus.${getTaskStatus(responseId, result)}`)}
          </Text>
        )}
      </Row>
      <Text variant="label" numberOfLines={3}>
        {getTaskTitle(question, review)}
      </Text>
      {(responseId ?? review?.sampleAnswer) != null && (
        <Row wrap gap="sm">
          {responseId != null && (
            <FeedbackButton
              attemptId={attemptId}
              question={question}
              responseId={responseId}
              size="small"
            />
          )}
          {result && review?.sampleAnswer != null && (
            <SampleAnswerButton title={question.prompt} result={result} review={review} />
          )}
        </Row>
      )}
    </Card>
  );
}

function SampleAnswerButton(props: TaskSampleProps) {
  const {t} = useTranslation('tests');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = t('results.sampleAnswer');
  return (
    <>
      <Button
        size="small"
        variant="secondary"
        label={label}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={label}
        onClose={() => setIsSheetVisible(false)}
      >
        <TaskSample {...props} />
      </BottomSheet>
    </>
  );
}

function TaskScore({value, maximum = 0}: {value: number; maximum?: number}) {
  const {t} = useTranslation('feedback');
  return (
    <Row accessible gap="xs" align="baseline">
      <Text variant="heading">{formatBand(value)}</Text>
      {maximum > 0 && (
        <Text variant="caption" color="textSecondary">
          {t('score.maximum', {maximum})}
        </Text>
      )}
    </Row>
  );
}

/** Every Listen and Repeat task has the same prompt. Its sentence arrives as the sample answer. */
function getTaskTitle(question: Schemas['QuestionView'], review?: Schemas['QuestionReview']) {
  const sentence = question.taskType === 'listen_and_repeat' ? review?.sampleAnswer : null;
  return sentence ?? question.referenceText ?? question.prompt;
}

function getTaskStatus(responseId: string | null | undefined, result: TaskListProps['result']) {
  if (!responseId) {
    return 'unanswered';
  }
  if (!result) {
    return 'unsent';
  }
  return result.state === 'scored' ? 'unscored' : 'pending';
}
