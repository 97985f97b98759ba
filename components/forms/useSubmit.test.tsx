import { useNavigation } from '@react-navigation/native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useRequestEmailChange } from '@/api/account';
import { StackFormScreen } from '@/components/common/StackScreen';
import { getDraft } from '@/stores/drafts';
import { createErrorResponse, FakeApi } from '@/test/FakeApi';
import { pressButton } from '@/test/pressButton';
import { renderScreen } from '@/test/renderScreen';

import { FormTextField } from './FormTextField';
import { SubmitButton } from './SubmitButton';
import { useDraftForm } from './useDraftForm';
import { useSubmit } from './useSubmit';

function ExampleForm() {
  const navigation = useNavigation();
  const form = useDraftForm('example', { email: '' });
  const submission = useSubmit(form, useRequestEmailChange(), {
    buildInput: ({ email }) => email,
    onSuccess: () => navigation.goBack(),
  });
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

async function renderForm(reply, text = 'abc') {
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

test('useSubmit deletes the draft after a success', async () => {
  const { getCurrentRoute } = await renderForm(undefined);

  await pressButton('Save');

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Tabs'));
  expect(getDraft('example')).toBeUndefined();
});

test('useSubmit keeps text that is typed while the request is in flight', async () => {
  const response = Promise.withResolvers();
  const { getCurrentRoute } = await renderForm(() => response.promise);
  await pressButton('Save');
  await fireEvent.changeText(screen.getByLabelText('Email'), 'xyz');

  await act(async () => response.resolve(undefined));

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Tabs'));
  expect(getDraft('example')?.values).toEqual({ email: 'xyz' });
});

test('useSubmit keeps the draft when a 401 ends the session', async () => {
  await renderForm(createErrorResponse(401));

  await pressButton('Save');

  await waitFor(() => expect(screen.queryByLabelText('Email')).toBeNull());
  expect(getDraft('example')?.values).toEqual({ email: 'abc' });
});
