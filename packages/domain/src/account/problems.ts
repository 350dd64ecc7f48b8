export const accountProblems = {
  badEmail: 'Enter an email address such as name@example.com',
  shortPassword: 'Use at least 8 characters',
  badCode: 'Enter the 6 digits from the email',
  wrongCode: 'This code is wrong or has expired',
  wrongLogin: 'The email address or password is wrong',
  wrongPassword: 'This is not your current password',
} as const;
