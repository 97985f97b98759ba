import { openConversation } from '../../src/modules/conversations/openConversation.ts';
import { acceptProposal } from '../../src/modules/proposals/acceptProposal.ts';
import { declineProposal, withdrawProposal } from '../../src/modules/proposals/endProposal.ts';
import { editProposal, sendProposal } from '../../src/modules/proposals/writeProposal.ts';
import type { SeedProposal, SeedTask } from './data/types.ts';
import { scheduleCollaboration } from './scheduleCollaboration.ts';
import { scheduleMessages } from './scheduleMessages.ts';
import type { Timeline } from './Timeline.ts';
import { uploadFiles } from './uploadFiles.ts';

const UNEDITED_VERSION = 1;

function scheduleDecision(
  timeline: Timeline,
  task: SeedTask,
  { proposer, outcome, decidedDaysAgo: daysAgo, shouldRepublishTask }: SeedProposal,
  proposalId: string,
): void {
  if (daysAgo === undefined) {
    return;
  }
  const owner = timeline.getUser(task.owner);
  timeline.schedule(daysAgo, async (context) => {
    if (outcome === 'withdrawn') {
      await withdrawProposal(context, timeline.getUser(proposer).id, proposalId);
    } else if (outcome === 'declined') {
      await declineProposal(context, owner.id, proposalId);
    } else if (outcome === 'accepted') {
      const collaborationId = await acceptProposal(
        context,
        owner.id,
        proposalId,
        UNEDITED_VERSION,
        { shouldRepublishTask },
      );
      if (task.collaboration) {
        scheduleCollaboration(timeline, task.collaboration, { collaborationId, owner, daysAgo });
      }
    }
  });
}

export function scheduleProposal(timeline: Timeline, task: SeedTask, proposal: SeedProposal): void {
  timeline.schedule(proposal.daysAgo, async (context) => {
    const proposerId = timeline.getUser(proposal.proposer).id;
    const files = await uploadFiles(context, proposerId, proposal.attachments);
    const proposalId = await sendProposal(context, proposerId, timeline.getTaskId(task.key), {
      approach: proposal.approach,
      terms: proposal.terms,
      fileIds: files.map((file) => file.id),
      contributionRoles: proposal.contributionRoles,
      estimatedDate: timeline.getDate(proposal.estimatedInDays),
    });
    scheduleMessages(timeline, proposal.messages, (context) =>
      openConversation(context, proposerId, { proposalId }),
    );
    const { edit } = proposal;
    if (edit) {
      timeline.schedule(edit.daysAgo, (context) =>
        editProposal(context, proposerId, proposalId, { terms: edit.terms }),
      );
    }
    scheduleDecision(timeline, task, proposal, proposalId);
  });
}
