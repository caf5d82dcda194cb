import type { Role } from '../../domain/enums';
import type { MailMessage } from './mailer';

const ROLE_NAMES: Record<Role, string> = {
  owner: 'an owner',
  cashier: 'a cashier',
  doctor: 'a doctor',
  groomer: 'grooming and hotel staff',
  inventory: 'inventory staff',
};

/** A line break in a name could otherwise forge a header or the `Code:` line. */
function toSingleLine(text: string): string {
  return text.replace(/\s+/g, ' ');
}

interface InviteMail {
  to: string;
  businessName: string;
  role: Role;
  code: string;
  validDays: number;
}

export function buildInviteMail({
  to,
  businessName,
  role,
  code,
  validDays,
}: InviteMail): MailMessage {
  const name = toSingleLine(businessName);
  return {
    to,
    subject: `Join ${name} on Pawtally`,
    text: [
      'Here is your Pawtally invite.',
      '',
      `Code: ${code}`,
      '',
      `You are invited to ${name} as ${ROLE_NAMES[role]}.`,
      'Open Pawtally, create an account with this e-mail address, and enter the code.',
      `It works once, within ${validDays} days.`,
    ].join('\n'),
  };
}

interface PasswordResetMail {
  to: string;
  code: string;
  validMinutes: number;
}

export function buildPasswordResetMail({ to, code, validMinutes }: PasswordResetMail): MailMessage {
  return {
    to,
    subject: 'Reset your Pawtally password',
    text: [
      `Enter this code in Pawtally within ${validMinutes} minutes to choose a new password.`,
      '',
      `Code: ${code}`,
      '',
      'If you did not ask for it, ignore this e-mail. Your password stays as it is.',
    ].join('\n'),
  };
}
