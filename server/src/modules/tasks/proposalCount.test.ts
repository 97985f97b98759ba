import { expect, test } from 'vitest';
import { createActiveCollaboration } from '../../../test/collaborationFixtures.ts';
import { createBlock } from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { updateUser } from '../users/updateUser.ts';

const server = setUpTestServer();

test.each([
  ['listed', 1, async () => {}],
  ['blocked', 0, ({ owner, collaborator }) => createBlock(server.context, owner, collaborator)],
  [
    'suspended',
    0,
    ({ collaborator }) => updateUser(server.context, collaborator, { suspendedAt: new Date() }),
  ],
])(
  'the owner’s proposalCount and list agree when the accepted proposer is %s',
  async (_, expectedCount, changeProposer) => {
    const fixture = await createActiveCollaboration(server.context);
    const api = server.as(fixture.owner);

    await changeProposer(fixture);

    expect((await api.get(`/tasks/${fixture.task.id}`)).body.proposalCount).toBe(expectedCount);
    expect((await api.get(`/tasks/${fixture.task.id}/proposals`)).body.items).toHaveLength(
      expectedCount,
    );
  },
);
