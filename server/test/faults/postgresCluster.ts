import { execFileSync, spawn, spawnSync, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, globSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { Client } from 'pg';
import { waitUntil } from './waitUntil.ts';

/** An immediate shutdown writes nothing more, so the next start is a crash recovery. */
const SHUTDOWN_SIGNALS = { fast: 'SIGINT', immediate: 'SIGQUIT' } as const;

export type ShutdownMode = keyof typeof SHUTDOWN_SIGNALS;

export interface PostgresCluster {
  url: string;
  start(): Promise<void>;
  stop(mode: ShutdownMode): Promise<void>;
}

function findBinDirectory(): string {
  const candidates = [
    ...(process.env.PATH?.split(delimiter) ?? []),
    spawnSync('pg_config', ['--bindir'], { encoding: 'utf8' }).stdout?.trim(),
    ...globSync('/usr/lib/postgresql/*/bin').sort().reverse(),
  ];
  const directory = candidates.find(
    (path) =>
      path && ['initdb', 'pg_ctl', 'postgres'].every((name) => existsSync(join(path, name))),
  );
  if (!directory) {
    throw new Error(
      'initdb, pg_ctl and postgres are not on PATH, in pg_config --bindir or in /usr/lib/postgresql',
    );
  }
  return directory;
}

/** PostgreSQL refuses to run as root, so root runs it as the user "postgres". */
function getUnprivilegedUser(): { uid: number; gid: number } | undefined {
  const getId = (option: string): number => Number(execFileSync('id', [option, 'postgres']));
  return process.getuid?.() === 0 ? { uid: getId('-u'), gid: getId('-g') } : undefined;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await server[Symbol.asyncDispose]();
  return port;
}

function canConnect(url: string): Promise<boolean> {
  const client = new Client(url);
  return client.connect().then(
    () => client.end().then(() => true),
    () => false,
  );
}

/** Creates a stopped cluster with default durability. It is deleted when this process exits. */
export async function createPostgresCluster(): Promise<PostgresCluster> {
  const binDirectory = findBinDirectory();
  const user = getUnprivilegedUser();
  const port = await findFreePort();
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  const dataDirectory = mkdtempSync(join(tmpdir(), 'etal-faults-'));
  const spawnOptions = { ...user, cwd: dataDirectory, env: { PGDATA: dataDirectory } };
  let postmaster: ChildProcess;

  process.once('exit', () => {
    postmaster?.kill(SHUTDOWN_SIGNALS.immediate);
    // An "exit" handler cannot await, so pg_ctl waits for the shutdown.
    spawnSync(join(binDirectory, 'pg_ctl'), ['stop', '--mode=immediate'], spawnOptions);
    rmSync(dataDirectory, { recursive: true });
  });
  if (user) {
    chownSync(dataDirectory, user.uid, user.gid);
  }
  execFileSync(
    join(binDirectory, 'initdb'),
    ['--username=postgres', '--auth=trust', '--encoding=UTF8', '--locale=C', '--no-sync'],
    spawnOptions,
  );

  return {
    url,
    async start() {
      postmaster = spawn(
        join(binDirectory, 'postgres'),
        ['-h', '127.0.0.1', '-p', String(port), '-k', ''],
        { ...spawnOptions, stdio: ['ignore', 'ignore', 'pipe'] },
      );
      let log = '';
      postmaster.stderr?.on('data', (chunk) => (log += chunk));
      await waitUntil('PostgreSQL accepts connections', () => {
        if (postmaster.exitCode !== null) {
          throw new Error(`postgres exited with code ${postmaster.exitCode}:\n${log}`);
        }
        return canConnect(url);
      });
    },
    async stop(mode) {
      postmaster.kill(SHUTDOWN_SIGNALS[mode]);
      await once(postmaster, 'exit');
    },
  };
}
