import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { ImportPreview, ParsedPublication } from '@/api/publications';
import { createErrorResponse, createPendingReply, FakeApi } from '@/test/FakeApi';
import { createMe } from '@/test/fixtures/users';
import { renderScreen } from '@/test/renderScreen';

import { ImportPublicationsScreen } from './ImportPublicationsScreen';

function createItem(
  title: string,
  duplicateIn: ParsedPublication['duplicateIn'] = null,
): ParsedPublication {
  return {
    title,
    venue: '',
    year: 2020,
    doi: null,
    url: null,
    keywords: [],
    duplicateIn,
    addsDetails: false,
  };
}

function createApi(preview: Partial<ImportPreview>): FakeApi {
  return new FakeApi()
    .on('post', '/me/publications/parse', { items: [], skipped: [], ...preview })
    .on('post', '/me/publications/import', { importedCount: 1, duplicateCount: 0 })
    .on('get', '/me/tag-suggestions', { items: [] });
}

async function pressControl(name: string, role = 'button'): Promise<void> {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

async function pickFile(api: FakeApi, { size = 100, me = createMe() } = {}): Promise<void> {
  const file = {
    name: 'works.bib',
    mimeType: 'text/plain',
    size,
    readBytes: async () => new Uint8Array([64]),
  };
  const filePicker = { pickDocument: async () => file, pickImage: async () => null };
  await renderScreen(ImportPublicationsScreen, { api, me, services: { filePicker } });
  await pressControl('Choose a file');
}

test('ImportPublicationsScreen saves only the selected new works', async () => {
  const api = createApi({
    items: [createItem('Tides'), createItem('Waves'), createItem('Old', 'profile')],
  });
  await pickFile(api);

  await pressControl('Waves', 'checkbox');
  await pressControl('Add 1 publication');

  await waitFor(() =>
    expect(api.getRequests('post', '/me/publications/import')).toMatchObject([
      { body: { items: [{ title: 'Tides' }] } },
    ]),
  );
});

test('ImportPublicationsScreen saves a duplicate that adds details, also on a full profile', async () => {
  const api = createApi({ items: [{ ...createItem('Tides', 'profile'), addsDetails: true }] });
  await pickFile(api, { me: createMe({ publicationCount: 2000 }) });

  await pressControl('Update 1 publication');

  await waitFor(() =>
    expect(api.getRequests('post', '/me/publications/import')).toMatchObject([
      { body: { items: [{ title: 'Tides' }] } },
    ]),
  );
});

test('ImportPublicationsScreen lists an unreadable entry with its reason', async () => {
  await pickFile(
    createApi({ skipped: [{ line: 7, label: '@article{b,', reason: 'It has no title.' }] }),
  );

  expect(await screen.findByText('Line 7: It has no title.')).toBeOnTheScreen();
});

test('ImportPublicationsScreen shows progress between batches', async () => {
  const api = createApi({
    items: Array.from({ length: 300 }, (_, index) => createItem(`Study ${index}`)),
  });
  api.on('post', '/me/publications/import', ({ body }) =>
    body.items?.length === 250 ? { importedCount: 250, duplicateCount: 0 } : createPendingReply(),
  );
  await pickFile(api);

  await pressControl('Add 300 publications');

  expect(await screen.findByText('Added 250 of 300')).toBeOnTheScreen();
});

test('ImportPublicationsScreen disables saving when the selection exceeds the limit', async () => {
  await pickFile(createApi({ items: [createItem('Tides'), createItem('Waves')] }), {
    me: createMe({ publicationCount: 1999 }),
  });

  expect(await screen.findByRole('button', { name: 'Add 2 publications' })).toBeDisabled();
});

test('ImportPublicationsScreen refuses a file over 5 MB without uploading it', async () => {
  const api = createApi({});

  await pickFile(api, { size: 6_000_000 });

  expect(await screen.findByText(/over 5 MB/)).toBeOnTheScreen();
  expect(api.getRequests('post', '/me/publications/parse')).toEqual([]);
});

test('ImportPublicationsScreen keeps pasted text when the server refuses it', async () => {
  const api = new FakeApi().on(
    'post',
    '/me/publications/parse',
    createErrorResponse(422, { message: 'This is not BibTeX' }),
  );
  await renderScreen(ImportPublicationsScreen, { api });
  await fireEvent.changeText(await screen.findByLabelText('Or paste entries'), 'title,year');

  await pressControl('Preview pasted entries');

  expect(await screen.findByText('This is not BibTeX')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('title,year')).toBeOnTheScreen();
});

test('ImportPublicationsScreen offers the tags of the imported publications', async () => {
  const api = createApi({ items: [createItem('Tides')] }).on('get', '/me/tag-suggestions', {
    items: [{ kind: 'field', label: 'Oceanography', publicationCount: 1 }],
  });
  await pickFile(api);

  await pressControl('Add 1 publication');

  expect(
    await screen.findByRole('button', { name: 'Add Oceanography, in 1 publication' }),
  ).toBeOnTheScreen();
});
