import AsyncStorage from '@react-native-async-storage/async-storage';
import type { StoreApi } from 'zustand';

import { useOutboxStore } from '@/realtime/outbox';
import storedUserData from '@/test/fixtures/storedUserData.json';

import { deleteDraft, getDraft, useDraftStore } from './drafts';
import { useNotificationPromptsStore } from './notificationPrompts';
import { usePatientDataNoticeStore } from './patientDataNotice';
import { useRecentSearchesStore } from './recentSearches';
import { useSearchFiltersStore } from './searchFilters';
import { useSimilarIdeaStore } from './similarIdea';
import { eraseUserStores, loadUserStores } from './userStores';

// storedUserData.json is what phones hold from the first release, so its entries never change.
// When a state's type changes, update its expected state here and append a migration to its store.

function createCase<State>(
  name: string,
  store: StoreApi<State>,
  expectedState: NoInfer<State>,
): { name: string; getState(): unknown; expectedState: unknown } {
  return { name, getState: store.getState, expectedState };
}

const UNSENT_DRAFT = { revision: expect.any(String), idempotencyKey: expect.any(String) };
const UNCONFIRMED_DRAFT = {
  ...UNSENT_DRAFT,
  attempt: { status: 'unconfirmed', sentAt: null, revision: null },
} as const;

const CASES = [
  createCase('outbox', useOutboxStore, {
    entries: [
      {
        clientId: 'm1',
        conversationId: 'c1',
        body: 'See the scan',
        createdAt: '2027-01-10T09:00:00.000Z',
        status: 'failed',
        failureMessage: 'Not sent',
        file: {
          id: 'm1',
          fileName: 'scan.csv',
          mediaType: 'application/octet-stream',
          byteCount: 12,
        },
        attachmentId: 'a1',
      },
    ],
    readSequences: { c1: 4 },
  }),
  createCase('drafts', useDraftStore, {
    drafts: {
      newTask: {
        ...UNCONFIRMED_DRAFT,
        values: {
          title: 'Raman maps',
          type: 'instrument_run',
          objective: 'Identify the blue.',
          techniques: ['Raman spectroscopy'],
          fields: ['Archaeology'],
          instruments: [],
          deliverables: 'Spectra.',
          startDate: '2027-02-01',
          dueDate: '',
          openTo: [],
          workMode: null,
          country: null,
        },
        step: 'timeline',
        idempotencyKey: 'k1:0:/tasks',
      },
      'newProposal:t1': {
        ...UNCONFIRMED_DRAFT,
        title: 'Raman maps',
        values: {
          approach: 'I can map them.',
          terms: 'Co-authorship.',
          estimatedDate: '2027-03-01',
        },
        idempotencyKey: 'k2:0:/tasks/t1/proposals',
      },
      'review:c1': {
        ...UNCONFIRMED_DRAFT,
        values: { rating: 4, comment: 'Careful work.' },
        idempotencyKey: 'k3:0:/collaborations/c1/reviews',
        expiresAt: '2027-01-24T09:00:00.000Z',
      },
      profileSetup: {
        ...UNSENT_DRAFT,
        values: {
          displayName: 'Maya',
          careerStage: 'postdoc',
          affiliation: '',
          bio: '',
          orcid: '',
          showsEmailDomain: true,
          fields: ['Archaeology'],
          methods: [],
          instruments: [],
          skills: ['R'],
          capabilities: [],
          education: [{ degree: 'PhD', institution: 'Lund', startYear: 2019, endYear: null }],
          pendingText: { skills: 'Pyth', capabilities: '' },
        },
        step: 'expertise',
      },
      profile: { ...UNSENT_DRAFT, values: { bio: 'I study pigments.' } },
      'message:c1': { ...UNSENT_DRAFT, values: { text: 'Half a thought' } },
    },
  }),
  createCase('patientDataNotice', usePatientDataNoticeStore, { hasSeenPatientDataNotice: true }),
  createCase('recentSearches', useRecentSearchesStore, { texts: ['raman'] }),
  createCase('searchFilters', useSearchFiltersStore, { filters: {} }),
  createCase('notificationPrompts', useNotificationPromptsStore, {
    pushPrompt: 'answered',
    isWeeklyEmailOfferOpen: true,
  }),
  createCase('similarIdea', useSimilarIdeaStore, { hasAcceptedExplanation: true }),
];

beforeEach(() =>
  AsyncStorage.multiSet(
    Object.entries(storedUserData).map(([key, row]) => [key, JSON.stringify(row)]),
  ),
);
afterEach(eraseUserStores);

test.each(CASES)('loadUserStores opens version 0 of $name', async ({ getState, expectedState }) => {
  await loadUserStores();

  expect(getState()).toEqual(expectedState);
});

test('loadUserStores does not bring back a released draft that has been deleted', async () => {
  await loadUserStores();
  deleteDraft('newTask');

  await loadUserStores();

  expect(getDraft('newTask')).toBeUndefined();
});
