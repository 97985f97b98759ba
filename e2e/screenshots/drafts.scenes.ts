import { createTask, createUser } from '../../server/test/factories';
import { loseProposalResponse, losePublishResponse } from '../steps/lostResponses';
import { APPROACH } from '../steps/proposals';
import type { Device } from '../support/Device';
import { defineScenes, type SceneSetup } from './harness/defineScenes';

function pressButton(app: Device, name: string): Promise<void> {
  return app.getByRole('button', { name, exact: true }).click();
}

function setUpTask(role: 'owner' | 'visitor'): SceneSetup {
  return async ({ server: { context } }) => {
    const owner = await createUser(context);
    const task = await createTask(context, owner);
    return { user: role === 'owner' ? owner : await createUser(context), link: `tasks/${task.id}` };
  };
}

defineScenes('drafts', [
  {
    name: 'restored-screen',
    isStatic: true,
    setup: setUpTask('owner'),
    steps: async (app) => {
      await pressButton(app, 'Edit');
      await app.getByRole('textbox', { name: 'Title' }).fill('Raman maps of nine pigment samples');
      await pressButton(app, 'Back');
      await pressButton(app, 'Edit');
    },
  },
  {
    name: 'restored-sheet',
    isStatic: true,
    setup: setUpTask('visitor'),
    steps: async (app) => {
      await pressButton(app, 'Ask a question');
      await app.getByRole('textbox', { name: 'Your question' }).fill('Are the samples air-');
      await pressButton(app, 'Close');
      await app.getByRole('textbox', { name: 'Your question' }).waitFor({ state: 'detached' });
      await pressButton(app, 'Ask a question');
    },
  },
  {
    name: 'tag-not-chosen',
    isStatic: true,
    setup: setUpTask('owner'),
    steps: async (app) => {
      await pressButton(app, 'Edit');
      await pressButton(app, 'Add to Instruments');
      await app.getByRole('searchbox', { name: 'Search Instruments' }).fill('Raman');
      await pressButton(app, 'Save changes');
    },
  },
  {
    name: 'task-went-through',
    isStatic: true,
    setup: async ({ server: { context } }) => ({
      user: await createUser(context),
      steps: async (app) => {
        await losePublishResponse(app, context);
        await pressButton(app, 'Edit Title');
        await app.getByRole('textbox', { name: 'Title' }).fill('Dating three roof beams');
        await pressButton(app, 'Review');
        await pressButton(app, 'Retry');
        await app.getByText('An earlier version went through').waitFor();
      },
    }),
  },
  {
    name: 'proposal-went-through',
    isStatic: true,
    setup: async ({ server: { context } }) => {
      const task = await createTask(context, await createUser(context));
      return {
        user: await createUser(context),
        link: `tasks/${task.id}`,
        steps: async (app) => {
          await loseProposalResponse(app, context, task.id);
          await app.getByRole('textbox', { name: 'Your approach' }).fill(`${APPROACH} In May.`);
          await pressButton(app, 'Retry');
          await app.getByRole('button', { name: 'Edit it with this text' }).waitFor();
        },
      };
    },
  },
]);
