import { createUser, getFutureDate } from '../server/test/factories';
import { acceptProposal, sendProposal } from './steps/proposals';
import { addTag } from './steps/tags';
import { openNextStep, pickDate } from './steps/tasks';
import { expect, test } from './support/fixtures';

const TITLE = 'Powder XRD on Fridays';

test('an offer is requested and accepted', async ({ server, apiAs, openApp }) => {
  test.slow();
  const { context } = server;
  const provider = await createUser(context, { displayName: 'Hiro Tanaka' });
  const requester = await createUser(context, { displayName: 'Lena Brandt' });
  const providerApp = await openApp({
    user: provider,
    link: `users/${provider.id}`,
    pushPermission: 'granted',
  });

  await test.step('the provider lists an offer', async () => {
    await providerApp.getByRole('button', { name: 'Add an offer' }).click();
    await providerApp.getByRole('textbox', { name: 'What do you offer?' }).fill(TITLE);
    await providerApp.getByRole('textbox', { name: 'Details' }).fill('Send 50 mg of each sample.');
    await addTag(providerApp, 'Fields', 'Materials chemistry');
    await addTag(providerApp, 'Instruments', 'Diffractometer');
    await providerApp.getByRole('button', { name: 'Save', exact: true }).click();
    await expect(providerApp.getByRole('button', { name: `Edit ${TITLE}` })).toBeVisible();
  });

  const app = await openApp({ user: requester, link: 'search', pushPermission: 'granted' });

  await test.step('the requester finds it and publishes the prefilled task', async () => {
    await app.getByRole('tab', { name: 'Offers' }).click();
    await app.getByRole('searchbox', { name: 'Search offers' }).fill('diffractometer');
    await app.getByRole('button', { name: `Request ${TITLE}` }).click();
    await expect(app.getByRole('textbox', { name: 'Title' })).toHaveValue(TITLE);
    await openNextStep(app);
    await app.getByRole('textbox', { name: 'Objective' }).fill('Confirm phase purity.');
    await openNextStep(app);
    await expect(app.getByRole('button', { name: 'Remove Diffractometer' })).toBeVisible();
    await openNextStep(app);
    await app.getByRole('textbox', { name: 'Deliverables' }).fill('Raw patterns.');
    await openNextStep(app);
    await pickDate(app, 'Start date', getFutureDate(context, 3));
    await pickDate(app, 'Due date', getFutureDate(context, 30));
    await app.getByRole('button', { name: 'Review', exact: true }).click();
    await expect(app.getByRole('radio', { name: /^Invited people only/ })).toBeChecked();
    await app.getByRole('button', { name: 'Publish' }).click();
    await app.getByText('Your task is published').waitFor();
  });

  await test.step('only the provider sees the request, and answers it', async () => {
    const { data: feed } = await apiAs(await createUser(context)).GET('/feed');
    expect(feed?.items).toEqual([]);
    await providerApp.launch('notifications');
    await providerApp.getByRole('button', { name: /Lena Brandt invited you/ }).click();
    await sendProposal(providerApp, getFutureDate(context, 20));
  });

  await test.step('the requester accepts', async () => {
    await app.getByRole('button', { name: /^1 proposal/ }).click();
    await app.getByRole('button', { name: /^Hiro Tanaka, Pending/ }).click();
    await acceptProposal(app);
  });

  await providerApp.launch('collaborations');
  await expect(providerApp.getByRole('button', { name: new RegExp(TITLE) })).toBeVisible();
});

test('researcher filters survive a restart', async ({ server, openApp }) => {
  const methods = ['X-ray diffraction'];
  await createUser(server.context, { displayName: 'Hiro Tanaka', methods, country: 'JP' });
  await createUser(server.context, { displayName: 'Lena Brandt', methods, country: 'SE' });
  await createUser(server.context, { displayName: 'Yui Sato', country: 'JP' });
  const link = 'search?scope=researchers';
  const app = await openApp({ user: await createUser(server.context), link });
  await app.getByRole('button', { name: 'Filters' }).click();
  await addTag(app, 'Method', 'X-ray diffraction');
  await app.getByRole('searchbox', { name: /countr/i }).fill('Jap');
  await app.getByRole('button', { name: 'Japan', exact: true }).click();
  await app.getByRole('button', { name: 'Show results' }).click();

  await app.launch(link);

  await expect(app.getByRole('button', { name: 'Filters, 2 active' })).toBeVisible();
  await expect(app.getByText(/^(Hiro Tanaka|Lena Brandt|Yui Sato)$/)).toHaveText(['Hiro Tanaka']);
});
