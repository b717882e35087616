import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useItem} from '../../api/content';
import {isPlanRequiredError} from '../../api/errors';
import type {Schemas} from '../../api/types';
import {Badge} from '../../components/atoms/Badge';
import {Button} from '../../components/atoms/Button';
import {Column} from '../../components/atoms/Layout';
import {Text} from '../../components/atoms/Text';
import {ListGroup} from '../../components/molecules/ListGroup';
import {ListRow} from '../../components/molecules/ListRow';
import {SectionHeading} from '../../components/molecules/SectionHeading';
import {SkeletonCard} from '../../components/molecules/SkeletonCard';
import {DownloadButton} from '../../components/organisms/DownloadButton';
import {LessonBlocks} from '../../components/organisms/LessonBlocks';
import {QueryFallback} from '../../components/organisms/QueryView';
import {StackScreen} from '../../components/templates/StackScreen';
import type {RootScreenProps} from '../../navigation/types';
import {formatInterviewLength, isMockInterview, listQuestions} from '../../utils/interviews';
import {MockIntro} from './components/MockIntro';
import {StartMockButton} from './components/StartMockButton';

export function InterviewTutorialScreen({
  navigation,
  route,
}: RootScreenProps<'InterviewTutorial'>): ReactElement {
  const {itemId} = route.params;
  const {t} = useTranslation('interviews');
  const query = useItem(itemId);
  const item = query.data;
  if (item === undefined || isPlanRequiredError(query.error)) {
    const skeleton = [2, 4, 4].map((count, index) => (
      <SkeletonCard key={index} lineCount={count} />
    ));
    return (
      <StackScreen>
        <QueryFallback query={query} itemId={itemId} skeleton={skeleton} />
      </StackScreen>
    );
  }
  const isMock = isMockInterview(item);
  const openQuestion = (questionIndex: number) =>
    navigation.navigate('InterviewQuestion', {itemId, questionIndex});
  return (
    <StackScreen
      title={item.interviewType ? t(`typeName.${item.interviewType}`) : undefined}
      actions={<DownloadButton itemId={itemId} />}
      footer={
        isMock ? (
          <StartMockButton item={item} />
        ) : (
          <Button
            label={t('tutorial.start', {count: item.questionCount})}
            onPress={() => openQuestion(0)}
          />
        )
      }
    >
      <Column gap="xs">
        <Badge label={formatInterviewLength(item)} />
        <Text role="heading" variant="title">
          {item.title}
        </Text>
        <Text color="textSecondary">{item.description}</Text>
      </Column>
      {isMock ? <MockIntro item={item} /> : <Tutorial item={item} onOpenQuestion={openQuestion} />}
    </StackScreen>
  );
}

type TutorialProps = {item: Schemas['ItemDetail']; onOpenQuestion: (index: number) => void};

function Tutorial({item, onOpenQuestion}: TutorialProps) {
  const {t} = useTranslation('interviews');
  return (
    <>
      <LessonBlocks blocks={item.lesson} />
      <SectionHeading title={t('tutorial.questions')} />
      <ListGroup>
        {listQuestions(item).map((question, index) => (
          <ListRow
            key={question.id}
            title={question.prompt}
            leading={<Badge tone="interview" label={String(index + 1)} />}
            onPress={() => onOpenQuestion(index)}
          />
        ))}
      </ListGroup>
    </>
  );
}
