import { z } from 'zod';
import { commonProblems, latinDigits, textSchema } from '../common';
import { accountProblems } from './problems';
import { emailSchema, passwordSchema, unitChoicesSchema, userSchema, type User } from './user';

export const SIGN_IN_CODE_DIGITS = 6;
export const SIGN_IN_CODE_MINUTES = 10;
export const SIGN_IN_CODE_TRIES = 5;

/** For this long after signing in by code, a new password needs no current one. */
export const PASSWORD_RESET_MINUTES = 15;

const typedPassword = z.string().max(200, commonProblems.tooLong);
const mailedCode = z
  .string()
  .overwrite(latinDigits)
  .trim()
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_DIGITS}}$`), accountProblems.badCode);
const deviceName = textSchema(80).optional();

export const codeRequestSchema = z.object({
  email: emailSchema,
  /** The language of the mail; without it, the account's own or English. */
  language: userSchema.shape.language.optional(),
});

export const signUpProfileSchema = z.object({
  ...userSchema.pick({ role: true, displayName: true, language: true }).shape,
  ...unitChoicesSchema.partial().shape,
  password: passwordSchema.optional(),
});
export type SignUpProfile = z.infer<typeof signUpProfileSchema>;

export const codeSignInSchema = z.object({
  email: emailSchema,
  code: mailedCode,
  profile: signUpProfileSchema.optional(),
  deviceName,
});
export type CodeSignIn = z.infer<typeof codeSignInSchema>;

export const passwordSignInSchema = z.object({
  email: emailSchema,
  password: typedPassword.min(1, commonProblems.required),
  deviceName,
});
export type PasswordSignIn = z.infer<typeof passwordSignInSchema>;

export const passwordChangeSchema = z.object({
  currentPassword: typedPassword.optional(),
  /** In place of a forgotten `currentPassword`. */
  code: mailedCode.optional(),
  password: passwordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export interface SignInGrant {
  token: string;
  user: User;
  /** A profile was sent for an address that has an account, which stays as it was. */
  profileIgnored?: true;
}

export interface SignedInDevice {
  id: string;
  deviceName: string | null;
  createdAt: string;
  lastSeenAt: string;
  /** The device that is asking. */
  current: boolean;
}
