import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { createSmtpMailer } from './mailer.ts';

const EMAIL = { to: 'ada@example.org', subject: 'Hello', text: 'Hello', html: '<p>Hello</p>' };

/** The server accepts a password with or without TLS, and records which it was. */
async function startServer(disabledCommands) {
  const logins = [];
  const server = new SMTPServer({
    disabledCommands,
    allowInsecureAuth: true,
    authOptional: true,
    disableReverseLookup: true,
    onAuth({ username, password }, { secure }, callback) {
      logins.push({ password, secure });
      callback(null, { user: username });
    },
    onData: (stream, _session, callback) => stream.on('end', callback).resume(),
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));
  return { host: `127.0.0.1:${listener.address().port}`, logins };
}

function sendEmail(url) {
  return createSmtpMailer({ SMTP_URL: url, MAIL_FROM: 'etal@example.org' }).send(EMAIL);
}

test.each(['', '?ignoreTLS=true', '?requireTLS=false'])(
  'createSmtpMailer sends no password when the server offers no STARTTLS and the query is "%s"',
  async (query) => {
    const { host, logins } = await startServer(['STARTTLS']);

    await expect(sendEmail(`smtp://etal:secret@${host}${query}`)).rejects.toThrow(/STARTTLS/);
    expect(logins).toEqual([]);
  },
);

test('createSmtpMailer sends the password over TLS when the server offers STARTTLS', async () => {
  const { host, logins } = await startServer([]);

  // The test server's certificate is self-signed.
  await sendEmail(`smtp://etal:secret@${host}?tls.rejectUnauthorized=false`);

  expect(logins).toEqual([{ password: 'secret', secure: true }]);
});

test('createSmtpMailer sends without TLS when SMTP_URL has no password', async () => {
  const { host } = await startServer(['STARTTLS']);

  await expect(sendEmail(`smtp://${host}`)).resolves.toBeUndefined();
});
