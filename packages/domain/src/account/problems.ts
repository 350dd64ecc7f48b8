export const accountProblems = {
  badEmail: 'Enter an email address such as name@example.com',
  shortPassword: 'Use at least 8 characters',
  badCode: 'Enter the 6 digits from the email',
} as const;
