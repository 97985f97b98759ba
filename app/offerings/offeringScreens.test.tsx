import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { REFRESH_INTERVAL_MS } from '@/api/offerings';
import { FakeApi } from '@/test/FakeApi';
import { createOffering } from '@/test/fixtures/offerings';
import { pressButton } from '@/test/pressButton';
import { renderScreen } from '@/test/renderScreen';

import { OfferingFormScreen } from './OfferingFormScreen';
import { OfferingScreen } from './OfferingScreen';

const offering = createOffering();
const ownOffering = createOffering({ allowedActions: ['edit', 'delete'] });
const params = { offeringId: offering.id };

function createApi(response = offering) {
  return new FakeApi()
    .on('get', '/offerings/{id}', response)
    .on('get', '/tags', { items: [], nextCursor: null });
}

test('OfferingScreen opens the wizard prefilled and invited-only on Request', async () => {
  const { getCurrentRoute } = await renderScreen(OfferingScreen, { params, api: createApi() });

  await pressButton(`Request ${offering.title}`);

  expect(getCurrentRoute()).toMatchObject({
    name: 'TaskWizard',
    params: {
      prefill: {
        title: offering.title,
        techniques: offering.methods,
        instruments: offering.instruments,
        visibility: 'invited',
        invitees: [offering.owner],
      },
    },
  });
});

test('OfferingScreen has no Request button when the offering is unavailable', async () => {
  const api = createApi(createOffering({ isAvailable: false, allowedActions: ['report'] }));
  await renderScreen(OfferingScreen, { params, api });

  expect(await screen.findByText('Not available')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Request/ })).toBeNull();
});

test('OfferingScreen shows a change by the owner while it stays open', async () => {
  jest.useFakeTimers();
  const api = createApi();
  await renderScreen(OfferingScreen, { params, api });
  await screen.findByText('Available');

  api.on('get', '/offerings/{id}', createOffering({ isAvailable: false }));
  await act(() => jest.advanceTimersByTimeAsync(REFRESH_INTERVAL_MS));

  expect(await screen.findByText('Not available')).toBeOnTheScreen();
  jest.useRealTimers();
});

test('OfferingScreen opens Report for the offering', async () => {
  const { getCurrentRoute } = await renderScreen(OfferingScreen, { params, api: createApi() });

  await pressButton('Report offer');

  expect(getCurrentRoute()?.params).toEqual({ targetType: 'offering', targetId: offering.id });
});

test('OfferingScreen deletes an own offering after a confirmation', async () => {
  const api = createApi(ownOffering).on('delete', '/me/offerings/{id}', undefined);
  await renderScreen(OfferingScreen, { params, api });

  await pressButton('Delete offer');
  await pressButton('Delete');

  expect(await screen.findByText('Offer deleted')).toBeOnTheScreen();
  expect(api.getRequests('delete', '/me/offerings/{id}')).toHaveLength(1);
});

test('OfferingFormScreen sends only the changed property of an edit', async () => {
  const api = createApi(ownOffering).on('patch', '/me/offerings/{id}', ownOffering);
  await renderScreen(OfferingFormScreen, { params, api });

  await fireEvent.changeText(await screen.findByLabelText('Details'), 'Mondays too.');
  await pressButton('Save');

  await waitFor(() =>
    expect(api.getRequests('patch', '/me/offerings/{id}').map(({ body }) => body)).toEqual([
      { description: 'Mondays too.' },
    ]),
  );
});

test('OfferingFormScreen refuses a new offering without a field', async () => {
  const api = createApi();
  await renderScreen(OfferingFormScreen, { api });

  await pressButton('Save');

  expect(await screen.findByText(/at least one field/)).toBeOnTheScreen();
  expect(api.getRequests('post', '/me/offerings')).toEqual([]);
});
