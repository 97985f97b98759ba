import { beforeAll, describe, expect, test } from 'vitest';
import { setUpDatasetServer } from '../authorization/datasetServer.ts';
import { EXPECTED_STATUSES, ROLES, type OperationId } from '../authorization/expectedStatuses.ts';
import { OPERATIONS } from '../authorization/operations.ts';
import { recordWrite, type WriteRecord } from './recordWrite.ts';

/** The writes that send no event, each with its reason. */
const SILENT_OPERATIONS: Partial<Record<OperationId, string>> = {
  requestSignInCode: 'A code is read from the mailbox only',
  signIn: 'This request creates an account, which has no other device',
  requestEmailChange: 'A code is read from the mailbox only',
  parsePublications: 'It stores nothing',
  suggestTags: 'It stores nothing',
  uploadAttachment: 'Nobody sees the file before the message that carries it',
  putAttachment: 'Nobody sees the file before the task or proposal that carries it',
};

/** The writes that the other user must not learn of, each with its reason. */
const PRIVATE_OPERATIONS: Partial<Record<OperationId, string>> = {
  blockUser: 'A block is not announced',
  declineConnection: 'A declined request still looks pending',
  updateReview: 'Its subject learns only that a review exists',
};

const ACTORS = ['unrelated', 'member', 'owner', 'moderator'] as const;

const server = setUpDatasetServer();

describe.each(OPERATIONS.filter(({ method }) => method !== 'get'))('$operationId', (operation) => {
  const operationId = operation.operationId as OperationId;
  const records: WriteRecord[] = [];

  beforeAll(async () => {
    for (const actor of ACTORS) {
      if (EXPECTED_STATUSES[operationId][ROLES.indexOf(actor)] < 300) {
        records.push(await recordWrite(server, operation, actor));
      }
    }
  });

  if (operationId in SILENT_OPERATIONS) {
    test('sends no event', () => {
      expect(records.flatMap((record) => record.recipients)).toEqual([]);
    });
    return;
  }

  test('changes something for at least one role', () => {
    expect(records.map((record) => record.hasWrittenRows)).toContain(true);
  });

  test('tells the actor’s devices', () => {
    for (const { actor, recipients } of records.filter((record) => record.hasWrittenRows)) {
      expect(recipients).toContain(actor);
    }
  });

  if (operationId in PRIVATE_OPERATIONS) {
    test('tells nobody else', () => {
      for (const { actor, recipients } of records) {
        expect(
          recipients.filter((name) => name !== actor),
          `sent by the ${actor}`,
        ).toEqual([]);
      }
    });
    return;
  }

  test('tells everyone whose own data has changed', () => {
    for (const { actor, affectedUsers, refetchingUsers } of records) {
      expect(refetchingUsers, `sent by the ${actor}`).toEqual(
        expect.arrayContaining(affectedUsers),
      );
    }
  });

  // If this names a real party, add what they see of the change to `getOwnPaths`.
  test('tells no bystander', () => {
    for (const { actor, recipients, affectedUsers, notifiedUsers } of records) {
      const parties = [actor, ...affectedUsers, ...notifiedUsers];

      expect(
        recipients.filter((name) => !parties.includes(name)),
        `sent by the ${actor}`,
      ).toEqual([]);
    }
  });
});
