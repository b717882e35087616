export const taskTypes = {} as const;
