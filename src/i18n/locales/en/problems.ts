import {
  accountProblems,
  careProblems,
  commonProblems,
  doseProblems,
  readingProblems,
} from '@daykeel/domain';

export const problems = {
  ...commonProblems,
  ...accountProblems,
  ...careProblems,
  ...doseProblems,
  ...readingProblems,
};
