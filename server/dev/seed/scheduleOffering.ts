import { createReport } from '../../src/modules/moderation/createReport.ts';
import { moderateCase } from '../../src/modules/moderation/moderateCase.ts';
import { offeringInputSchema } from '../../src/modules/offerings/schemas.ts';
import { createOffering } from '../../src/modules/offerings/writeOffering.ts';
import type { SeedOffering } from './data/offerings.ts';
import type { Timeline } from './Timeline.ts';

export function scheduleOffering(timeline: Timeline, offering: SeedOffering): void {
  const { owner, daysAgo, reporter, ...input } = offering;
  let targetId = '';

  timeline.schedule(daysAgo, async (context) => {
    const ownerId = timeline.getUser(owner).id;
    targetId = await createOffering(context, ownerId, offeringInputSchema.parse(input));
  });

  if (reporter) {
    timeline.schedule(daysAgo - 1, async (context) => {
      const reportId = await createReport(context, timeline.getUser(reporter).id, {
        targetType: 'offering',
        targetId,
        reason: 'authorship_for_sale',
      });
      await moderateCase(context, timeline.getUser('robin').id, reportId, {
        action: 'hide',
        reason: 'Selling manuscripts is against the terms.',
      });
    });
  }
}
