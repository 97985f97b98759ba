import { fireEvent, screen } from '@testing-library/react-native';

import type { Schemas } from '@/api';
import { createErrorResponse, FakeApi } from '@/test/FakeApi';
import { REPORTED_USER } from '@/test/fixtures/moderation';
import { renderScreen } from '@/test/renderScreen';

import { ReportScreen } from './ReportScreen';

const params = { targetType: 'task', targetId: 'task-1' } as const;

const REPORT: Schemas['Report'] = {
  ...params,
  id: 'report-1',
  reason: 'spam',
  status: 'open',
  createdAt: '2027-01-05T09:00:00.000Z',
  blockableUser: REPORTED_USER,
};

async function sendSpamReport(): Promise<void> {
  await fireEvent.press(screen.getByRole('radio', { name: 'Spam' }));
  await fireEvent.changeText(screen.getByPlaceholderText(/helps us/), 'An advertisement.');
  await fireEvent.press(screen.getByRole('button', { name: 'Send report' }));
}

test('ReportScreen says that the report of a task includes its private details', async () => {
  await renderScreen(ReportScreen, { params });

  expect(screen.getByText(/any private details and files/)).toBeOnTheScreen();
});

test('ReportScreen asks for a reason when none is chosen', async () => {
  const api = new FakeApi();
  await renderScreen(ReportScreen, { params, api });

  await fireEvent.press(screen.getByRole('button', { name: 'Send report' }));

  expect(await screen.findByText('Choose a reason')).toBeOnTheScreen();
  expect(api.getRequests('post', '/reports')).toEqual([]);
});

test('ReportScreen sends the reason and details, then offers to block the author', async () => {
  const api = new FakeApi().on('post', '/reports', REPORT);
  await renderScreen(ReportScreen, { params, api });

  await sendSpamReport();

  expect(await screen.findByRole('button', { name: 'Block Victor Hale' })).toBeOnTheScreen();
  expect(api.getRequests('post', '/reports')).toMatchObject([
    { body: { ...params, reason: 'spam', details: 'An advertisement.' } },
  ]);
});

test('ReportScreen offers no block when the author cannot be blocked', async () => {
  const api = new FakeApi().on('post', '/reports', { ...REPORT, blockableUser: null });
  await renderScreen(ReportScreen, { params, api });

  await sendSpamReport();

  expect(await screen.findByText('Thanks for telling us')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Block/ })).toBeNull();
});

test('ReportScreen keeps the details and shows the refusal when the report is a duplicate', async () => {
  const api = new FakeApi().on(
    'post',
    '/reports',
    createErrorResponse(409, { message: 'Already reported' }),
  );
  await renderScreen(ReportScreen, { params, api });

  await sendSpamReport();

  expect(await screen.findByText('Already reported')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('An advertisement.')).toBeOnTheScreen();
});
