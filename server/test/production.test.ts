import { spawnSync } from 'node:child_process';
import { expect, onTestFinished, test } from 'vitest';
import { createApiClient } from './apiClient.ts';
import { createEmptyDatabase, dropDatabase } from './databases.ts';
import { MAIN_PATH, startProductionProcess } from './productionProcess.ts';
import { startSmtpServer } from './smtpServer.ts';

async function createTemporaryDatabase() {
  const databaseUrl = await createEmptyDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

test('the production server signs a user in with a code sent over SMTP', async () => {
  const smtpServer = await startSmtpServer();
  onTestFinished(() => smtpServer.stop());
  const server = await startProductionProcess({
    DATABASE_URL: await createTemporaryDatabase(),
    SMTP_URL: smtpServer.url,
  });
  onTestFinished(() => server.stop());
  const api = createApiClient(server.url);

  await api.post('/auth/code', { email: 'ada@example.org' });
  const [code] = smtpServer.receivedEmails[0].text.match(/\d{6}/);
  const { body } = await api.post('/auth/verify', { email: 'ada@example.org', code });

  expect((await createApiClient(server.url, body.token).get('/me')).body.email).toBe(
    'ada@example.org',
  );
});

test('two production servers start together on an empty database and exit with 0 on SIGTERM', async () => {
  const environment = { DATABASE_URL: await createTemporaryDatabase() };

  const servers = await Promise.all([
    startProductionProcess(environment),
    startProductionProcess(environment),
  ]);

  expect(await Promise.all(servers.map((server) => server.stop()))).toEqual([0, 0]);
});

test('the production server exits with 1 and names each bad variable, without a stack trace', () => {
  const { status, stderr } = spawnSync(process.execPath, [MAIN_PATH], {
    encoding: 'utf8',
    env: { PORT: 'eighty' },
  });

  expect(status).toBe(1);
  expect(stderr).toContain('  AUTH_SECRET: not set\n');
  expect(stderr).toContain('  PORT: expected a whole number\n');
  expect(stderr).not.toContain('config.ts');
});
