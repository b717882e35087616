import {type ReactElement, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';

import {useItem} from '../../api/content';
import {isPlanRequiredError} from '../../api/errors';
import type {Schemas} from '../../api/types';
import {Button} from '../../components/atoms/Button';
import {Card} from '../../components/atoms/Card';
import {ButtonRow} from '../../components/molecules/ButtonRow';
import {SkeletonCard} from '../../components/molecules/SkeletonCard';
import {DownloadButton} from '../../components/organisms/DownloadButton';
import {QueryFallback} from '../../components/organisms/QueryView';
import {AddWordButton} from '../../components/organisms/words/AddWordButton';
import {CardDetails} from '../../components/organisms/words/CardDetails';
import {StepScreen} from '../../components/organisms/words/StepScreen';
import {WordDialogue} from '../../components/organisms/words/WordDialogue';
import {WordHeader} from '../../components/organisms/words/WordHeader';
import {WordLesson} from '../../components/organisms/words/WordLesson';
import {StackScreen} from '../../components/templates/StackScreen';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import type {RootScreenProps} from '../../navigation/types';
import {SpeakingStep} from './components/SpeakingStep';

export function WordTutorialScreen({route}: RootScreenProps<'WordTutorial'>): ReactElement {
  const {itemId} = route.params;
  const query = useItem(itemId);
  if (query.data === undefined || isPlanRequiredError(query.error)) {
    return (
      <StackScreen backIcon="close">
        <QueryFallback query={query} itemId={itemId} skeleton={<SkeletonCard lineCount={12} />} />
      </StackScreen>
    );
  }
  return <TutorialSteps item={query.data} />;
}

/** An editor's tutorial can lack any step, or have several words or sentences. */
function listSteps(item: Schemas['ItemDetail']): ReactElement[] {
  const questions = item.sections.flatMap(({parts}) => parts.flatMap(part => part.questions));
  return [
    ...item.lexicon.map(entry => (
      <Card key={entry.key} gap="md">
        <WordHeader entry={entry} />
        <CardDetails entry={entry} />
        <AddWordButton
          variant="soft"
          word={entry.word}
          sentence={questions[0]?.referenceText ?? ''}
          entry={entry}
        />
      </Card>
    )),
    ...(item.audio ? [<WordDialogue item={item} source={{itemId: item.id}} />] : []),
    ...(item.lesson.length > 0 ? [<WordLesson item={item} />] : []),
    ...questions.map(question => (
      <SpeakingStep key={question.id} item={item} question={question} />
    )),
  ];
}

function TutorialSteps({item}: {item: Schemas['ItemDetail']}) {
  const {t} = useTranslation('common', {keyPrefix: 'actions'});
  const navigation = useAppNavigation();
  const scrollRef = useRef<ScrollView>(null);
  const [stepIndex, setStepIndex] = useState(0);
  const steps = listSteps(item);

  function showStep(index: number) {
    setStepIndex(index);
    scrollRef.current?.scrollTo({y: 0, animated: false});
  }

  const footer = (
    <ButtonRow>
      {stepIndex > 0 && (
        <Button variant="secondary" label={t('previous')} onPress={() => showStep(stepIndex - 1)} />
      )}
      {stepIndex < steps.length - 1 ? (
        <Button label={t('next')} onPress={() => showStep(stepIndex + 1)} />
      ) : (
        <Button variant="inverse" label={t('done')} onPress={navigation.goBack} />
      )}
    </ButtonRow>
  );
  return (
    <StepScreen
      title={item.title}
      stepIndex={stepIndex}
      stepCount={steps.length}
      actions={<DownloadButton itemId={item.id} />}
      footer={footer}
      scrollRef={scrollRef}
    >
      {steps[stepIndex]}
    </StepScreen>
  );
}
