export type InterviewsParamList = {
  InterviewTutorial: {itemId: string};
  InterviewReport: {attemptId: string};
};

export const interviewsScreens = <></>;
