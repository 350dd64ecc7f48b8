import { z } from 'zod';
import { commonProblems, idSchema, instantSchema, requiredTextSchema } from '../common';
import { accountProblems } from './problems';

export const ROLES = ['patient', 'doctor', 'caregiver'] as const;
export type Role = (typeof ROLES)[number];

export const LANGUAGES = ['en', 'es', 'fr', 'de', 'hi', 'ar'] as const;
export type Language = (typeof LANGUAGES)[number];

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, commonProblems.tooLong)
  .pipe(z.email(accountProblems.badEmail));

export const passwordSchema = z
  .string()
  .min(8, accountProblems.shortPassword)
  .max(200, commonProblems.tooLong);

export const unitChoicesSchema = z.object({
  glucoseUnit: z.enum(['mg/dL', 'mmol/L']),
  weightUnit: z.enum(['kg', 'lb']),
  temperatureUnit: z.enum(['°C', '°F']),
});
export type UnitChoices = z.infer<typeof unitChoicesSchema>;

export const DEFAULT_UNITS: UnitChoices = {
  glucoseUnit: 'mg/dL',
  weightUnit: 'kg',
  temperatureUnit: '°C',
};

export const userSchema = z.object({
  id: idSchema,
  role: z.enum(ROLES),
  displayName: requiredTextSchema(80),
  email: emailSchema,
  language: z.enum(LANGUAGES),
  ...unitChoicesSchema.shape,
  hasPassword: z.boolean().optional(),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export const profileChangeSchema = userSchema
  .omit({ id: true, role: true, email: true, hasPassword: true, createdAt: true })
  .partial();
export type ProfileChange = z.infer<typeof profileChangeSchema>;
