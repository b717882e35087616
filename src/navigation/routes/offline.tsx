export type OfflineParamList = {
  Storage: undefined;
  UnsentWork: undefined;
};

export const offlineScreens = <></>;
