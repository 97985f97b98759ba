import { and, desc, eq, lt, max, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../../context.ts';
import { getFirstRow } from '../../../db/database.ts';
import { buildPage, decodeCursor, type Page, type PageRequest } from '../../../db/pagination.ts';
import { amendments, collaborations } from '../../../db/schema/index.ts';
import {
  HIDDEN_TEXT_NOTICE,
  isAgreedProposalHidden,
  isAgreedTaskHidden,
  isAmendmentVisible,
} from '../../../db/visibility.ts';
import { createNotFoundError } from '../../../errors.ts';
import { listAllowedActions } from '../../../policy.ts';
import { getCollaborationRecord } from '../collaborationRecords.ts';
import { isCollaborationMember } from '../members.ts';
import { amendmentPolicy, type AmendmentRecord } from './amendmentPolicy.ts';
import type { Amendment } from './schemas.ts';

/** An amended text is usually an edit of the agreed one, so it is hidden with it. */
function maskText(text: string, isHidden: boolean): string {
  return isHidden ? HIDDEN_TEXT_NOTICE : text;
}

export function buildAmendment(amendment: AmendmentRecord, viewerId: string): Amendment {
  const { terms, deliverables, isTaskHidden, isProposalHidden } = amendment;
  const isByViewer = amendment.proposerId === viewerId;
  return {
    id: amendment.id,
    collaborationId: amendment.collaborationId,
    status: amendment.status,
    isByViewer,
    terms: terms && maskText(terms, isProposalHidden),
    deliverables: deliverables && maskText(deliverables, isTaskHidden),
    dueDate: amendment.dueDate,
    contributionRoles: amendment.contributionRoles,
    previous: {
      terms: maskText(amendment.previousTerms, isProposalHidden),
      deliverables: maskText(amendment.previousDeliverables, isTaskHidden),
      dueDate: amendment.previousDueDate,
      contributionRoles: amendment.previousContributionRoles,
    },
    note: isByViewer || !amendment.hiddenAt ? amendment.note : null,
    createdAt: amendment.createdAt.toISOString(),
    resolvedAt: amendment.resolvedAt?.toISOString() ?? null,
    hiddenReason: isByViewer ? amendment.hiddenReason : null,
    allowedActions: listAllowedActions(amendmentPolicy, { amendment, viewerId }),
  };
}

/** Selects among the amendments that the viewer may read, newest first. */
export async function findAmendmentRows(
  context: Context,
  viewerId: string,
  condition?: SQL,
  limit?: number,
): Promise<AmendmentRecord[]> {
  const query = context.db
    .select({
      amendment: amendments,
      isTaskHidden: isAgreedTaskHidden(),
      isProposalHidden: isAgreedProposalHidden(),
    })
    .from(amendments)
    .innerJoin(collaborations, eq(collaborations.id, amendments.collaborationId))
    .where(and(isCollaborationMember(viewerId), isAmendmentVisible(viewerId), condition))
    .orderBy(desc(amendments.sequence));
  const rows = await (limit === undefined ? query : query.limit(limit));
  return rows.map(({ amendment, ...flags }) => ({ ...amendment, ...flags }));
}

export async function getAmendmentRow(
  context: Context,
  viewerId: string,
  amendmentId: string,
): Promise<AmendmentRecord> {
  const [amendment] = await findAmendmentRows(context, viewerId, eq(amendments.id, amendmentId));
  if (!amendment) {
    throw createNotFoundError('amendment', amendmentId);
  }
  return amendment;
}

export async function getAmendment(
  context: Context,
  viewerId: string,
  amendmentId: string,
): Promise<Amendment> {
  return buildAmendment(await getAmendmentRow(context, viewerId, amendmentId), viewerId);
}

export async function listAmendments(
  context: Context,
  viewerId: string,
  collaborationId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<Amendment>> {
  await getCollaborationRecord(context, viewerId, collaborationId);
  const condition = and(
    eq(amendments.collaborationId, collaborationId),
    cursor === undefined ? undefined : lt(amendments.sequence, decodeCursor(cursor, z.int32())),
  );
  return buildPage(
    await findAmendmentRows(context, viewerId, condition, limit + 1),
    limit,
    (amendment) => amendment.sequence,
    (amendment) => buildAmendment(amendment, viewerId),
  );
}

/** Returns when an amendment was last accepted. The caller has checked that the viewer is a member. */
export async function findAmendedAt(
  context: Context,
  collaborationId: string,
): Promise<Date | null> {
  const rows = await context.db
    .select({ amendedAt: max(amendments.resolvedAt) })
    .from(amendments)
    .where(and(eq(amendments.collaborationId, collaborationId), eq(amendments.status, 'accepted')));
  return getFirstRow(rows).amendedAt;
}
