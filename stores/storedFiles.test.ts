import { eraseSession, restoreSession } from '@/api/session';
import { setUpSession } from '@/test/session';

import { deleteDraft, saveDraft } from './drafts';
import { storeFile } from './storedFiles';

async function setUpDraftWithFile() {
  const services = await setUpSession();
  const file = await storeFile(services.fileStore, {
    name: 'scan.csv',
    mimeType: 'text/csv',
    size: 1,
    readBytes: async () => new Uint8Array(1),
  });
  saveDraft('form', { values: { files: [file] } });
  return { services, file };
}

test('restoreSession keeps a file that a draft holds', async () => {
  const { services, file } = await setUpDraftWithFile();

  await restoreSession(services);

  expect(await services.fileStore.listFileIds()).toEqual([file.id]);
});

test('restoreSession deletes the file of a deleted draft', async () => {
  const { services } = await setUpDraftWithFile();
  deleteDraft('form');

  await restoreSession(services);

  expect(await services.fileStore.listFileIds()).toEqual([]);
});

test('eraseSession deletes every stored file', async () => {
  const { services } = await setUpDraftWithFile();

  await eraseSession(services);

  expect(await services.fileStore.listFileIds()).toEqual([]);
});
