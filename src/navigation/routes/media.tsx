export type MediaParamList = {
  Clip: {itemId: string};
};

export const mediaScreens = <></>;
