import { ne } from 'drizzle-orm';
import { expect } from 'vitest';
import { collaborations } from '../../src/db/schema/index.ts';
import type { Model } from './model.ts';

const AGREED_PROPERTIES = ['terms', 'deliverables', 'dueDate', 'contributionRoles'] as const;

type AgreedValues = Partial<Record<(typeof AGREED_PROPERTIES)[number], unknown>>;

function listKeys(userId: string, taskId: string, values: AgreedValues): string[] {
  return AGREED_PROPERTIES.map((name) => JSON.stringify([userId, taskId, name, values[name]]));
}

export function recordSeenValues(
  model: Model,
  userId: string,
  taskId: string,
  values: AgreedValues,
): void {
  for (const key of listKeys(userId, taskId, values)) {
    model.seenValueKeys.add(key);
  }
}

export async function assertAgreedValuesWereSeen(model: Model): Promise<void> {
  // An agreement is emptied when both members have deleted their accounts.
  const rows = await model.server.context.db
    .select()
    .from(collaborations)
    .where(ne(collaborations.title, ''));
  const unseenKeys = rows
    .flatMap((row) =>
      [row.ownerId, row.collaboratorId].flatMap((id) => listKeys(id, row.taskId, row)),
    )
    .filter((key) => !model.seenValueKeys.has(key));
  expect(unseenKeys, 'a member never saw an agreed value').toEqual([]);
}
