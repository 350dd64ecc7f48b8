import {
  accountProblems,
  careProblems,
  commonProblems,
  doseProblems,
  readingProblems,
  transferProblems,
} from '@daykeel/domain';

export const problems = {
  ...commonProblems,
  ...accountProblems,
  ...careProblems,
  ...doseProblems,
  ...readingProblems,
  ...transferProblems,
};
