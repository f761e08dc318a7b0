/** The least that production mode starts with. Nothing listens on the mail port. */
export const PRODUCTION = {
  APP_MODE: 'production',
  PUBLIC_URL: 'https://agency.example.com',
  APP_SECRET: 'a test secret, 0123456789, not for use elsewhere',
  SMTP_URL: 'smtp://127.0.0.1:1',
  MAIL_FROM: 'Agency <agency@example.com>',
};
