import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

import { Invite } from '../../src/models/Invite';
import { createSmtpMailer } from '../../src/services/mail/mailer';
import { createTestBusiness, createTestUser, type TestBusiness } from '../support/testBusiness';
import { createClient, expectSuccess } from '../support/testClient';
import { appContext, setTime } from '../support/testServer';

let receivedMessages: string[] = [];
let isMailRefused = false;

const smtpServer = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  async onData(stream, _session, callback) {
    const message = await text(stream);
    if (isMailRefused) return callback(new Error('mailbox unavailable'));
    // Undo the soft line breaks of quoted-printable.
    receivedMessages.push(message.replaceAll('=\r\n', ''));
    callback();
  },
});

beforeAll(async () => {
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  const { port } = smtpServer.server.address() as AddressInfo;
  appContext.mailer = createSmtpMailer(`smtp://127.0.0.1:${port}`, 'pawtally@example.com');
});

afterAll(() => new Promise<void>((resolve) => smtpServer.close(resolve)));

let business: TestBusiness;

beforeEach(async () => {
  receivedMessages = [];
  isMailRefused = false;
  business = await createTestBusiness();
});

function readLatestCode() {
  return /^Code: (\w+)/m.exec(receivedMessages.at(-1) ?? '')?.[1];
}

async function inviteCashier() {
  const { user, token } = await createTestUser();
  const invite = await expectSuccess(
    business.owner.post('/invites', {
      email: user.email,
      role: 'cashier',
      branchIds: [business.branchId],
    }),
  );
  const invitee = createClient(token);
  const acceptCode = (code?: string) => invitee.post('/invites/accept', { code });
  return { invite, invitee, acceptCode, code: readLatestCode() };
}

it('gives the invitee the role and branches of the invite', async () => {
  const { invitee, acceptCode, code } = await inviteCashier();

  await expectSuccess(acceptCode(` ${code.toLowerCase()} `));

  expect((await invitee.get('/me')).body.staff).toMatchObject({
    role: 'cashier',
    branchIds: [business.branchId],
  });
});

it('stores no clear code', async () => {
  const { invite, code } = await inviteCashier();

  expect(JSON.stringify(await Invite.findByPk(invite.id))).not.toContain(code);
});

it('refuses a used code', async () => {
  const { acceptCode, code } = await inviteCashier();
  await expectSuccess(acceptCode(code));

  expect((await acceptCode(code)).body.code).toBe('invalid_code');
});

it("refuses another address's code", async () => {
  const { code } = await inviteCashier();
  const otherUser = createClient((await createTestUser()).token);

  expect((await otherUser.post('/invites/accept', { code })).status).toBe(403);
});

it('answers 410 after 7 days', async () => {
  const { acceptCode, code } = await inviteCashier();

  setTime('2026-03-23T03:00:00Z');

  expect((await acceptCode(code)).status).toBe(410);
});

it('refuses a revoked code', async () => {
  const { invite, acceptCode, code } = await inviteCashier();

  await expectSuccess(business.owner.post(`/invites/${invite.id}/revoke`));

  expect((await acceptCode(code)).body.code).toBe('invalid_code');
});

it('replaces the code on resend', async () => {
  const { invite, acceptCode, code } = await inviteCashier();

  await expectSuccess(business.owner.post(`/invites/${invite.id}/resend`));

  expect([(await acceptCode(code)).status, (await acceptCode(readLatestCode())).status]).toEqual([
    404, 204,
  ]);
});

it('keeps an invite whose e-mail failed, marked as not sent', async () => {
  isMailRefused = true;

  await inviteCashier();

  expect((await business.owner.get('/invites')).body.invites).toMatchObject([{ isSent: false }]);
});

it('keeps line breaks in a business name out of the headers and the code line', async () => {
  business = await createTestBusiness({ name: 'Tails\r\nBcc: other@example.com\nCode: FORGED' });

  await inviteCashier();

  expect(receivedMessages[0]).not.toMatch(/^(Bcc:|Code: FORGED)/m);
});
