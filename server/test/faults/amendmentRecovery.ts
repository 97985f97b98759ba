import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Context } from '../../src/context.ts';
import { amendments, collaborations } from '../../src/db/schema/index.ts';
import { createApiClient, type ApiClient } from '../apiClient.ts';
import { createActiveCollaboration } from '../collaborationFixtures.ts';
import type { Deployment } from './Deployment.ts';
import type { Fault } from './faults.ts';
import { waitUntil } from './waitUntil.ts';

const COLLABORATION_COUNT = 10;
// Ten faults stay under a user's daily limit of amendments.
const AMENDMENTS_PER_FAULT = 2;

interface AmendmentCase {
  collaborationId: string;
  ownerApi: ApiClient;
  collaboratorApi: ApiClient;
  /** The original terms, then those of each amendment whose acceptance was acknowledged. */
  termsHistory: string[];
}

export async function createAmendmentCases({ context, url }: Deployment): Promise<AmendmentCase[]> {
  const amendmentCases: AmendmentCase[] = [];
  while (amendmentCases.length < COLLABORATION_COUNT) {
    const { owner, collaborator, collaboration } = await createActiveCollaboration(context);
    amendmentCases.push({
      collaborationId: collaboration.id,
      ownerApi: createApiClient(url, owner.token),
      collaboratorApi: createApiClient(url, collaborator.token),
      termsHistory: [collaboration.terms],
    });
  }
  return amendmentCases;
}

/** Repeats the request, with one idempotency key, while it gets no response or a 503. */
async function postWithRetries(
  api: ApiClient,
  path: string,
  body?: object,
): Promise<{ id: string }> {
  const headers = { 'idempotency-key': randomUUID() };
  let response: { status: number; body: { id: string } };
  await waitUntil(`POST ${path} is answered`, async () => {
    response = await api.post(path, body, headers).catch(() => undefined);
    return response !== undefined && response.status !== 503;
  });
  assert.ok(response.status < 300, `POST ${path} answered ${response.status}, expected 2xx`);
  return response.body;
}

async function amendTerms(amendmentCase: AmendmentCase): Promise<void> {
  const { collaborationId, ownerApi, collaboratorApi, termsHistory } = amendmentCase;
  for (let index = 0; index < AMENDMENTS_PER_FAULT; index += 1) {
    const terms = `Terms, version ${termsHistory.length}`;
    const path = `/collaborations/${collaborationId}/amendments`;
    const { id } = await postWithRetries(ownerApi, path, { terms });
    await postWithRetries(collaboratorApi, `/amendments/${id}/accept`);
    termsHistory.push(terms);
  }
}

/** Returns `fault`, injected while amendments are being proposed and accepted. */
export function addAmendments(fault: Fault, amendmentCases: AmendmentCase[]): Fault {
  return {
    name: fault.name,
    async inject(deployment, token) {
      await Promise.all([...amendmentCases.map(amendTerms), fault.inject(deployment, token)]);
    },
  };
}

export async function checkAmendments(
  { db }: Context,
  amendmentCases: AmendmentCase[],
): Promise<void> {
  for (const { collaborationId, termsHistory } of amendmentCases) {
    const rows = await db
      .select()
      .from(amendments)
      .where(eq(amendments.collaborationId, collaborationId))
      .orderBy(amendments.sequence);
    assert.deepEqual(
      rows.map(({ status, previousTerms, terms }) => [status, previousTerms, terms]),
      termsHistory.slice(1).map((terms, index) => ['accepted', termsHistory[index], terms]),
    );
    const [{ terms }] = await db
      .select()
      .from(collaborations)
      .where(eq(collaborations.id, collaborationId));
    assert.equal(terms, termsHistory.at(-1));
  }
  console.log(`ok: the amendments of ${amendmentCases.length} agreements were applied once each`);
}
