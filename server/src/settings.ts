import { z } from 'zod';

const required = { error: 'is required' };
const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be an address such as ${example}` });
const webAddress = address(/^https?$/, 'https://example.com').overwrite(url =>
  url.replace(/\/+$/, ''),
);
const wholeNumber = (min: number, max: number) =>
  z.coerce.number(`must be a whole number from ${min} to ${max}`).int().min(min).max(max);

const settingsSchema = z.object({
  DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user:password@host:5432/daykeel'),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@host:465'),
  MAIL_FROM: z.string(required).includes('@', 'must hold an email address'),
  APP_SECRET: z.string(required).min(32, 'must have at least 32 characters'),
  PORT: wholeNumber(0, 65535).default(3000),
  HOST: z.string().default('0.0.0.0'),
  PUBLIC_URL: webAddress.optional(),
  /** How many reverse proxies stand in front, and so how far X-Forwarded-For is believed. */
  TRUST_PROXY: wholeNumber(0, 10).default(0),
  DATABASE_POOL_SIZE: wholeNumber(2, 200).default(10),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  ASSISTANT_URL: webAddress.optional(),
  ASSISTANT_MODEL: z.string().optional(),
  ASSISTANT_API_KEY: z.string().optional(),
  WEARABLES_URL: webAddress.optional(),
  WEARABLES_API_KEY: z.string().optional(),
  WEARABLES_WEBHOOK_SECRET: z.string().optional(),
});
export type Settings = z.infer<typeof settingsSchema>;

/** The injection token of the `Settings`. */
export const SETTINGS = Symbol('Settings');

/** Throws one message that names every missing or wrong setting. An empty value counts as unset. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).filter(([, value]) => value);
  const parsed = settingsSchema.safeParse(Object.fromEntries(given));
  if (parsed.success) return parsed.data;
  const problems = parsed.error.issues.map(issue => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new Error(['These settings are missing or wrong:', ...problems].join('\n'));
}
