export const doseProblems = {
  endBeforeStart: 'The end date is before the start date',
  amountNotPositive: 'Enter an amount above zero',
  amountTooLarge: 'This amount is too large',
  noTimes: 'Add at least one time',
  tooManyTimes: 'Choose up to 8 times a day',
  repeatedTime: 'Each time can be listed only once',
  noDays: 'Choose at least one day',
  hoursOutOfRange: 'Enter a number of hours from 1 to 72',
  daysOutOfRange: 'Enter a number of days from 1 to 365',
  tooManySteps: 'Use up to 24 steps',
  intervalNeedsOneTime: 'Choose one time for the first dose',
  takenTooEarly: 'Choose a time no more than 12 hours before it was due',
} as const;
