import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useItem} from '../../api/content';
import {findMediaLink} from '../../api/media';
import type {Schemas} from '../../api/types';
import {IconButton} from '../../components/atoms/IconButton';
import {Column, Row} from '../../components/atoms/Layout';
import {Text} from '../../components/atoms/Text';
import {Notice} from '../../components/molecules/Notice';
import {ListenButton} from '../../components/organisms/feedback/ListenButton';
import {LessonBlocks} from '../../components/organisms/LessonBlocks';
import {QueryFallback} from '../../components/organisms/QueryView';
import {StackScreen} from '../../components/templates/StackScreen';
import {useTutorialRecorder} from '../../hooks/useTutorialRecorder';
import type {RootScreenProps} from '../../navigation/types';
import {listQuestions} from '../../utils/interviews';
import {PracticeButton} from './components/PracticeButton';
import {SampleSentences} from './components/SampleSentences';

type QuestionProps = {item: Schemas['ItemDetail']; question: Schemas['QuestionView']};

export function InterviewQuestionScreen({
  navigation,
  route: {params},
}: RootScreenProps<'InterviewQuestion'>): ReactElement {
  const query = useItem(params.itemId);
  const questions = query.data ? listQuestions(query.data) : [];
  const count = questions.length;
  // A new revision of the item can have fewer questions.
  const number = Math.min(params.questionIndex + 1, count);
  const question = questions[number - 1];
  if (query.data === undefined || question === undefined) {
    return (
      <StackScreen>
        <QueryFallback query={query} itemId={params.itemId} />
      </StackScreen>
    );
  }
  return (
    <QuestionPage
      key={question.id}
      item={query.data}
      question={question}
      number={number}
      count={count}
      onNext={() =>
        number < count ? navigation.setParams({questionIndex: number}) : navigation.goBack()
      }
    />
  );
}

type QuestionPageProps = QuestionProps & {number: number; count: number; onNext: () => void};

function QuestionPage({item, question, number, count, onNext}: QuestionPageProps) {
  const {t} = useTranslation(['interviews', 'common']);
  const {openRecorder} = useTutorialRecorder(item, question.id);
  const {sampleAnswer, sampleAudio} = question;
  const points = question.rubricCriteria.map(criterion => criterion.label);
  const footer = (
    <Row gap="sm">
      <PracticeButton sampleAnswer={sampleAnswer} onPractise={openRecorder} />
      <IconButton
        size="large"
        icon={number < count ? ArrowRight : Check}
        label={t(number < count ? 'tutorial.nextQuestion' : 'common:actions.done')}
        onPress={onNext}
      />
    </Row>
  );
  return (
    <StackScreen
      title={t('questionPosition', {number, count})}
      progress={number / count}
      footer={footer}
    >
      <SpokenPrompt item={item} question={question} />
      {points.length > 0 && (
        <LessonBlocks blocks={[{heading: t('tutorial.points'), text: '', points}]} />
      )}
      {sampleAnswer !== null && (
        <>
          <SampleSentences
            text={sampleAnswer}
            track={sampleAudio}
            media={item.media}
            source={{itemId: item.id}}
            onRead={openRecorder}
          />
          <Notice tone="neutral" message={t('sampleNote')} />
        </>
      )}
    </StackScreen>
  );
}

function SpokenPrompt({item, question}: QuestionProps) {
  const {t} = useTranslation('interviews');
  return (
    <Row gap="md">
      <Column flex={1}>
        <Text role="heading" variant="heading">
          {question.prompt}
        </Text>
      </Column>
      <ListenButton
        text={question.prompt}
        link={findMediaLink(item.media, question.audio?.mediaKey)}
        source={{itemId: item.id}}
        label={t('tutorial.listen')}
      />
    </Row>
  );
}
