import {RecordAnswerScreen} from '../../screens/RecordAnswer/RecordAnswerScreen';
import {SpeakingFeedbackScreen} from '../../screens/SpeakingFeedback/SpeakingFeedbackScreen';
import {WordDrillScreen} from '../../screens/WordDrill/WordDrillScreen';
import {WritingFeedbackScreen} from '../../screens/WritingFeedback/WritingFeedbackScreen';
import {Stack} from '../Stack';

type ResponseParams = {attemptId: string; responseId: string};

export type FeedbackParamList = {
  SpeakingFeedback: ResponseParams;
  WritingFeedback: ResponseParams;
  /** Drills the flagged words of that response. */
  WordDrill: ResponseParams;
  RecordAnswer: {
    attemptId: string;
    questionId: string;
    /** The learner reads this text aloud in place of answering the question. */
    referenceText?: string;
    /** The learner answers the follow-up of the rubric criterion at this index. */
    followUpIndex?: number;
    /** The new feedback replaces the feedback screen that opened the recorder. */
    isRerecording?: boolean;
  };
};

export const feedbackScreens = (
  <>
    <Stack.Screen name="SpeakingFeedback" component={SpeakingFeedbackScreen} />
    <Stack.Screen name="WritingFeedback" component={WritingFeedbackScreen} />
    <Stack.Screen name="WordDrill" component={WordDrillScreen} />
    <Stack.Screen name="RecordAnswer" component={RecordAnswerScreen} />
  </>
);
