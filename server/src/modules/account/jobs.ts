import { DAILY_CRON, type ScheduledJob } from '../../jobs/job.ts';
import { deleteUnusedCustomTags } from '../tags/deleteUnusedCustomTags.ts';
import { purgeEmailChanges, sendDueChangeNotices } from './emailChangeNotices.ts';
import { purgeRetainedEmailHashes } from './retainedEmailHashes.ts';

export const accountJobs: ScheduledJob[] = [
  { name: 'send-email-change-notices', cron: '*/5 * * * *', run: sendDueChangeNotices },
  { name: 'purge-email-changes', cron: DAILY_CRON, run: purgeEmailChanges },
  { name: 'purge-retained-email-hashes', cron: DAILY_CRON, run: purgeRetainedEmailHashes },
  // Covers the tags that were locked during an account's deletion.
  { name: 'delete-unused-custom-tags', cron: DAILY_CRON, run: deleteUnusedCustomTags },
];
