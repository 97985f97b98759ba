import { screen } from '@testing-library/react-native';
import { useForm, useWatch } from 'react-hook-form';

import { FakeApi } from '@/test/FakeApi';
import { pressButton } from '@/test/pressButton';
import { renderComponent } from '@/test/renderScreen';
import { Text } from '@/ui/Text';

import { TextTagSuggestions } from './TextTagSuggestions';

const FIELDS = {
  field: { name: 'fields', maxCount: 2 },
  method: { name: 'methods', maxCount: 5 },
  instrument: { name: 'instruments', maxCount: 5 },
} as const;

function TagForm() {
  const defaultValues: Record<'fields' | 'methods' | 'instruments', string[]> = {
    fields: ['Ecology'],
    methods: [],
    instruments: [],
  };
  const form = useForm({ defaultValues });
  const [fields, methods] = useWatch({ control: form.control, name: ['fields', 'methods'] });
  return (
    <>
      <TextTagSuggestions form={form} texts={['Title', 'Objective']} fields={FIELDS} />
      <Text>{`${fields.join()} | ${methods.join()}`}</Text>
    </>
  );
}

async function renderSuggestions() {
  const api = new FakeApi().on('post', '/tags/suggestions', {
    items: [
      { kind: 'method', label: 'PCR' },
      { kind: 'field', label: 'Ecology' },
      { kind: 'field', label: 'Soil science' },
      { kind: 'field', label: 'Mycology' },
    ],
  });
  await renderComponent(<TagForm />, { api });
  await screen.findByText('From what you wrote');
}

test('TextTagSuggestions adds nothing without a tap', async () => {
  await renderSuggestions();

  expect(screen.getByText('Ecology |')).toBeOnTheScreen();
});

test('TextTagSuggestions does not offer a chosen tag', async () => {
  await renderSuggestions();

  expect(screen.queryByRole('button', { name: 'Add Ecology' })).toBeNull();
});

test('TextTagSuggestions adds a tapped tag to the list of its kind', async () => {
  await renderSuggestions();

  await pressButton('Add PCR');

  expect(screen.getByText('Ecology | PCR')).toBeOnTheScreen();
});

test('TextTagSuggestions adds all tags up to the limit of each list', async () => {
  await renderSuggestions();

  await pressButton('Add all');

  expect(screen.getByText('Ecology,Soil science | PCR')).toBeOnTheScreen();
});
