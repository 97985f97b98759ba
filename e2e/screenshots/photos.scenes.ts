import { drawPortrait } from '../../server/dev/seed/drawPortrait';
import type { Context } from '../../server/src/context';
import { setProfilePhoto } from '../../server/src/modules/profiles/profilePhoto';
import { createUser, type TestUser } from '../../server/test/factories';
import { createModerator, createSpamReport } from '../../server/test/moderationFactories';
import { choosePhoto } from '../steps/photos';
import type { Device } from '../support/Device';
import { defineScenes, type SceneSetup } from './harness/defineScenes';

async function createUserWithPhoto(context: Context): Promise<TestUser> {
  const user = await createUser(context, { displayName: 'Maya Okafor' });
  await setProfilePhoto(context, user.id, drawPortrait(0));
  return user;
}

function setUpEditing(steps?: (app: Device) => Promise<void>): SceneSetup {
  return async ({ server }) => {
    const user = await createUserWithPhoto(server.context);
    return {
      user,
      link: `users/${user.id}`,
      steps: async (app) => {
        await app.getByRole('button', { name: 'Edit profile' }).click();
        await steps?.(app);
      },
    };
  };
}

defineScenes('photos', [
  {
    name: 'edit',
    isStatic: true,
    setup: setUpEditing(),
    variants: {
      refused: setUpEditing((app) => choosePhoto(app, Buffer.from('Not an image'))),
      interrupted: setUpEditing(async (app) => {
        await app.page.route('**/me/photo', (route) => route.abort());
        await choosePhoto(app, drawPortrait(1));
      }),
      uploading: setUpEditing(async (app) => {
        await app.page.evaluate(() => {
          XMLHttpRequest.prototype.send = function () {
            this.upload.dispatchEvent(new ProgressEvent('progress', { loaded: 6, total: 10 }));
          };
        });
        await choosePhoto(app, drawPortrait(1));
      }),
    },
  },
  {
    name: 'case',
    isStatic: true,
    setup: async ({ server: { context } }) => {
      const { id: targetId } = await createUserWithPhoto(context);
      await createSpamReport(context, await createUser(context), { targetType: 'user', targetId });
      return { user: await createModerator(context), link: 'staff' };
    },
    steps: async (app) => {
      await app.getByText('Cases', { exact: true }).click();
      await app
        .getByRole('button', { name: /Maya Okafor/ })
        .first()
        .click();
    },
  },
]);
