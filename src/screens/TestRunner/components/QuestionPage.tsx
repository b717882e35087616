import Calculator from 'lucide-react-native/icons/calculator';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Badge} from '../../../components/atoms/Badge';
import {IconButton} from '../../../components/atoms/IconButton';
import {Column, Row} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import {QuestionForm} from '../../../components/organisms/question/QuestionForm';
import {ScreenBody} from '../../../components/templates/ScreenBody';
import {saveAnswer, selectAnswer} from '../../../store/attemptsSlice';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {spacing} from '../../../theme/metrics';
import {joinDetails} from '../../../utils/joinDetails';
import type {Section} from '../../../utils/sections';
import type {TestPage} from '../../../utils/testPages';
import {useScrollAboveKeyboard} from '../hooks/useScrollAboveKeyboard';

/** Both callbacks need a stable identity, or every page renders with its parent. */
export interface PageTools {
  onNotesPress: () => void;
  onCalculatorPress?: () => void;
  /** Gives the toolbar's height to the question. */
  isToolbarHidden?: boolean;
}

type QuestionPageProps = PageTools & {
  attemptId: string;
  section: Section;
  page: TestPage;
  isCurrent: boolean;
};

/** Connects one question to its stored answer. */
export const QuestionPage = memo(function QuestionPage({
  attemptId,
  section,
  page: {part, question},
  isCurrent,
  isToolbarHidden = false,
  ...toolbarActions
}: QuestionPageProps): ReactElement {
  const dispatch = useAppDispatch();
  const response = useAppSelector(state => selectAnswer(state, attemptId, question.id));
  const scrollRef = useScrollAboveKeyboard(isCurrent && question.type === 'essay');

  return (
    <ScreenBody scrollRef={scrollRef} bottomClearance={spacing.lg}>
      <Column gap="sm">
        {!isToolbarHidden && (
          <Toolbar section={section} taskType={question.taskType} {...toolbarActions} />
        )}
        {part.questions[0] === question && part.instructions !== '' && (
          <Text variant="labelSmall" weight="regular" color="textSecondary">
            {joinDetails(part.title, part.instructions)}
          </Text>
        )}
        <QuestionForm
          question={question}
          partFigure={part.figure}
          response={response}
          onChange={answer => dispatch(saveAnswer({attemptId, questionId: question.id, answer}))}
        />
      </Column>
    </ScreenBody>
  );
});

type ToolbarProps = PageTools & {section: Section; taskType: TestPage['question']['taskType']};

function Toolbar({section, taskType, onNotesPress, onCalculatorPress}: ToolbarProps) {
  const {t} = useTranslation(['tests', 'taskTypes']);
  return (
    <Row gap="sm">
      <Column flex={1}>
        <Badge label={t(`taskTypes:${taskType}`)} tone={section} />
      </Column>
      {onCalculatorPress && (
        <IconButton
          icon={Calculator}
          label={t('runner.calculator.title')}
          onPress={onCalculatorPress}
        />
      )}
      <IconButton icon={NotebookPen} label={t('runner.notes.title')} onPress={onNotesPress} />
    </Row>
  );
}
