import { z } from 'zod';
import { derivedId, recordFields } from '../common';

const GOAL_TYPES = ['sleep', 'steps'] as const;
export type GoalType = (typeof GOAL_TYPES)[number];

export const GOAL_RULES = {
  sleep: { initial: 7 * 60, least: 3 * 60, most: 14 * 60, step: 15 },
  steps: { initial: 6000, least: 500, most: 50_000, step: 500 },
} as const;

/** The patient's own daily aim: minutes of sleep, or steps. */
export const goalSchema = z
  .object({ ...recordFields, type: z.enum(GOAL_TYPES), target: z.int() })
  .superRefine(({ type, target }, context) => {
    const { least, most } = GOAL_RULES[type];
    if (target >= least && target <= most) return;
    context.addIssue({ code: 'custom', path: ['target'], message: `Must be ${least} to ${most}` });
  });
export type Goal = z.infer<typeof goalSchema>;

export interface DailyGoal {
  target: number;
  /** False until the patient sets their own. */
  chosen: boolean;
}

export function goalFor(type: GoalType, goals: readonly Goal[]): DailyGoal {
  const [latest] = goals
    .filter(goal => goal.type === type)
    .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
  return { target: latest?.target ?? GOAL_RULES[type].initial, chosen: latest !== undefined };
}

/** Its id is derived, so that two devices change the same record. */
export const goalRecord = (patientId: string, type: GoalType, target: number) => ({
  id: derivedId('goal', patientId, type),
  type,
  target,
});
