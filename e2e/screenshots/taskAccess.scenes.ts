import { acceptProposal } from '../../server/src/modules/proposals/acceptProposal';
import { inviteResearcher } from '../../server/src/modules/matching/invitations';
import { grantDetails, revokeDetails } from '../../server/src/modules/tasks/taskAccess';
import { createProposal, createTask, createUser, getFutureDate } from '../../server/test/factories';
import { fillWizardUntilTimeline, pickDate, pickInvitee } from '../steps/tasks';
import type { Device } from '../support/Device';
import { defineScenes, type SceneSetup } from './harness/defineScenes';

const DETAILS =
  'We expect the drought plots to lose nitrifiers first. The design is at https://example.org/preregistration.';

interface SceneOptions {
  user: 'owner' | 'invitee' | 'proposer';
  screen: 'task' | 'proposal';
  visibility?: 'members' | 'invited';
  /** The owner has accepted another proposal and posted the task again. */
  isRepublished?: boolean;
}

function setUpTask({ user, screen, visibility, isRepublished }: SceneOptions): SceneSetup {
  return async ({ server: { context } }) => {
    const people = {
      owner: await createUser(context, { displayName: 'Aditi Nair', careerStage: 'phd' }),
      invitee: await createUser(context, { displayName: 'Hiro Tanaka' }),
      proposer: await createUser(context, { displayName: 'Maya Okafor' }),
    };
    const ownerId = people.owner.id;
    const task = await createTask(context, people.owner, {
      title: '16S sequencing of 48 soil samples',
      objective: 'Our drought experiment has 48 frozen cores.',
      deliverables: 'Demultiplexed reads.',
      privateDetails: DETAILS,
      visibility,
    });
    const proposal = await createProposal(context, task, people.proposer);
    const otherProposer = await createUser(context, { displayName: 'Lena Brandt' });
    const otherProposal = await createProposal(context, task, otherProposer);
    const formerReader = await createUser(context, {
      displayName: 'Александра Константинопольская-Wolfeschlegelstein',
    });
    await grantDetails(context, ownerId, task.id, otherProposer.id);
    await inviteResearcher(context, ownerId, task.id, people.invitee.id);
    await inviteResearcher(context, ownerId, task.id, formerReader.id);
    await revokeDetails(context, ownerId, task.id, formerReader.id);
    await createUser(context, { displayName: 'Kwame Asante' });
    if (isRepublished) {
      await acceptProposal(context, ownerId, otherProposal.id, 1, { shouldRepublishTask: true });
    }
    return {
      user: people[user],
      link: screen === 'task' ? `tasks/${task.id}` : `proposals/${proposal.id}`,
    };
  };
}

function setUpReview(steps?: (app: Device) => Promise<void>): SceneSetup {
  return async ({ server: { context } }) => {
    for (const displayName of ['Hiro Tanaka', 'Maya Okafor', 'Lena Brandt']) {
      await createUser(context, { displayName, affiliation: 'Example University' });
    }
    return {
      user: await createUser(context),
      steps: async (app) => {
        await fillWizardUntilTimeline(app);
        await pickDate(app, 'Start date', getFutureDate(context, 7));
        await pickDate(app, 'Due date', getFutureDate(context, 30));
        await pressButton(app, 'Review');
        await pickInvitee(app, 'Hiro Tanaka');
        await steps?.(app);
      },
    };
  };
}

function pressButton(app: Device, name: string | RegExp): Promise<void> {
  return app.getByRole('button', { name, exact: true }).click();
}

function scrollToText(text: string | RegExp): (app: Device) => Promise<void> {
  return (app) =>
    app
      .getByText(text)
      .last()
      .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

const setUpOwnTask = setUpTask({ user: 'owner', screen: 'task', visibility: 'invited' });
const setUpReceivedProposal = setUpTask({ user: 'owner', screen: 'proposal' });

defineScenes('taskAccess', [
  { name: 'review', isStatic: true, setup: setUpReview() },
  {
    name: 'invitee-picker',
    isStatic: true,
    setup: setUpReview((app) => pressButton(app, 'Add people')),
  },
  { name: 'owner', isStatic: true, setup: setUpOwnTask },
  {
    name: 'access-list',
    setup: setUpOwnTask,
    steps: (app) => pressButton(app, /^Who has access/),
    requests: /access/,
    variants: {
      empty: async ({ server: { context } }) => {
        const user = await createUser(context);
        const task = await createTask(context, user, { privateDetails: DETAILS });
        return { user, link: `tasks/${task.id}` };
      },
    },
  },
  {
    name: 'revoke-dialog',
    isStatic: true,
    setup: setUpOwnTask,
    steps: async (app) => {
      await pressButton(app, /^Who has access/);
      await pressButton(app, 'Revoke access for Hiro Tanaka');
    },
  },
  {
    name: 'invite-confirmation',
    isStatic: true,
    setup: setUpOwnTask,
    steps: async (app) => {
      await pressButton(app, 'See all suggested researchers');
      await pressButton(app, 'Invite Kwame Asante');
    },
  },
  { name: 'menu', isStatic: true, setup: setUpOwnTask, steps: (app) => pressButton(app, 'More') },
  {
    name: 'delete',
    isStatic: true,
    setup: setUpOwnTask,
    steps: async (app) => {
      await pressButton(app, 'More');
      await app.getByText('Delete task').click();
    },
  },
  {
    name: 'details-shared',
    isStatic: true,
    setup: setUpTask({ user: 'invitee', screen: 'task', visibility: 'invited' }),
    steps: scrollToText(/in confidence/),
  },
  {
    name: 'details-locked',
    isStatic: true,
    setup: setUpTask({ user: 'proposer', screen: 'task' }),
    steps: scrollToText(/has private details/),
  },
  {
    name: 'grant',
    isStatic: true,
    setup: setUpReceivedProposal,
    steps: scrollToText('Not shared yet'),
  },
  {
    name: 'accept',
    isStatic: true,
    setup: setUpReceivedProposal,
    steps: (app) => pressButton(app, 'Accept'),
  },
  {
    name: 'resend',
    isStatic: true,
    setup: setUpTask({ user: 'proposer', screen: 'proposal', isRepublished: true }),
  },
  {
    name: 'successor',
    isStatic: true,
    setup: setUpTask({ user: 'proposer', screen: 'task', isRepublished: true }),
  },
]);
