import {memo, type ReactElement} from 'react';

import type {Schemas} from '../../../api/types';
import {Column} from '../../atoms/Layout';
import {FigureCard} from '../figure/FigureCard';
import {ChoiceQuestion} from './ChoiceQuestion';
import {ClozeQuestion} from './ClozeQuestion';
import {EssayQuestion} from './EssayQuestion';
import {MatchingQuestion} from './MatchingQuestion';
import {NumericQuestion} from './NumericQuestion';
import {OrderingQuestion} from './OrderingQuestion';
import {QuestionBodyView} from './QuestionBodyView';
import {QuestionPrompt} from './QuestionPrompt';
import type {QuestionProps} from './questionProps';
import {TextCompletionQuestion} from './TextCompletionQuestion';

type QuestionFormProps = QuestionProps & {
  /** The figure that every question of the part shares. */
  partFigure?: Schemas['Figure'] | null;
};

/** A question of any type: prompt, figures and answer area. The caller records spoken answers. */
export const QuestionForm = memo(function QuestionForm({
  partFigure,
  ...props
}: QuestionFormProps): ReactElement {
  const {figure, firstNumber} = props.question;
  return (
    <Column gap="md">
      <QuestionPrompt question={props.question} />
      {partFigure && <FigureCard figure={partFigure} firstNumber={firstNumber} />}
      {figure && <FigureCard figure={figure} firstNumber={firstNumber} />}
      <AnswerArea {...props} />
    </Column>
  );
});

function AnswerArea(props: QuestionProps) {
  const {type, blanks, body} = props.question;
  switch (type) {
    case 'mcq':
    case 'multi':
      return <ChoiceQuestion {...props} />;
    case 'blank_choice':
      return blanks.some(blank => blank.options.length > 0) ? (
        <TextCompletionQuestion {...props} />
      ) : (
        <MatchingQuestion {...props} />
      );
    case 'cloze':
      return <ClozeQuestion {...props} />;
    case 'ordering':
      return <OrderingQuestion {...props} />;
    case 'numeric':
      return <NumericQuestion {...props} />;
    case 'essay':
      return <EssayQuestion {...props} />;
    case 'speaking':
      return <QuestionBodyView body={body} />;
  }
}
