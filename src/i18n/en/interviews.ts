export const interviews = {} as const;
