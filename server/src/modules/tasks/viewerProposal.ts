import { z } from '@hono/zod-openapi';
import { sql, type SQL } from 'drizzle-orm';
import {
  collaborations,
  collaborationStatus,
  declineCause,
  proposals,
  proposalStatus,
  tasks,
} from '../../db/schema/index.ts';
import type { UserIdExpression } from '../../db/visibility.ts';
import { idSchema } from '../../http/schemas.ts';

export const viewerProposalSchema = z.object({
  id: idSchema,
  status: z.enum(proposalStatus.enumValues),
  declineCause: z.enum(declineCause.enumValues).nullable(),
  collaborationStatus: z.enum(collaborationStatus.enumValues).nullable(),
});

export type ViewerProposal = z.infer<typeof viewerProposalSchema>;

/**
 * Selects the viewer's latest proposal on the current `tasks` row. One that prevents a new proposal
 * takes precedence.
 */
export function selectViewerProposal(viewerId: UserIdExpression): SQL<ViewerProposal | null> {
  const latestProposal = sql`
    select json_build_object('id', ${proposals.id}, 'status', ${proposals.status}, 'declineCause', ${proposals.declineCause},
      'collaborationStatus', (select ${collaborations.status} from ${collaborations} where ${collaborations.proposalId} = ${proposals.id}))
    from ${proposals}
    where ${proposals.taskId} = ${tasks.id} and ${proposals.proposerId} = ${viewerId}
    order by (${proposals.status} = 'pending' or ${proposals.declineCause} = 'owner') is true desc, ${proposals.createdAt} desc
    limit 1`;
  return sql<ViewerProposal | null>`(${latestProposal})`;
}
