import { moderateCase } from '../../server/src/modules/moderation/moderateCase';
import { createTask, createUser } from '../../server/test/factories';
import { createModerator, createSpamReport } from '../../server/test/moderationFactories';
import { createTestOffering, OFFERING_INPUT } from '../../server/test/offeringFactories';
import { addTag } from '../steps/tags';
import { openNextStep, startTask } from '../steps/tasks';
import type { Device } from '../support/Device';
import { defineScenes, type SceneSetup } from './harness/defineScenes';

const LONG_TITLE =
  'Рентгеновская дифракция тонких плёнок при контролируемой влажности 湿度制御下での薄膜X線回折';

interface Start {
  viewer: 'owner' | 'visitor';
  screen: 'profile' | 'search' | 'task';
  title?: string;
  isHidden?: boolean;
}

const setUpOfferings =
  ({ viewer, screen, title = OFFERING_INPUT.title, isHidden }: Start): SceneSetup =>
  async ({ server }) => {
    const { context } = server;
    const methods = ['NMR spectroscopy'];
    const owner = await createUser(context, {
      displayName: 'Hiro Tanaka',
      careerStage: 'lab_head',
      affiliation: 'Example University',
      emailDomain: 'example.ac.jp',
      country: 'JP',
      publicationCount: 61,
      fields: ['Organic chemistry'],
      methods,
    });
    const visitor = await createUser(context, { displayName: 'Maya Okafor' });
    const targetId = await createTestOffering(context, owner, {
      title,
      description:
        'Fridays are free for outside projects. Send 5 mg and get spectra within a week.',
      fields: ['Organic chemistry'],
      methods,
      workMode: 'samples_by_post',
      country: 'JP',
    });
    await createTestOffering(context, owner, {
      title: 'Help assigning 2D spectra',
      description: 'An hour on a call, for students.',
      methods,
      workMode: 'remote',
    });
    await createTestOffering(context, owner, {
      title: 'Solid-state NMR',
      description: 'Paused while the probe is being repaired.',
      isAvailable: false,
    });
    if (isHidden) {
      const reportId = await createSpamReport(context, visitor, {
        targetType: 'offering',
        targetId,
      });
      const moderator = await createModerator(context);
      await moderateCase(context, moderator.id, reportId, {
        action: 'hide',
        reason: 'Advertising.',
      });
    }
    const task = await createTask(context, visitor, { techniques: methods });
    const links = {
      profile: `users/${owner.id}`,
      search: 'search?scope=offerings',
      task: `tasks/${task.id}`,
    };
    return { user: viewer === 'owner' ? owner : visitor, link: links[screen] };
  };

const openAsOnlyMember =
  (link: string, methods: string[] = []): SceneSetup =>
  async ({ server }) => ({ user: await createUser(server.context, { methods }), link });

const pressButton =
  (name: string | RegExp) =>
  (app: Device): Promise<void> =>
    app.getByRole('button', { name }).first().click();

const visitProfile = setUpOfferings({ viewer: 'visitor', screen: 'profile' });
const visitLongProfile = setUpOfferings({
  viewer: 'visitor',
  screen: 'profile',
  title: LONG_TITLE,
});
const openOwnProfile = setUpOfferings({ viewer: 'owner', screen: 'profile' });
const openHidden = setUpOfferings({ viewer: 'owner', screen: 'profile', isHidden: true });

defineScenes('offerings', [
  {
    name: 'profile',
    setup: visitProfile,
    variants: { long: visitLongProfile, hidden: openHidden },
    isStatic: true,
  },
  {
    name: 'detail',
    setup: visitProfile,
    steps: pressButton(/^(600 MHz|Рентген)/),
    variants: { long: visitLongProfile, own: openOwnProfile, hidden: openHidden },
    isStatic: true,
  },
  { name: 'new', setup: openOwnProfile, steps: pressButton('Add an offer'), isStatic: true },
  { name: 'edit', setup: openOwnProfile, steps: pressButton(/^Edit 600/), isStatic: true },
  { name: 'request', setup: visitProfile, steps: pressButton(/^Request 600/), isStatic: true },
  {
    name: 'search',
    setup: setUpOfferings({ viewer: 'visitor', screen: 'search' }),
    requests: /^\/search/,
    variants: { empty: openAsOnlyMember('search?scope=offerings') },
  },
  {
    name: 'filters',
    setup: setUpOfferings({ viewer: 'visitor', screen: 'search' }),
    steps: pressButton('Filters'),
    isStatic: true,
  },
  {
    name: 'suggestions',
    setup: setUpOfferings({ viewer: 'visitor', screen: 'task' }),
    steps: (app) => app.getByText('Help assigning 2D spectra').scrollIntoViewIfNeeded(),
    isStatic: true,
  },
]);

defineScenes('first-member', [
  {
    name: 'feed',
    setup: openAsOnlyMember('', ['X-ray diffraction']),
    variants: { 'no-methods': openAsOnlyMember('') },
    isStatic: true,
  },
  {
    name: 'audience',
    setup: openAsOnlyMember(''),
    steps: async (app) => {
      await startTask(app);
      await app.getByRole('textbox', { name: 'Objective' }).fill('Identify the blue pigment.');
      await openNextStep(app);
      await addTag(app, 'Fields', 'Archaeology');
      await app.getByText(/^Nobody matches yet/).scrollIntoViewIfNeeded();
    },
    isStatic: true,
  },
  {
    name: 'task',
    setup: async ({ server }) => {
      const user = await createUser(server.context);
      return { user, link: `tasks/${(await createTask(server.context, user)).id}` };
    },
    isStatic: true,
  },
  { name: 'researchers', setup: openAsOnlyMember('search?scope=researchers'), isStatic: true },
  { name: 'network', setup: openAsOnlyMember('network'), isStatic: true },
]);
