import { Command } from 'commander';
import { databaseUrlSchema } from './config.ts';
import type { Context } from './context.ts';
import { createPool, JOB_TIMEOUTS } from './db/database.ts';
import { migrateDatabase } from './migrate.ts';
import { runDailyJobs } from './jobs/scheduledJobs.ts';
import { createLogger } from './logger.ts';
import { setModeratorRole } from './modules/moderation/moderatorRole.ts';
import { createProductionContexts } from './productionContext.ts';
import { describeError } from './utils/describeError.ts';

async function runWithContext(command: (context: Context) => Promise<void>): Promise<void> {
  const { jobContext, closeConnections } = createProductionContexts();
  await command(jobContext).finally(closeConnections);
}

async function runMigrations(): Promise<void> {
  const databaseUrl = databaseUrlSchema.safeParse(process.env.DATABASE_URL);
  if (!databaseUrl.success) {
    throw new Error('DATABASE_URL is missing or invalid, expected a postgres:// URL');
  }
  const pool = createPool(
    { DATABASE_URL: databaseUrl.data, DATABASE_POOL_SIZE: 1 },
    createLogger('warn'),
    JOB_TIMEOUTS,
  );
  await migrateDatabase(pool).finally(() => pool.end());
}

const program = new Command('npm run cli --');

program
  .command('migrate')
  .description('apply pending migrations and load the tag vocabulary')
  .action(runMigrations);

program
  .command('run-daily-jobs')
  .description('run every daily job now')
  .action(() => runWithContext(runDailyJobs));

program
  .command('grant-moderator')
  .description('give the moderator role to an existing account')
  .argument('<email>')
  .action((email: string) => runWithContext((context) => setModeratorRole(context, email, true)));

program
  .command('revoke-moderator')
  .description('take the moderator role from an account')
  .argument('<email>')
  .action((email: string) => runWithContext((context) => setModeratorRole(context, email, false)));

await program.parseAsync().catch((error: unknown) => program.error(describeError(error)));
