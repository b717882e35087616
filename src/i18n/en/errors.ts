/** Text for each API error code. A code with no entry shows `unknown`. */
export const errors = {
  unknown: 'Something went wrong on our side. Please try again.',
} as const;
