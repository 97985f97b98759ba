import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { FieldValues } from 'react-hook-form';

import { readChunkedItem, writeChunkedItem } from './chunkedStorage';
import type { Draft, DraftsState } from './drafts';

// Version 0.1.0 kept drafts in six stores. Their formats, and the names below, never change.

const RELEASED_KEY_PATTERN =
  /^user:(messageDrafts|taskDraft|proposalDrafts|reviewDrafts|profileSetupDraft|interruptedForms)\b/;

const PROFILE_SETUP_STEPS = ['name', 'fields', 'expertise', 'career', 'work'];

interface ReleasedDraft {
  values: FieldValues;
  idempotencyKey: string;
}

interface ReleasedStates {
  messageDrafts: { drafts: Record<string, string>; hasSeenPatientDataNotice: boolean };
  taskDraft: { draft: (ReleasedDraft & { step: string }) | null };
  proposalDrafts: { drafts: Record<string, ReleasedDraft & { taskTitle: string }> };
  reviewDrafts: { drafts: Record<string, ReleasedDraft & { expiresAt: string | null }> };
  profileSetupDraft: { values: FieldValues | null; stepIndex: number };
  interruptedForms: { forms: Record<string, FieldValues> };
  drafts: DraftsState;
}

async function readState<Name extends keyof ReleasedStates>(
  name: Name,
): Promise<ReleasedStates[Name] | undefined> {
  const json = await readChunkedItem(`user:${name}`);
  return json === null ? undefined : JSON.parse(json).state;
}

function writeState(name: string, state: object): Promise<void> {
  return writeChunkedItem(`user:${name}`, JSON.stringify({ state, version: 0 }));
}

function buildUnsentDraft(values: FieldValues): Draft {
  return { values, revision: randomUUID(), idempotencyKey: randomUUID() };
}

/** The draft may have been sent, with `<idempotencyKey>:0:<url>` as its header, and edited since. */
function buildCreateDraft(draft: ReleasedDraft, url: string): Draft {
  return {
    ...draft,
    revision: randomUUID(),
    idempotencyKey: `${draft.idempotencyKey}:0:${url}`,
    attempt: { status: 'unconfirmed', sentAt: null, revision: null },
  };
}

async function readReleasedDrafts(): Promise<DraftsState['drafts']> {
  const drafts: DraftsState['drafts'] = {};

  const task = (await readState('taskDraft'))?.draft;
  if (task) drafts.newTask = buildCreateDraft(task, '/tasks');

  const proposals = (await readState('proposalDrafts'))?.drafts ?? {};
  for (const [taskId, { taskTitle, ...draft }] of Object.entries(proposals)) {
    const proposal = buildCreateDraft(draft, `/tasks/${taskId}/proposals`);
    drafts[`newProposal:${taskId}`] = { ...proposal, title: taskTitle };
  }

  const reviews = (await readState('reviewDrafts'))?.drafts ?? {};
  for (const [id, draft] of Object.entries(reviews)) {
    drafts[`review:${id}`] = buildCreateDraft(draft, `/collaborations/${id}/reviews`);
  }

  const setup = await readState('profileSetupDraft');
  if (setup?.values) {
    const step = PROFILE_SETUP_STEPS[setup.stepIndex];
    drafts.profileSetup = { ...buildUnsentDraft(setup.values), step };
  }

  const forms = (await readState('interruptedForms'))?.forms ?? {};
  for (const [formId, values] of Object.entries(forms)) drafts[formId] = buildUnsentDraft(values);

  const messages = (await readState('messageDrafts'))?.drafts ?? {};
  for (const [id, text] of Object.entries(messages)) {
    drafts[`message:${id}`] = buildUnsentDraft({ text });
  }
  return drafts;
}

/** Moves the stores of version 0.1.0 into the draft store's row. An interrupted run can be repeated. */
export async function migrateReleasedDrafts(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => RELEASED_KEY_PATTERN.test(key));
  if (keys.length === 0) return;

  const drafts = { ...(await readReleasedDrafts()), ...(await readState('drafts'))?.drafts };
  await writeState('drafts', { drafts });
  if ((await readState('messageDrafts'))?.hasSeenPatientDataNotice) {
    await writeState('patientDataNotice', { hasSeenPatientDataNotice: true });
  }
  await AsyncStorage.multiRemove(keys);
}
