import { DAY_MS } from '../server/src/utils/time';
import { createActiveCollaboration } from '../server/test/collaborationFixtures';
import { createModerator, createReviewTarget } from '../server/test/moderationFactories';
import { confirmCompletion } from './steps/collaborations';
import { expect, test } from './support/fixtures';

test('Collaboration applies a change that the partner agrees to', async ({ server, openApp }) => {
  const { owner, collaborator, collaboration } = await createActiveCollaboration(server.context);
  const link = `collaborations/${collaboration.id}`;
  const partnerApp = await openApp({ user: collaborator, link });
  const ownerApp = await openApp({ user: owner, link });

  await ownerApp.getByRole('button', { name: 'Propose a change' }).click();
  await ownerApp.getByRole('textbox', { name: /^Terms/ }).fill('Second author');
  await ownerApp.getByRole('button', { name: 'Send for agreement' }).click();
  await expect(partnerApp.getByText('Lena Brandt proposes a change')).toBeVisible();
  await partnerApp.getByRole('button', { name: /^Agree$/ }).click();

  await expect(ownerApp.getByText(/^Agreed on .*, changed on/)).toBeVisible();
  await expect(ownerApp.getByText('Second author')).toBeVisible();
  const sharing = ownerApp.page.waitForEvent('console', (message) =>
    message.text().startsWith('Shared text'),
  );
  await ownerApp.getByRole('button', { name: 'Agreement history' }).click();
  await ownerApp.getByRole('button', { name: 'Share agreement' }).click();
  expect((await sharing).text()).toContain('Terms, proposed: Second author');
});

test('staff credit a collaborator whose partner did not confirm', async ({ server, openApp }) => {
  const { owner, collaborator, collaboration } = await createActiveCollaboration(server.context);
  const moderator = await createModerator(server.context);
  const link = `collaborations/${collaboration.id}`;
  const partnerApp = await openApp({ user: collaborator, link });
  await confirmCompletion(partnerApp);
  await expect(partnerApp.getByText(/you can ask Etal staff to step in/)).toBeVisible();

  server.clock.advance(14 * DAY_MS);
  await partnerApp.launch(link);
  await partnerApp.getByRole('button', { name: 'Ask Etal staff' }).click();
  await partnerApp.getByRole('textbox', { name: 'What you delivered' }).fill('All eight patterns.');
  await partnerApp.getByRole('button', { name: 'Send to staff' }).click();

  const ownerApp = await openApp({ user: owner, link });
  await ownerApp.getByRole('button', { name: 'Give your side' }).click();
  await ownerApp.getByRole('textbox', { name: 'What happened' }).fill('I was at sea.');
  await ownerApp.getByRole('button', { name: 'Send to staff' }).click();

  const staffApp = await openApp({ user: moderator, link: 'staff' });
  await staffApp.getByRole('button', { name: /Delivery not confirmed/ }).click();
  await expect(staffApp.getByText('All eight patterns.')).toBeVisible();
  await expect(staffApp.getByText('I was at sea.')).toBeVisible();
  await staffApp.getByRole('button', { name: 'Decide' }).click();
  await staffApp.getByRole('button', { name: 'Close as delivered' }).click();
  const sheet = staffApp.getByRole('dialog', { name: 'Close this as delivered?' });
  await sheet.getByRole('textbox', { name: 'Reason' }).fill('All were sent.');
  await sheet.getByRole('button', { name: 'Close as delivered' }).click();

  await expect(partnerApp.getByText('Staff found that you delivered')).toBeVisible();
  await ownerApp.launch(`users/${collaborator.id}`);
  await expect(ownerApp.getByText('Delivered, not confirmed')).toBeVisible();
});

test('a review’s author can report the reply of its subject', async ({ server, openApp }) => {
  const { author, reader: subject } = await createReviewTarget(server.context);
  const link = `users/${subject.id}`;
  const subjectApp = await openApp({ user: subject, link });
  const authorApp = await openApp({ user: author, link });

  await subjectApp.getByRole('button', { name: /^Reply$/ }).click();
  await subjectApp.getByRole('textbox', { name: 'Your reply' }).fill('The samples came late.');
  await subjectApp.getByRole('button', { name: 'Publish reply' }).click();

  await expect(authorApp.getByText('The samples came late.')).toBeVisible();
  await authorApp.getByRole('button', { name: 'Report the reply by Lena Brandt' }).click();
  await authorApp.getByRole('radio', { name: 'False or retaliatory' }).click();
  await authorApp.getByRole('button', { name: 'Send report' }).click();
  await expect(authorApp.getByText('Thanks for telling us')).toBeVisible();
});
