import { screen } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { getDraft, saveDraft } from '@/stores/drafts';
import { pressButton } from '@/test/pressButton';
import { renderComponent } from '@/test/renderScreen';
import { addDays, getToday } from '@/utils/dates';

import { TaskWizard } from '../wizard/TaskWizard';

function renderTimelineStep(values = {}) {
  return renderComponent(<TaskWizard onPublished={jest.fn()} />, {
    beforeRender: () =>
      saveDraft('newTask', { values: { title: 'Raman maps', ...values }, step: 'timeline' }),
  });
}

test('the start date is today by default', async () => {
  await renderTimelineStep();

  expect(
    screen.getByLabelText(`Start date, ${dayjs().format('ddd D MMM YYYY')}`),
  ).toBeOnTheScreen();
});

test('a draft does not store the default start date, which would pass overnight', async () => {
  await renderTimelineStep();

  await pressButton('2 weeks');

  expect(getDraft('newTask')?.values).toEqual({
    title: 'Raman maps',
    dueDate: addDays(getToday(), 14),
  });
});

test.each([
  ['2 weeks', '2099-02-14'],
  ['1 month', '2099-02-28'],
  ['3 months', '2099-04-30'],
])('the preset "%s" counts from the start date', async (label, expectedDate) => {
  await renderTimelineStep({ startDate: '2099-01-31' });

  await pressButton(label);

  expect(getDraft('newTask')?.values.dueDate).toBe(expectedDate);
});
