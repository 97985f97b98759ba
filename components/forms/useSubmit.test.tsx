import { useNavigation } from '@react-navigation/native';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { useRequestEmailChange } from '@/api/account';
import { StackFormScreen } from '@/components/common/StackScreen';
import { createErrorResponse, FakeApi } from '@/test/FakeApi';
import { pressButton } from '@/test/pressButton';
import { renderScreen } from '@/test/renderScreen';

import { FormTextField } from './FormTextField';
import { SubmitButton } from './SubmitButton';
import { useDiscardGuard } from './useDiscardGuard';
import { useSubmit } from './useSubmit';

function ExampleForm() {
  const navigation = useNavigation();
  const form = useForm({ mode: 'onTouched', defaultValues: { email: '' } });
  const submission = useSubmit(form, useRequestEmailChange(), {
    buildInput: ({ email }) => email,
    onSuccess: () => navigation.goBack(),
  });
  useDiscardGuard(form);
  return (
    <StackFormScreen footer={<SubmitButton submission={submission} label="Save" />}>
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        limits={{ minLength: 2, maxLength: 3 }}
      />
    </StackFormScreen>
  );
}

async function renderForm(reply: Response | Error | undefined, text = 'abc') {
  const api = new FakeApi().on('post', '/me/email/code', reply);
  const { getCurrentRoute } = await renderScreen(ExampleForm, { api });
  await fireEvent.changeText(screen.getByLabelText('Email'), text);
  return { api, getCurrentRoute };
}

test('FormTextField refuses text over the limit', async () => {
  await renderForm(undefined, 'abcd');

  await pressButton('Save');

  expect(await screen.findByText('Use at most 3 characters')).toBeOnTheScreen();
});

test('FormTextField counts code points after trimming', async () => {
  const { api } = await renderForm(undefined, ' 🧪🧪🧪 ');

  await pressButton('Save');

  await waitFor(() => expect(api.getRequests('post', '/me/email/code')).toHaveLength(1));
});

test('useSubmit shows a server error on its field', async () => {
  await renderForm(createErrorResponse(422, { fieldErrors: { email: 'Not allowed' } }));

  await pressButton('Save');

  await waitFor(() =>
    expect(screen.getByLabelText('Email')).toHaveProp('accessibilityHint', 'Not allowed'),
  );
});

test('useSubmit shows the error of a property that the form lacks', async () => {
  await renderForm(createErrorResponse(422, { fieldErrors: { deviceName: 'Name too long' } }));

  await pressButton('Save');

  expect(await screen.findByText('Name too long')).toBeOnTheScreen();
});

test('useSubmit keeps the Idempotency-Key when the form is edited after a lost response', async () => {
  const { api } = await renderForm(new Error('Connection reset'));
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Retry' });

  await fireEvent.changeText(screen.getByLabelText('Email'), 'xyz');
  await pressButton('Retry');

  await waitFor(() => expect(api.getRequests('post', '/me/email/code')).toHaveLength(2));
  const [firstKey, secondKey] = api
    .getRequests('post', '/me/email/code')
    .map(({ headers }) => headers.get('Idempotency-Key'));
  expect(firstKey).toEqual(expect.any(String));
  expect(secondKey).toBe(firstKey);
});

test('useDiscardGuard keeps the edits when the user declines to discard them', async () => {
  await renderForm(undefined);

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(await screen.findByLabelText('Email')).toHaveDisplayValue('abc');
});

test('useDiscardGuard leaves the screen when the user discards the edits', async () => {
  const { getCurrentRoute } = await renderForm(undefined);

  await pressButton('Back');
  await pressButton('Discard');

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Tabs'));
});

test('useDiscardGuard does not ask after a successful submission', async () => {
  const { getCurrentRoute } = await renderForm(undefined);

  await pressButton('Save');

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Tabs'));
});
