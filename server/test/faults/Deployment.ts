import { randomInt } from 'node:crypto';
import { createDevContext } from '../../dev/startDevServer.ts';
import type { Context } from '../../src/context.ts';
import { migrateDatabase } from '../../src/migrate.ts';
import { createLogger } from '../../src/logger.ts';
import { startProductionProcess, type ProductionProcess } from '../productionProcess.ts';
import { startSmtpServer, type TestSmtpServer } from '../smtpServer.ts';
import { TcpProxy } from '../TcpProxy.ts';
import { createPostgresCluster, type PostgresCluster } from './postgresCluster.ts';

/**
 * PostgreSQL, SMTP and production processes behind a load balancer. SMTP is down at first. Every
 * part ends when this process exits.
 */
export class Deployment {
  readonly processes = new Map<number, ProductionProcess>();
  readonly loadBalancer = new TcpProxy(() => this.chooseProcess());
  isSmtpUp = false;
  cluster: PostgresCluster;
  smtpServer: TestSmtpServer;
  /** For fixtures and for reading what is stored. */
  context: Context;
  /** The address of the load balancer. */
  url: string;
  private smtpUrl: string;

  /** Starts everything but the production processes. */
  async startServices(): Promise<void> {
    this.cluster = await createPostgresCluster();
    await this.cluster.start();
    const { context, pool } = createDevContext({
      databaseUrl: this.cluster.url,
      logger: createLogger('silent'),
    });
    this.context = context;
    await migrateDatabase(pool);
    this.smtpServer = await startSmtpServer();
    const smtpProxy = new TcpProxy(() =>
      this.isSmtpUp ? { port: this.smtpServer.port } : undefined,
    );
    this.smtpUrl = `smtp://127.0.0.1:${await smtpProxy.start()}`;
    this.url = `http://127.0.0.1:${await this.loadBalancer.start()}`;
  }

  async startProcess(index: number): Promise<void> {
    const environment = {
      DATABASE_URL: this.cluster.url,
      SMTP_URL: this.smtpUrl,
      METRICS_PORT: '0',
    };
    this.processes.set(index, await startProductionProcess(environment));
  }

  /** Resolves to the exit code. */
  stopProcess(index: number, signal: NodeJS.Signals): Promise<number | null> {
    const serverProcess = this.getProcess(index);
    this.processes.delete(index);
    return serverProcess.stop(signal);
  }

  getProcess(index: number): ProductionProcess {
    const serverProcess = this.processes.get(index);
    if (!serverProcess) {
      throw new Error(`process ${index} is not running`);
    }
    return serverProcess;
  }

  private chooseProcess(): { port: number } | undefined {
    const ports = [...this.processes.values()].map(({ port }) => port);
    return ports.length > 0 ? { port: ports[randomInt(ports.length)] } : undefined;
  }
}
