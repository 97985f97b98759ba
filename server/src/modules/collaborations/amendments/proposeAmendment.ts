import { isDeepStrictEqual } from 'node:util';
import type { Context } from '../../../context.ts';
import { getFirstRow } from '../../../db/database.ts';
import { consumeRateLimit } from '../../../db/rateLimits.ts';
import { amendments } from '../../../db/schema/index.ts';
import { runTransaction } from '../../../db/transaction.ts';
import { ApiError, createFieldError } from '../../../errors.ts';
import { assertAllowed } from '../../../policy.ts';
import { getEarliestCurrentDate } from '../../../utils/time.ts';
import { notifyUsers } from '../../notifications/notifyUsers.ts';
import { collaborationPolicy } from '../collaborationPolicy.ts';
import { normalizeContributionRoles } from '../contributionRoles.ts';
import { lockCollaborationAsMember } from '../lockCollaboration.ts';
import { publishCollaborationChange } from '../members.ts';
import type { Agreement, Amendment, NewAmendment } from './schemas.ts';

function pickChangedValue<Value>(proposed: Value | undefined, current: Value): Value | null {
  return proposed === undefined || isDeepStrictEqual(proposed, current) ? null : proposed;
}

function pickChanges(input: NewAmendment, current: Agreement): Pick<Amendment, keyof Agreement> {
  const roles = input.contributionRoles && normalizeContributionRoles(input.contributionRoles);
  return {
    terms: pickChangedValue(input.terms, current.terms),
    deliverables: pickChangedValue(input.deliverables, current.deliverables),
    dueDate: pickChangedValue(input.dueDate, current.dueDate),
    contributionRoles: pickChangedValue(roles, current.contributionRoles),
  };
}

/** Returns the id of the new amendment. */
export function proposeAmendment(
  context: Context,
  viewerId: string,
  collaborationId: string,
  input: NewAmendment,
): Promise<string> {
  return runTransaction(context, async (context) => {
    const state = await lockCollaborationAsMember(context, viewerId, collaborationId);
    assertAllowed(collaborationPolicy, state, 'amend');
    const { collaboration, partner, now } = state;
    const changes = pickChanges(input, collaboration);
    if (Object.values(changes).every((value) => value === null)) {
      throw new ApiError('invalid_input', 'Change at least one part of the agreement', {
        detail: `the amendment equals the agreement of collaboration ${collaborationId}`,
      });
    }
    if (changes.dueDate !== null && changes.dueDate < getEarliestCurrentDate(now)) {
      throw createFieldError('dueDate', 'The due date can’t be in the past');
    }
    await consumeRateLimit(context, 'amendments', viewerId);

    const rows = await context.db
      .insert(amendments)
      .values({
        collaborationId,
        proposerId: viewerId,
        ...changes,
        previousTerms: collaboration.terms,
        previousDeliverables: collaboration.deliverables,
        previousDueDate: collaboration.dueDate,
        previousContributionRoles: collaboration.contributionRoles,
        note: input.note || null,
        createdAt: now,
      })
      .returning({ id: amendments.id });
    await notifyUsers(context, [partner.id], {
      type: 'amendment_proposed',
      refId: collaborationId,
      taskId: collaboration.taskId,
      actorId: viewerId,
    });
    await publishCollaborationChange(context, collaboration);
    return getFirstRow(rows).id;
  });
}
