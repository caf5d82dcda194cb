import type { Mailer } from '../src/services/mail/mailer';

export const consoleMailer: Mailer = {
  async send({ to, subject, text }) {
    console.log(`\nTo: ${to}\nSubject: ${subject}\n\n${text}\n`);
  },
};
