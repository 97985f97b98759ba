import dayjs from 'dayjs';
import { t } from 'i18next';

import type { Schemas } from '@/api';
import type { Task } from '@/api/tasks';
import { listUniqueFiles, toDraftFile, type DraftFile } from '@/components/files/draftFiles';
import { addDays, getToday } from '@/utils/dates';

type TaskRequest = Required<Schemas['CreateTaskRequest']>;

export type Invitee = Schemas['UserSummary'];

/** A date that has not been chosen is an empty string. */
export interface TaskFormValues extends Omit<TaskRequest, 'type' | 'inviteeIds' | 'files'> {
  type: TaskRequest['type'] | null;
  /** Those whom publishing invites. */
  invitees: Invitee[];
  files: DraftFile[];
  /** Text that is typed into a picker and not yet chosen. */
  pendingText: Record<'fields' | 'techniques' | 'instruments' | 'country', string>;
}

export type Timeline = Pick<TaskFormValues, 'startDate' | 'dueDate'>;

export const EMPTY_TASK_VALUES: TaskFormValues = {
  title: '',
  type: null,
  objective: '',
  fields: [],
  techniques: [],
  instruments: [],
  deliverables: '',
  openTo: [],
  startDate: '',
  dueDate: '',
  workMode: null,
  country: null,
  visibility: 'members',
  privateDetails: '',
  files: [],
  invitees: [],
  sourceTaskId: null,
  pendingText: { fields: '', techniques: '', instruments: '', country: '' },
};

export function getTaskValues(task: Task): TaskFormValues {
  return {
    title: task.title,
    type: task.type,
    objective: task.objective,
    fields: task.fields,
    techniques: task.techniques,
    instruments: task.instruments,
    deliverables: task.deliverables,
    openTo: task.openTo,
    startDate: task.startDate,
    dueDate: task.dueDate,
    workMode: task.workMode,
    country: task.country,
    visibility: task.visibility,
    privateDetails: task.privateDetails ?? '',
    files: task.files.map(toDraftFile),
    invitees: [],
    sourceTaskId: null,
    pendingText: EMPTY_TASK_VALUES.pendingText,
  };
}

/** A past start becomes today. A past due date moves so that the task takes as long as before. */
function moveTimelineForward({ startDate, dueDate }: Timeline): Timeline {
  const today = getToday();
  return {
    startDate: startDate < today ? today : startDate,
    dueDate: dueDate < today ? addDays(today, dayjs(dueDate).diff(startDate, 'day')) : dueDate,
  };
}

export function getCopyValues(task: Task, invitees: Invitee[]): TaskFormValues {
  return { ...getTaskValues(task), ...moveTimelineForward(task), invitees, sourceTaskId: task.id };
}

export function buildTaskRequest({
  type,
  invitees,
  files,
  pendingText: _pendingText,
  ...values
}: TaskFormValues): Schemas['CreateTaskRequest'] {
  if (type === null) throw new Error('values.type is null, expected a validated form');
  return {
    ...values,
    type,
    inviteeIds: invitees.map((invitee) => invitee.id),
    files: listUniqueFiles(files).map(({ id, isPrivate }) => ({ id, isPrivate })),
  };
}

/** Returns a message for each invalid date. A date that equals the one in `saved` may be past. */
export function findTimelineErrors(
  { startDate, dueDate }: Timeline,
  saved?: Timeline,
): Partial<Timeline> {
  const today = getToday();
  const errors: Partial<Timeline> = {};
  if (startDate !== saved?.startDate && startDate < today) {
    errors.startDate = t('tasks:errors.startInPast');
  }
  if (dueDate < startDate) errors.dueDate = t('tasks:errors.dueBeforeStart');
  else if (dueDate !== saved?.dueDate && dueDate < today) {
    errors.dueDate = t('tasks:errors.dueInPast');
  }
  return errors;
}
