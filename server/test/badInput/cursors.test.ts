import { expect, test } from 'vitest';
import { addInvitees } from '../../src/modules/tasks/addInvitees.ts';
import { createApiClient } from '../apiClient.ts';
import { createMessage } from '../conversationFactories.ts';
import { createTask, createUser } from '../factories.ts';
import { findDefects, findValidRequest, setUpHarness, type Harness } from './harness.ts';
import { DEEPLY_NESTED_JSON } from './jsonCases.ts';
import { OPERATIONS } from './openApi.ts';
import { sendRawRequest, type RawRequest } from './request.ts';
import type { RequestCase } from './requestCases.ts';

const LIST_OPERATIONS = OPERATIONS.filter(({ parameters }) =>
  parameters.some(({ name }) => name === 'cursor'),
);

/** These queries take other code paths than the operation's usual request. */
const EXTRA_QUERIES: Record<string, Record<string, string>[]> = {
  search: [{ scope: 'tasks' }, { scope: 'tasks', q: 'powders' }, { scope: 'tasks', q: 'powdres' }],
};

const WRONG_NUMBERS = [-1, 0.5, 2 ** 31 - 1, 2 ** 31, 1e308, 5e-324, 'a', null];

const WRONG_STRINGS = [
  'a\0',
  '0000-01-01T00:00:00.000Z',
  '0001-01-01T00:00:00.000Z',
  '9999-12-31T23:59:59.9999999Z',
  '2099-02-30T00:00:00.000Z',
  `2099-01-01T00:00:00.${'1'.repeat(200)}Z`,
  1,
  null,
];

/** One decoded cursor for each structure that a list has returned. */
const positionsByStructure = new Map<string, unknown>();

function addCursor(request: RawRequest, json: string): RawRequest {
  const cursor = Buffer.from(json).toString('base64url');
  return { ...request, query: { ...request.query, cursor } };
}

/** Lists copies of `value` that each have one wrong part. */
function listMutations(value: unknown): unknown[] {
  if (typeof value !== 'object' || value === null) {
    return typeof value === 'string' ? WRONG_STRINGS : WRONG_NUMBERS;
  }
  const replacePart = (key: string, part: unknown): object =>
    Object.assign(structuredClone(value), { [key]: part });
  return [
    null,
    ...Object.entries(value).flatMap(([key, part]) =>
      listMutations(part).map((mutation) => replacePart(key, mutation)),
    ),
  ];
}

async function listValidRequests(
  harness: Harness,
  operation: (typeof OPERATIONS)[number],
): Promise<RawRequest[]> {
  const request = await findValidRequest(harness, operation);
  return [{}, ...(EXTRA_QUERIES[operation.operationId] ?? [])].map((query) => ({
    ...request,
    query: { ...request.query, ...query, limit: '1' },
  }));
}

// Lists share cursor structures, so a list that is too short to return a cursor borrows one.
async function collectPositions(harness: Harness): Promise<void> {
  const { context, dataset } = harness;
  const { owner, member } = dataset.users;
  await createTask(context, member);
  await createTask(context, member);
  const invitee = await createUser(context);
  await addInvitees(context, { id: dataset.taskId, ownerId: owner.id }, [invitee.id]);
  await createMessage(context, dataset.conversationId, owner);
  await createApiClient(harness.url, owner.token).post('/me/publications', {
    title: 'Tides',
    year: 2020,
  });

  for (const operation of LIST_OPERATIONS) {
    for (const request of await listValidRequests(harness, operation)) {
      const { nextCursor } = (await sendRawRequest(harness.url, request)).body;
      if (nextCursor) {
        const json = Buffer.from(nextCursor, 'base64url').toString();
        const structure = json.replace(/"[\w.:-]{24,}"/g, 'string').replace(/[\d.]+/g, 'number');
        positionsByStructure.set(structure, JSON.parse(json));
      }
    }
  }
}

const harness = setUpHarness(collectPositions);

/** Changes each part of each cursor that `request` accepts. */
async function listMutatedCursorCases(request: RawRequest): Promise<RequestCase[]> {
  const cases: RequestCase[] = [];
  for (const position of positionsByStructure.values()) {
    const response = await sendRawRequest(
      harness.url,
      addCursor(request, JSON.stringify(position)),
    );
    expect([200, 422]).toContain(response.status);
    for (const mutation of response.status === 200 ? listMutations(position) : []) {
      const json = JSON.stringify(mutation);
      cases.push({ name: json, request: addCursor(request, json), expected: 'noChange' });
    }
  }
  return cases;
}

test.each(LIST_OPERATIONS)(
  '$operationId returns a page or a clear 4xx when a cursor has wrong contents',
  async (operation) => {
    for (const request of await listValidRequests(harness, operation)) {
      const mutatedCases = await listMutatedCursorCases(request);
      const undecodableCases = ['{', 'null', '{}', DEEPLY_NESTED_JSON.slice(0, 1000)].map(
        (json): RequestCase => ({
          name: json.slice(0, 10),
          request: addCursor(request, json),
          expected: 'refusal',
          fieldName: 'cursor',
        }),
      );

      expect(mutatedCases.length, 'no list returned a cursor that this list accepts').not.toBe(0);
      expect(await findDefects(harness, [...mutatedCases, ...undecodableCases])).toEqual([]);
    }
  },
);
