import { createTemplateDatabase, dropDatabase } from '../../server/test/databases';

/** Migrates the template database that each test clones. */
export default async function setUpDatabase(): Promise<() => Promise<void>> {
  const templateUrl = await createTemplateDatabase();
  process.env.E2E_TEMPLATE_DATABASE_URL = templateUrl;
  return () => dropDatabase(templateUrl);
}
