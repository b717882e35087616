export type AccountParamList = {
  Settings: undefined;
  /** A completed purchase opens `itemId`. */
  Plans: {itemId?: string} | undefined;
};

export const accountScreens = <></>;
