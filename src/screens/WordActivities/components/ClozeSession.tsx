import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/atoms/Button';
import {Card} from '../../../components/atoms/Card';
import {Column} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import {OptionRow} from '../../../components/organisms/question/OptionRow';
import {ExampleText} from '../../../components/organisms/words/ExampleText';
import {SessionSummary} from '../../../components/organisms/words/SessionSummary';
import {StepScreen} from '../../../components/organisms/words/StepScreen';
import {formatLetter} from '../../../utils/formatLetter';
import type {WordCard} from '../../../utils/wordCards';
import {type ClozeQuestion, formatClozeText} from '../activities';

const BLANK = '_______';

type ClozeSessionProps = {questions: ClozeQuestion[]; onContinue: () => void};

export function ClozeSession({questions, onContinue}: ClozeSessionProps): ReactElement {
  const {t} = useTranslation(['words', 'common']);
  const [questionIndex, setQuestionIndex] = useState(0);
  const [choices, setChoices] = useState<WordCard[]>([]);
  const question = questions[questionIndex];
  const choice = choices[questionIndex];
  if (question === undefined) {
    const cards = questions.map(({card}) => card);
    const missedCards = cards.filter((card, index) => card !== choices[index]);
    return (
      <SessionSummary
        title={t('cloze.title')}
        cards={cards}
        missedCards={missedCards}
        onContinue={onContinue}
      />
    );
  }

  const isCorrect = choice === question.card;
  const footer = choice && (
    <>
      <Text role="alert" variant="label" align="center" tone={isCorrect ? 'success' : 'error'}>
        {t(isCorrect ? 'cloze.correct' : 'cloze.wrong', {word: question.card.entry.word})}
      </Text>
      <Button
        label={t('common:actions.continue')}
        onPress={() => setQuestionIndex(questionIndex + 1)}
      />
    </>
  );
  return (
    <StepScreen
      key={questionIndex}
      title={t('cloze.title')}
      stepIndex={questionIndex}
      stepCount={questions.length}
      footer={footer}
    >
      <ClozeForm
        question={question}
        choice={choice}
        onChoose={option => setChoices([...choices, option])}
      />
    </StepScreen>
  );
}

interface ClozeFormProps {
  question: ClozeQuestion;
  choice: WordCard | undefined;
  onChoose: (option: WordCard) => void;
}

function ClozeForm({question: {card, runs, options}, choice, onChoose}: ClozeFormProps) {
  const {t} = useTranslation('words', {keyPrefix: 'cloze'});
  return (
    <>
      <Card gap="md">
        {choice ? (
          <ExampleText
            variant="heading"
            weight="regular"
            text={runs.map(run => run.text).join('')}
            entries={[card.entry]}
          />
        ) : (
          <Text
            role="heading"
            variant="heading"
            weight="regular"
            aria-label={formatClozeText(runs, t('blank'))}
          >
            {formatClozeText(runs, BLANK)}
          </Text>
        )}
        {/* Several words can fit a sentence, but only one of them has this meaning. */}
        <Card tone="vocabulary" padding="md" gap="xxs">
          <Text variant="badge" tone="vocabulary">
            {t('clue')}
          </Text>
          <Text>{card.entry.definition}</Text>
        </Card>
      </Card>
      <Column role="radiogroup" gap="sm">
        {options.map((option, index) => (
          <OptionRow
            key={option.id}
            role="radio"
            marker={formatLetter(index)}
            text={option.entry.word}
            isSelected={option === choice}
            isCorrect={choice && option === card}
            onPress={() => onChoose(option)}
          />
        ))}
      </Column>
    </>
  );
}
