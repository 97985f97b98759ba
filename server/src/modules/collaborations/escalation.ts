import { reports, type CollaborationRow, type ReportRow } from '../../db/schema/index.ts';
import { addMilliseconds, DAY_MS } from '../../utils/time.ts';

// An escalation is the collaborator's report of a collaboration whose owner has not confirmed. The
// moderation module creates and decides it; this file holds what the collaboration knows of it.

const ESCALATION_DELAY_MS = 14 * DAY_MS;
const STATEMENT_WINDOW_MS = 7 * DAY_MS;

export const escalationColumns = {
  id: reports.id,
  status: reports.status,
  createdAt: reports.createdAt,
  details: reports.details,
  statement: reports.statement,
  statementAt: reports.statementAt,
};

export type EscalationRow = Pick<ReportRow, keyof typeof escalationColumns>;

/** Returns when the collaborator may escalate, or null if no confirmation of theirs is unanswered. */
export function getEscalationOpensAt(collaboration: CollaborationRow): Date | null {
  const { status, collaboratorConfirmedAt, cancelledAt, cancelledById, ownerId } = collaboration;
  if (!collaboratorConfirmedAt) {
    return null;
  }
  if (status === 'active') {
    return addMilliseconds(collaboratorConfirmedAt, ESCALATION_DELAY_MS);
  }
  return cancelledById === ownerId ? cancelledAt : null;
}

/** Staff decide once the owner has given a statement, or after this time. */
export function getStatementDeadline({ createdAt }: { createdAt: Date }): Date {
  return addMilliseconds(createdAt, STATEMENT_WINDOW_MS);
}
