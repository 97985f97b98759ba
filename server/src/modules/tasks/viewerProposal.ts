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
  isDelivered: z
    .boolean()
    .openapi({ description: 'True if staff closed the collaboration as delivered.' }),
});

export type ViewerProposal = z.infer<typeof viewerProposalSchema>;

/**
 * Selects the viewer's latest proposal on the current `tasks` row. One that prevents a new proposal
 * takes precedence.
 */
export function selectViewerProposal(viewerId: UserIdExpression): SQL<ViewerProposal | null> {
  const latestProposal = sql`
    select json_build_object('id', ${proposals.id}, 'status', ${proposals.status}, 'declineCause', ${proposals.declineCause},
      'collaborationStatus', ${collaborations.status}, 'isDelivered', ${collaborations.deliveredAt} is not null)
    from ${proposals} left join ${collaborations} on ${collaborations.proposalId} = ${proposals.id}
    where ${proposals.taskId} = ${tasks.id} and ${proposals.proposerId} = ${viewerId}
    order by (${proposals.status} = 'pending' or ${proposals.declineCause} = 'owner') is true desc, ${proposals.createdAt} desc
    limit 1`;
  return sql<ViewerProposal | null>`(${latestProposal})`;
}
