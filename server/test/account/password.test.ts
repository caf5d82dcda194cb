import { registerAccount, visitor } from '../support/accountFixtures';
import { createClient, expectSuccess } from '../support/testClient';
import { readMailedCode, setTime } from '../support/testServer';

const NEW_PASSWORD = 'battery staple';

async function requestResetCode(email: string) {
  await expectSuccess(visitor.post('/auth/password-reset', { email }));
  return readMailedCode(email);
}

function confirmReset(email: string, code?: string) {
  return visitor.post('/auth/password-reset/confirm', { email, code, password: NEW_PASSWORD });
}

describe('changing the password', () => {
  it('refuses a wrong current password', async () => {
    const { client } = await registerAccount();

    const response = await client.post('/me/password', {
      currentPassword: 'wrong horse',
      password: NEW_PASSWORD,
    });

    expect(response.body.code).toBe('wrong_password');
  });

  it('ends every session but the current one', async () => {
    const { email, password, client: phone } = await registerAccount();
    const laptop = createClient(
      (await expectSuccess(visitor.post('/auth/login', { email, password }))).token,
    );

    await expectSuccess(
      laptop.post('/me/password', { currentPassword: password, password: NEW_PASSWORD }),
    );

    expect([(await laptop.get('/me')).status, (await phone.get('/me')).status]).toEqual([200, 401]);
  });
});

describe('resetting the password', () => {
  it('sets the new password with the e-mailed code', async () => {
    const { email } = await registerAccount();

    await expectSuccess(confirmReset(email, await requestResetCode(email)));

    expect((await visitor.post('/auth/login', { email, password: NEW_PASSWORD })).status).toBe(200);
  });

  it('answers an unknown address like a known one', async () => {
    const response = await visitor.post('/auth/password-reset', { email: 'nobody@example.com' });

    expect(response.status).toBe(204);
  });

  it('refuses a used code', async () => {
    const { email } = await registerAccount();
    const code = await requestResetCode(email);
    await expectSuccess(confirmReset(email, code));

    expect((await confirmReset(email, code)).body.code).toBe('invalid_code');
  });

  it('refuses a code after 30 minutes', async () => {
    const { email } = await registerAccount();
    const code = await requestResetCode(email);

    setTime('2026-03-16T03:30:00Z');

    expect((await confirmReset(email, code)).body.code).toBe('invalid_code');
  });

  it('refuses the right code after 10 wrong ones', async () => {
    const { email } = await registerAccount();
    const code = await requestResetCode(email);

    for (let index = 0; index < 10; index++) await confirmReset(email, 'WRONG');

    expect((await confirmReset(email, code)).status).toBe(429);
  });
});
