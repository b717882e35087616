export type WordsParamList = {
  Deck: {itemId: string};
  /** Without `itemId`, the session covers the due cards of every deck. */
  CardReview: {itemId?: string} | undefined;
  WordTutorial: {itemId: string};
  Dictionary: {word?: string} | undefined;
};

export const wordsScreens = <></>;
