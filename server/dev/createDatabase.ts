// Runs before the watcher, which would outlive a failure and let Expo's output bury the message.
import { createDevDatabaseIfMissing, describeConnectionError } from './devDatabase.ts';

await createDevDatabaseIfMissing().catch((error: Error) => {
  console.error(describeConnectionError(error));
  process.exit(1);
});
