import { describe, expect, test } from 'vitest';
import { collaborations, questions, tasks } from '../../src/db/schema/index.ts';
import { setTaskFiles } from '../../src/modules/tasks/taskFiles.ts';
import { createUpload } from '../attachmentFactories.ts';
import { setUpDatasetServer } from '../authorization/datasetServer.ts';
import { findMarkedResponses } from './scanResponses.ts';

const server = setUpDatasetServer();

const MARKER = 'nitrifierhypothesis';
const TEXT = `About ${MARKER}`;

async function attachMarkedFile(isPrivate) {
  const { users, taskId } = server.dataset;
  const id = await createUpload(server.context, users.owner, `${MARKER}.csv`, TEXT);
  await setTaskFiles(server.context, users.owner.id, taskId, [{ id, isPrivate }]);
  return id;
}

function scanAs(userName, setUp) {
  return findMarkedResponses(server, {
    marker: MARKER,
    setUp,
    viewer: server.dataset.users[userName],
  });
}

describe('the text of an invited-only task', () => {
  async function setUp() {
    const { clock, db } = server.context;
    await db
      .update(tasks)
      .set({ visibility: 'invited', title: TEXT, objective: TEXT, deliverables: TEXT });
    await db.update(collaborations).set({ title: TEXT, deliverables: TEXT });
    await db.update(questions).set({ body: TEXT, answer: TEXT, answeredAt: clock.now() });
    const rows = await db.select({ id: collaborations.taskId }).from(collaborations);
    return [await attachMarkedFile(false), ...rows.map((row) => row.id)];
  }

  test.each(['anonymous', 'unrelated', 'moderator'])(
    'reaches the %s user nowhere',
    async (userName) => {
      expect(await scanAs(userName, setUp)).toEqual([]);
    },
  );

  test('reaches a proposer, but not through profiles and reviews', async () => {
    const names = await scanAs('member', setUp);

    expect(names).toEqual(
      expect.arrayContaining(['getTask', 'getFeed', 'exportAccount', 'editProposal']),
    );
    expect(names).not.toContain('listUserCollaborations');
    expect(names).not.toContain('listUserReviews');
  });
});

describe('the private details and files of a task with a public page', () => {
  async function setUp() {
    await server.context.db.update(tasks).set({ visibility: 'link', privateDetails: TEXT });
    return [await attachMarkedFile(true)];
  }

  test.each(['anonymous', 'unrelated', 'member', 'moderator'])(
    'reach the %s user nowhere',
    async (userName) => {
      expect(await scanAs(userName, setUp)).toEqual([]);
    },
  );

  test('reach the owner, but not through search', async () => {
    const names = await scanAs('owner', setUp);

    expect(names).toEqual(
      expect.arrayContaining(['getTask', 'downloadAttachment', 'exportAccount']),
    );
    expect(names).not.toContain('search');
  });
});
