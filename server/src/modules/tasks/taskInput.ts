import type { Context } from '../../context.ts';
import { taskOffer, type TaskRow } from '../../db/schema/index.ts';
import { createFieldError } from '../../errors.ts';
import { getEarliestCurrentDate } from '../../utils/time.ts';
import { resolveTags } from '../tags/resolveTags.ts';
import { respellOwnTags } from '../tags/respellOwnTags.ts';
import type { UpdateTaskRequest } from './schemas.ts';

export type Timeline = Pick<TaskRow, 'startDate' | 'dueDate'>;

/** A date that equals the one in `previous` may lie in the past. */
export function assertValidTimeline(now: Date, timeline: Timeline, previous?: Timeline): void {
  const today = getEarliestCurrentDate(now);
  if (timeline.startDate !== previous?.startDate && timeline.startDate < today) {
    throw createFieldError('startDate', 'The start date can’t be in the past');
  }
  if (timeline.dueDate < timeline.startDate) {
    throw createFieldError('dueDate', 'The due date can’t be before the start date');
  }
  if (timeline.dueDate !== previous?.dueDate && timeline.dueDate < today) {
    throw createFieldError('dueDate', 'The due date can’t be in the past');
  }
}

type ListColumns = Partial<Pick<TaskRow, 'fieldIds' | 'techniqueIds' | 'instrumentIds' | 'openTo'>>;

type ListProperty = 'fields' | 'techniques' | 'instruments' | 'openTo';

/** Converts a request to column values. A property that the request omits stays undefined. */
export async function resolveTaskColumns<Request extends UpdateTaskRequest>(
  context: Context,
  request: Request,
): Promise<Omit<Request, ListProperty> & ListColumns> {
  const { fields, techniques, instruments, openTo, ...columns } = request;
  return {
    ...columns,
    fieldIds: fields && (await resolveTags(context, 'field', fields, 'fields')),
    techniqueIds: techniques && (await resolveTags(context, 'method', techniques, 'techniques')),
    instrumentIds:
      instruments && (await resolveTags(context, 'instrument', instruments, 'instruments')),
    openTo: openTo && taskOffer.enumValues.filter((offer) => openTo.includes(offer)),
  };
}

export function respellTaskTags(
  context: Context,
  viewerId: string,
  { fields, techniques, instruments }: UpdateTaskRequest,
): Promise<void> {
  return respellOwnTags(context, viewerId, {
    field: fields,
    method: techniques,
    instrument: instruments,
  });
}
