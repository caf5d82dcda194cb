import { appendFileSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';

import { expect } from '@playwright/test';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

import { ROOT_DIRECTORY, SMTP_PORT } from './settings';

// Tests run in worker processes, so the SMTP server passes messages to them through a file.
const INBOX_PATH = path.join(ROOT_DIRECTORY, 'test-results', 'inbox.jsonl');

export interface ReceivedEmail {
  recipients: string[];
  subject: string;
  text: string;
}

/** Playwright's global set-up. It returns the teardown. */
export default async function startInbox(): Promise<() => void> {
  mkdirSync(path.dirname(INBOX_PATH), { recursive: true });
  writeFileSync(INBOX_PATH, '');

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, acknowledge) {
      const { subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      appendFileSync(INBOX_PATH, `${JSON.stringify({ recipients, subject, text })}\n`);
      acknowledge();
    },
  });
  await new Promise<void>((resolve) => server.listen(SMTP_PORT, '127.0.0.1', resolve));
  return () => server.close();
}

/** Returns the e-mails sent to `address`, oldest first. */
function listEmails(address: string): ReceivedEmail[] {
  // The last element is empty, or a line that is still being written.
  const lines = readFileSync(INBOX_PATH, 'utf8').split('\n').slice(0, -1);
  return lines
    .map((line): ReceivedEmail => JSON.parse(line))
    .filter(({ recipients }) => recipients.includes(address));
}

/** Waits for the e-mail at `emailIndex` of those sent to `address`, and returns its code. */
export async function waitForEmailCode(address: string, emailIndex = 0): Promise<string> {
  await expect.poll(() => listEmails(address).length).toBeGreaterThan(emailIndex);
  const code = listEmails(address)[emailIndex]?.text.match(/^Code: (\S+)/m)?.[1];
  if (!code) {
    throw new Error(`E-mail ${emailIndex} to ${address} has no "Code:" line`);
  }
  return code;
}
