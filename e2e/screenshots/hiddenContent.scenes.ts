import type { Context } from '../../server/src/context';
import { moderateCase } from '../../server/src/modules/moderation/moderateCase';
import { createActiveCollaboration } from '../../server/test/collaborationFixtures';
import { createProposal, createTask, createUser, type TestUser } from '../../server/test/factories';
import { createModerator, createSpamReport } from '../../server/test/moderationFactories';
import { defineScenes, type SceneSetup } from './harness/defineScenes';

async function hideTarget(
  context: Context,
  reporter: TestUser,
  targetType: 'task' | 'user',
  targetId: string,
): Promise<void> {
  const reportId = await createSpamReport(context, reporter, { targetType, targetId });
  const moderator = await createModerator(context);
  await moderateCase(context, moderator.id, reportId, { action: 'hide', reason: 'Advertising.' });
}

function setUpProposalOnHold(link?: string): SceneSetup {
  return async ({ server: { context } }) => {
    const user = await createUser(context);
    const task = await createTask(context, await createUser(context));
    const proposal = await createProposal(context, task, user);
    await hideTarget(context, user, 'task', task.id);
    return { user, link: link ?? `proposals/${proposal.id}` };
  };
}

function setUpCollaboration(targetType: 'task' | 'user'): SceneSetup {
  return async ({ server: { context } }) => {
    const { owner, collaborator, collaboration } = await createActiveCollaboration(context);
    const targetId = targetType === 'task' ? collaboration.taskId : owner.id;
    await hideTarget(context, collaborator, targetType, targetId);
    return { user: collaborator, link: `collaborations/${collaboration.id}` };
  };
}

defineScenes('hiddenContent', [
  {
    name: 'proposal-on-hold',
    isStatic: true,
    setup: setUpProposalOnHold(),
    variants: { list: setUpProposalOnHold('collaborations?segment=proposals') },
  },
  { name: 'collaboration-task', isStatic: true, setup: setUpCollaboration('task') },
  { name: 'collaboration-partner', isStatic: true, setup: setUpCollaboration('user') },
  {
    name: 'proposal-form',
    isStatic: true,
    setup: async ({ server: { context } }) => {
      const owner = await createUser(context);
      const user = await createUser(context);
      await hideTarget(context, owner, 'user', user.id);
      return { user, link: `tasks/${(await createTask(context, owner)).id}` };
    },
    steps: (app) => app.getByRole('button', { name: 'Send proposal' }).click(),
  },
]);
