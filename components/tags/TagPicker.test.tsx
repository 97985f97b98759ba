import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import type { Schemas } from '@/api';
import { createErrorResponse, FakeApi } from '@/test/FakeApi';
import { createTag } from '@/test/fixtures/search';
import { renderComponent } from '@/test/renderScreen';

import { TagPicker } from './TagPicker';

function MethodPicker({ maxCount }: { maxCount: number }) {
  const [value, setValue] = useState<string[]>([]);
  const [text, setText] = useState('');
  return (
    <TagPicker
      text={text}
      onTextChange={setText}
      kind="method"
      label="Methods"
      value={value}
      onChange={setValue}
      maxCount={maxCount}
    />
  );
}

function createTagApi(tagsByText: Record<string, Schemas['Tag'][]>) {
  return new FakeApi().on('get', '/tags', ({ query }) => ({
    items: tagsByText[query.q ?? ''] ?? [],
    nextCursor: null,
  }));
}

async function openPicker(api: FakeApi, text = '', maxCount = 10) {
  await renderComponent(<MethodPicker maxCount={maxCount} />, { api });
  await fireEvent.press(screen.getByRole('button', { name: 'Add to Methods' }));
  await fireEvent.changeText(screen.getByLabelText('Search Methods'), text);
}

test('TagPicker offers popular tags with their user counts before typing', async () => {
  await openPicker(createTagApi({ '': [createTag()] }));

  expect(await screen.findByText('38 people')).toBeOnTheScreen();
});

test('TagPicker adds the label of a typed alias and offers no custom tag', async () => {
  await openPicker(createTagApi({ pxrd: [createTag({ isExactMatch: true })] }), 'pxrd');
  const row = await screen.findByRole('button', { name: /^X-ray diffraction/ });
  expect(screen.queryByText('Add “pxrd”')).toBeNull();

  await fireEvent.press(row);

  expect(await screen.findByRole('button', { name: 'Remove X-ray diffraction' })).toBeOnTheScreen();
});

test('TagPicker adds nothing on return when the alias is ambiguous', async () => {
  const candidateTags = ['Scanning electron microscopy', 'Structural equation modelling'].map(
    (label) => createTag({ label, isExactMatch: true }),
  );
  await openPicker(createTagApi({ SEM: candidateTags }), 'SEM');
  await screen.findByText(/can mean several things/);

  await fireEvent(screen.getByLabelText('Search Methods'), 'submitEditing');

  expect(screen.queryByRole('button', { name: /^Remove/ })).toBeNull();
});

test('TagPicker adds a custom tag when the suggestions fail to load', async () => {
  await openPicker(new FakeApi().on('get', '/tags', createErrorResponse(422)), 'Moth counts');

  await fireEvent.press(await screen.findByRole('button', { name: 'Add “Moth counts”' }));

  expect(screen.getByRole('button', { name: 'Remove Moth counts' })).toBeOnTheScreen();
});

test('TagPicker closes and offers no more tags at maxCount', async () => {
  await openPicker(createTagApi({ '': [createTag()] }), '', 1);

  await fireEvent.press(await screen.findByRole('button', { name: /^X-ray diffraction/ }));

  expect(screen.queryByLabelText('Search Methods')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Add to Methods' })).toBeNull();
});

test('TagPicker removes a tag when its chip is pressed', async () => {
  const onChange = jest.fn();
  await renderComponent(
    <TagPicker
      kind="method"
      label="Methods"
      value={['R', 'C']}
      onChange={onChange}
      text=""
      onTextChange={jest.fn()}
      maxCount={5}
    />,
  );

  await fireEvent.press(screen.getByRole('button', { name: 'Remove R' }));

  expect(onChange).toHaveBeenCalledWith(['C']);
});

async function pressReturn() {
  await fireEvent(screen.getByLabelText('Search Methods'), 'submitEditing');
}

test.each([
  ['Laser', 'Metal 3D printer'],
  ['Urology', 'Neurology'],
  ['Coding', 'Amplicon sequencing'],
])('TagPicker adds the typed %j on return, not the suggested %j', async (text, label) => {
  await openPicker(createTagApi({ [text]: [createTag({ label })] }), text);
  await screen.findByText(label);

  await pressReturn();

  expect(screen.getByRole('button', { name: `Remove ${text}` })).toBeOnTheScreen();
});

test('TagPicker adds the exact match when return precedes the suggestions', async () => {
  await openPicker(createTagApi({ pxrd: [createTag({ isExactMatch: true })] }), 'pxrd');

  await pressReturn();

  expect(await screen.findByRole('button', { name: 'Remove X-ray diffraction' })).toBeOnTheScreen();
});

test('TagPicker replaces a chosen tag that is typed again with other capitals', async () => {
  await openPicker(createTagApi({}), 'nanosims 50l');
  await fireEvent.press(await screen.findByRole('button', { name: 'Add “nanosims 50l”' }));
  await fireEvent.changeText(screen.getByLabelText('Search Methods'), 'NanoSIMS 50L');

  await fireEvent.press(await screen.findByRole('button', { name: 'Add “NanoSIMS 50L”' }));

  expect(screen.getByRole('button', { name: /^Remove/ })).toHaveAccessibleName(
    'Remove NanoSIMS 50L',
  );
});

test('TagPicker does not call tags popular that nobody uses', async () => {
  await openPicker(createTagApi({ '': [createTag({ userCount: 0 })] }));

  expect(await screen.findByText('Widely used methods')).toBeOnTheScreen();
});
