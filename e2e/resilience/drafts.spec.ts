import type { Context } from '../../server/src/context';
import { questions } from '../../server/src/db/schema';
import {
  createCollaboration,
  createProposal,
  createTask,
  createUser,
  type TestUser,
} from '../../server/test/factories';
import { createOpenCase } from '../../server/test/moderationFactories';
import { expect, test } from '../support/fixtures';

const TEXT = 'Typed before the restart';

type Start = { user: TestUser; link: string };

/** The empty For You screen has an "Edit profile" button. */
async function setUpFeed(context: Context): Promise<Start> {
  return { user: await createUser(context), link: 'feed' };
}

async function setUpOwnTask(context: Context): Promise<Start> {
  const user = await createUser(context);
  return { user, link: `tasks/${(await createTask(context, user)).id}` };
}

async function setUpOtherTask(context: Context): Promise<Start> {
  return { ...(await setUpOwnTask(context)), user: await createUser(context) };
}

async function setUpQuestion(context: Context): Promise<Start> {
  const user = await createUser(context);
  const { id: taskId } = await createTask(context, user);
  const { id: askerId } = await createUser(context);
  await context.db
    .insert(questions)
    .values({ taskId, askerId, body: 'How many samples?', createdAt: context.clock.now() });
  return { user, link: `tasks/${taskId}/questions` };
}

async function setUpOwnProposal(context: Context): Promise<Start> {
  const user = await createUser(context);
  const task = await createTask(context, await createUser(context));
  return { user, link: `proposals/${(await createProposal(context, task, user)).id}` };
}

async function setUpCollaboration(context: Context): Promise<Start> {
  const user = await createUser(context);
  const task = await createTask(context, await createUser(context));
  return { user, link: `collaborations/${(await createCollaboration(context, task, user)).id}` };
}

async function setUpCase(context: Context): Promise<Start> {
  return { user: (await createOpenCase(context, 'task')).moderator, link: 'staff' };
}

/** The buttons that lead from the start to the form, and the label of one of its text fields. */
const FORMS: [
  name: string,
  setUp: typeof setUpFeed,
  buttons: (string | RegExp)[],
  label: string,
][] = [
  ['Edit task', setUpOwnTask, ['Edit'], 'Objective'],
  ['a question', setUpOtherTask, ['Ask a question'], 'Your question'],
  ['an answer', setUpQuestion, ['Answer'], 'Your answer'],
  ['a report', setUpOtherTask, ['More', 'Report'], 'Details'],
  ['Edit proposal', setUpOwnProposal, [/^Edit/], 'Your approach'],
  ['a milestone', setUpCollaboration, ['Add milestone'], 'Milestone'],
  ['a cancellation', setUpCollaboration, ['More', 'Cancel collaboration'], 'Reason'],
  ['a moderation reason', setUpCase, [/\d reports?,/, 'Decide', 'Hide task'], 'Reason'],
  ['a skill', setUpFeed, ['Edit profile'], 'Skills'],
  [
    'an education entry',
    setUpFeed,
    ['Edit profile', /^(Add education|Finish your entry)/],
    'Degree',
  ],
  ['a publication', setUpFeed, ['Edit profile', /^Add (a )?publication/], 'Title'],
  ['pasted BibTeX', setUpFeed, ['Edit profile', /^Import/], 'Or paste entries'],
  ['a change of email', setUpFeed, ['Your profile', 'Settings', /^Change email/], 'New email'],
];

for (const [name, setUp, buttons, label] of FORMS) {
  test(`the text of ${name} survives a restart`, async ({ server, openApp }) => {
    const start = await setUp(server.context);
    const app = await openApp(start);
    async function openField() {
      for (const name of buttons) await app.getByRole('button', { name, exact: true }).click();
      return app.getByRole('textbox', { name: label, exact: true });
    }
    await (await openField()).fill(TEXT);

    await app.launch(start.link);

    await expect(await openField()).toHaveValue(TEXT);
  });
}

test('Edit task scrolls to an invalid field that is off screen and takes no focus', async ({
  server,
  openApp,
}) => {
  const app = await openApp(await setUpOwnTask(server.context));
  await app.getByRole('button', { name: 'Edit', exact: true }).click();
  await app
    .getByRole('button', { name: /^Remove / })
    .first()
    .click();
  const error = app.getByText('Choose at least one field');
  await app.getByRole('searchbox', { name: 'Search countries' }).scrollIntoViewIfNeeded();
  await expect(error).not.toBeInViewport();

  await app.getByRole('button', { name: 'Save changes' }).click();

  await expect(error).toBeInViewport();
});

test('Edit profile scrolls to an off-screen field that the server refuses', async ({
  server,
  openApp,
}) => {
  const app = await openApp(await setUpFeed(server.context));
  await app.getByRole('button', { name: 'Edit profile' }).click();
  const orcidField = app.getByRole('textbox', { name: 'ORCID iD' });
  await orcidField.fill('0000-0000-0000-1081');
  await app.getByRole('textbox', { name: 'Name' }).click();
  await expect(orcidField).not.toBeInViewport();

  await app.getByRole('button', { name: 'Save changes' }).click();

  await expect(orcidField).toBeInViewport();
});
