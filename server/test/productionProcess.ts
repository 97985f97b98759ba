import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

export const MAIN_PATH = fileURLToPath(new URL('../src/main.ts', import.meta.url));

export interface ProductionProcess {
  url: string;
  port: number;
  /** Set if the environment has METRICS_PORT. */
  metricsPort: number | undefined;
  pid: number | undefined;
  /** Resolves to the exit code, or to null if the signal killed the process. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs the production entry in a process of its own and resolves once it listens. */
export async function startProductionProcess(
  environment: { DATABASE_URL: string } & Record<string, string>,
  mainPath = MAIN_PATH,
): Promise<ProductionProcess> {
  const child = spawn(process.execPath, [mainPath], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      SMTP_URL: 'smtp://127.0.0.1:1',
      MAIL_FROM: 'Etal <hello@example.org>',
      AUTH_SECRET: 'a-secret-that-only-the-test-suite-uses',
      PUBLIC_URL: 'https://etal.example.org',
      TRUSTED_PROXY_COUNT: '0',
      HOST: '127.0.0.1',
      PORT: '0',
      ...environment,
    },
  });
  const killChild = (): void => void child.kill('SIGKILL');
  process.once('exit', killChild);
  const exit = once(child, 'exit').finally(() => process.off('exit', killChild));

  for await (const line of createInterface(child.stdout)) {
    const entry = JSON.parse(line) as { msg: string; port: number; metricsPort?: number };
    if (entry.msg === 'server listening') {
      // The process would block on a full pipe if its later log lines were not read.
      setImmediate(() => child.stdout.resume());
      return {
        url: `http://127.0.0.1:${entry.port}`,
        port: entry.port,
        metricsPort: entry.metricsPort,
        pid: child.pid,
        async stop(signal = 'SIGTERM') {
          child.kill(signal);
          await exit;
          return child.exitCode;
        },
      };
    }
  }
  throw new Error('the server process exited before it listened');
}
