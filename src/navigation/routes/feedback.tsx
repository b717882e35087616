export type FeedbackParamList = {
  SpeakingFeedback: {attemptId: string; responseId: string};
  WritingFeedback: {attemptId: string; responseId: string};
  /** With `referenceText` the learner reads that text aloud; otherwise the answer is free speech. */
  RecordAnswer: {attemptId: string; questionId: string; referenceText?: string};
};

export const feedbackScreens = <></>;
