import { expect, test } from 'vitest';
import { createUser } from '../../../../test/factories.ts';
import { setUpTestServer } from '../../../../test/testServer.ts';

const server = setUpTestServer();

const EMAIL = 'ada@example.org';

function submitForm(values: Record<string, string>) {
  return server.anonymous.post(
    '/web/delete-account',
    Buffer.from(new URLSearchParams(values).toString()),
    { 'content-type': 'application/x-www-form-urlencoded' },
  );
}

test('POST /web/delete-account deletes the account when the code is right', async () => {
  const user = await createUser(server.context, { email: EMAIL });
  await submitForm({ email: ' Ada@Example.org' });

  const response = await submitForm({ email: EMAIL, code: server.mailer.getLatestCode(EMAIL) });

  expect(response.body).toContain('Your account is deleted');
  expect((await server.as(user).get('/me')).status).toBe(401);
});

test('POST /web/delete-account shows the form again when the code is a sign-in code', async () => {
  const user = await createUser(server.context, { email: EMAIL });
  await server.anonymous.post('/auth/code', { email: EMAIL });

  const response = await submitForm({ email: EMAIL, code: server.mailer.getLatestCode(EMAIL) });

  expect(response.status).toBe(422);
  expect(response.body).toContain('That code is wrong or has expired');
  expect((await server.as(user).get('/me')).status).toBe(200);
});

test('POST /web/delete-account shows the same page for a known and an unknown address', async () => {
  const unknownPage = (await submitForm({ email: EMAIL })).body;
  await createUser(server.context, { email: EMAIL });

  expect((await submitForm({ email: EMAIL })).body).toBe(unknownPage);
});

test('POST /web/delete-account says that there is no account once the code is right', async () => {
  await submitForm({ email: EMAIL });

  const response = await submitForm({ email: EMAIL, code: server.mailer.getLatestCode(EMAIL) });

  expect(response.body).toContain('This address has no account');
});

test('POST /web/delete-account returns 422 and escapes the input when the address is invalid', async () => {
  const response = await submitForm({ email: '"><b>ada' });

  expect(response.status).toBe(422);
  expect(response.body).toContain('value="&quot;&gt;&lt;b&gt;ada"');
});

test('POST /web/delete-account returns 503 as a page when SMTP is down', async () => {
  server.mailer.isFailing = true;

  const response = await submitForm({ email: EMAIL });

  expect(response.status).toBe(503);
  expect(response.body).toContain('We couldn’t send the email');
});

test('POST /web/delete-account ends on a page that shows the same message when it is reloaded', async () => {
  await createUser(server.context, { email: EMAIL });
  await submitForm({ email: EMAIL });
  const response = await fetch(`${server.url}/web/delete-account`, {
    method: 'POST',
    body: new URLSearchParams({ email: EMAIL, code: server.mailer.getLatestCode(EMAIL) }),
  });

  const reloadedResponse = await fetch(response.url);

  expect(await reloadedResponse.text()).toContain('Your account is deleted');
});
