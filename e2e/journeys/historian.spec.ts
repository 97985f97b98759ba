import { createUser, getFutureDate } from '../../server/test/factories';
import { acceptProposal } from '../steps/proposals';
import { addTag } from '../steps/tags';
import { expect, test } from '../support/fixtures';
import {
  fillWizardUntilExpertise,
  JOURNEY_TIMEOUT_MS,
  publishFirstTask,
  sendFirstProposal,
} from './steps';

const TITLE = 'Co-author for a paper on a twelfth-century cartulary';
const OTHER_TERMS = 'First authorship and travel to the archive.';

test.setTimeout(JOURNEY_TIMEOUT_MS);

test('a historian matches a co-author across spellings, compares proposals and accepts one', async ({
  server,
  apiAs,
  openApp,
}) => {
  const { context } = server;
  const historian = await createUser(context, { displayName: 'Sofia Ruiz', fields: ['History'] });
  const coauthor = await createUser(context, { displayName: 'Rachel Stone' });
  const otherProposer = await createUser(context, { displayName: 'Yusuf Demir' });
  await apiAs(coauthor).PATCH('/me', {
    body: { fields: ['Medieval studies'], methods: ['paleography'] },
  });
  const historianApp = await openApp({ user: historian });

  await test.step('the historian posts with British spellings', async () => {
    await fillWizardUntilExpertise(historianApp, {
      title: TITLE,
      type: 'Co-author',
      objective: 'I have the edition and need someone who can tell the three scribes apart.',
    });
    await addTag(historianApp, 'Fields', 'mediaeval history', 'Medieval history');
    await addTag(historianApp, 'Techniques', 'palaeography', 'Palaeography');
    await expect(historianApp.getByText('1 researcher matches so far')).toBeVisible();
    await publishFirstTask(historianApp, server, 'A section on the hands, and one revision.');
  });

  const coauthorApp = await openApp({ user: coauthor });
  await test.step('the task matches the co-author, who spells both tags differently', async () => {
    await expect(coauthorApp.getByText('Matches your expertise')).toBeVisible();
    const { data: feed } = await apiAs(coauthor).GET('/feed');
    expect(feed?.items[0]?.sharedTags).toEqual(['Medieval history', 'Palaeography']);
    await coauthorApp.getByRole('button', { name: TITLE }).click();
    await sendFirstProposal(coauthorApp, server);

    await apiAs(otherProposer).POST('/tasks/{id}/proposals', {
      params: { path: { id: feed?.items[0]?.id ?? '' } },
      body: {
        approach: 'I could image the inks of each gathering and compare their composition.',
        terms: OTHER_TERMS,
        estimatedDate: getFutureDate(context, 45),
      },
    });
  });

  await test.step('the historian compares the two proposals', async () => {
    await historianApp.getByRole('button', { name: /^2 proposals/ }).click();
    await historianApp.getByRole('button', { name: 'Compare' }).click();
    const getCell = (label: string) => historianApp.getByLabel(label).locator('..');
    await expect(getCell('Rachel Stone, Shared expertise')).toContainText('Palaeography');
    await expect(getCell('Yusuf Demir, Shared expertise')).toContainText('None listed');
    await expect(getCell('Yusuf Demir, Terms')).toContainText(OTHER_TERMS);
    await expect(getCell('Yusuf Demir, Done by')).toContainText('After due date');
  });

  await test.step('accepting the co-author declines the other proposal', async () => {
    await historianApp.getByRole('button', { name: 'Read the proposal from Rachel Stone' }).click();
    await acceptProposal(historianApp);
    await expect(coauthorApp.getByText('In progress', { exact: true })).toBeVisible();
    const { data: proposals } = await apiAs(otherProposer).GET('/me/proposals');
    expect(proposals?.items).toMatchObject([{ status: 'declined' }]);
  });
});
