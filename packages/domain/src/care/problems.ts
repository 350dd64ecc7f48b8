export const careProblems = {
  linkCodeInvalid: 'Code invalid or expired',
  linkCodeIncomplete: 'Enter all 8 characters of the code',
  alreadyLinked: 'You are already linked with this patient',
} as const;
