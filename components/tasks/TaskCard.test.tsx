import { screen } from '@testing-library/react-native';

import { createTask } from '@/test/fixtures/tasks';
import { renderComponent } from '@/test/renderScreen';

import { TaskCard } from './TaskCard';

const renderCard = (overrides) => renderComponent(<TaskCard task={createTask(overrides)} />);

test.each([
  ['the fields when nothing matches', [], 'Botany, Geology'],
  ['a shared field before a shared method', ['Microscopy', 'Geology'], 'Geology, Microscopy'],
  ['a field before the match when only a method is shared', ['Microscopy'], 'Botany, Microscopy'],
])('TaskCard lists %s', async (_description, sharedTags, expectedText) => {
  await renderCard({ fields: ['Botany', 'Geology'], techniques: ['Microscopy'], sharedTags });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('TaskCard counts the fields that do not fit its line', async () => {
  await renderCard({ fields: ['Botany', 'Geology', 'History', 'Law'], sharedTags: [] });

  expect(screen.getByText('+2')).toBeOnTheScreen();
});

test('TaskCard shows an objective of several paragraphs as running text', async () => {
  await renderCard({ objective: 'Twelve films.\n\nOne run.' });

  expect(screen.getByText('Twelve films. One run.', { normalizer: String })).toBeOnTheScreen();
});

test('TaskCard says what is offered', async () => {
  await renderCard({ openTo: ['coauthorship', 'paid_work'] });

  expect(screen.getByText('Co-authorship · Paid work')).toBeOnTheScreen();
});

test('TaskCard counts the offers that do not fit its line', async () => {
  await renderCard({ openTo: ['coauthorship', 'acknowledgement', 'paid_work'] });

  expect(screen.getByText('Co-authorship · Acknowledgement +1')).toBeOnTheScreen();
});

test('TaskCard says how the work happens', async () => {
  await renderCard({ workMode: 'samples_by_post', country: 'SE' });

  expect(screen.getByText('By post · Sweden')).toBeOnTheScreen();
});
