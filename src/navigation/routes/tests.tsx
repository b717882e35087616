export type TestsParamList = {
  TestIntro: {itemId: string};
  TestRunner: {attemptId: string};
  Results: {attemptId: string};
  Review: {attemptId: string; sectionIndex?: number};
  Listening: {itemId: string};
  Passage: {itemId: string};
};

export const testsScreens = <></>;
