/** The settings of a server that runs on this computer only. */
export const localEnvironment = (databaseUrl: string, smtpUrl: string) => ({
  DATABASE_URL: databaseUrl,
  SMTP_URL: smtpUrl,
  MAIL_FROM: 'Daykeel <hello@daykeel.example>',
  APP_SECRET: 'for development only, never for a real server',
  HOST: '127.0.0.1',
  PORT: '0',
  LOG_LEVEL: 'error',
});
