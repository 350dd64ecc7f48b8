export const careProblems = {
  linkCodeInvalid: 'Code invalid or expired',
} as const;
