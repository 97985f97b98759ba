import { act, fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { client } from '@/api/client';
import { saveInterruptedForm, useInterruptedFormsStore } from '@/stores/interruptedForms';
import { createErrorResponse, FakeApi } from '@/test/FakeApi';
import { renderScreen } from '@/test/renderScreen';

import { FormTextField } from './FormTextField';
import { useDiscardGuard } from './useDiscardGuard';
import { useFormRecovery } from './useFormRecovery';

function ExampleForm() {
  const form = useForm({ defaultValues: { name: 'Ada', bio: '' } });
  useDiscardGuard(form);
  useFormRecovery(form, 'example');
  return (
    <>
      <FormTextField control={form.control} name="name" label="Name" limits={{}} />
      <FormTextField control={form.control} name="bio" label="Bio" limits={{}} />
    </>
  );
}

test('useFormRecovery saves only the edited fields when a 401 ends the session', async () => {
  await renderScreen(ExampleForm, {
    api: new FakeApi().on('get', '/me', createErrorResponse(401)),
  });
  await fireEvent.changeText(screen.getByLabelText('Bio'), 'I study pigments.');

  await act(() => client.GET('/me').catch(() => undefined));

  expect(useInterruptedFormsStore.getState().forms).toEqual({
    example: { bio: 'I study pigments.' },
  });
});

test('useFormRecovery restores the edits of its own form id, once', async () => {
  await renderScreen(ExampleForm, {
    beforeRender: () => {
      saveInterruptedForm('example', { bio: 'I study pigments.' });
      saveInterruptedForm('other', { name: 'Grace' });
    },
  });

  expect(screen.getByLabelText('Bio')).toHaveDisplayValue('I study pigments.');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ada');
  expect(Object.keys(useInterruptedFormsStore.getState().forms)).toEqual(['other']);
});
