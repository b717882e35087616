import type {Schemas} from '../../../api/types';
import type {Answer} from '../../../store/attemptsSlice';
import type {BlankRenderer} from './RichText';

export type Question = Schemas['QuestionView'];
export type QuestionResponse = Answer;
export type QuestionReview = Pick<Schemas['QuestionReview'], 'solutions' | 'marks'>;

/** Every question form is controlled and holds no answer state. */
export interface QuestionProps {
  question: Question;
  response: QuestionResponse | undefined;
  onChange?: (response: QuestionResponse) => void;
  /** Makes the form read-only and shows which answers are correct. */
  review?: QuestionReview;
}

export interface BodyProps {
  body: Schemas['QuestionBody'];
  renderBlank?: BlankRenderer;
}
