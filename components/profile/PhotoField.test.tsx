import { screen } from '@testing-library/react-native';

import {
  FakeXmlHttpRequest,
  installFakeXmlHttpRequest,
  waitForUpload,
} from '@/test/FakeXmlHttpRequest';
import { createMe } from '@/test/fixtures/users';
import { pressButton } from '@/test/pressButton';
import { renderScreen } from '@/test/renderScreen';

import { PhotoField } from './PhotoField';

beforeEach(installFakeXmlHttpRequest);

async function addPhoto(size = 3) {
  const file = {
    name: 'me.jpg',
    mimeType: 'image/jpeg',
    size,
    readBytes: async () => new Uint8Array(3),
  };
  const filePicker = { pickDocument: jest.fn(), pickImage: jest.fn(async () => file) };
  await renderScreen(PhotoField, { services: { filePicker } });
  await pressButton('Add photo');
  return filePicker;
}

test('PhotoField uploads a square crop', async () => {
  const { pickImage } = await addPhoto();

  await (await waitForUpload(0)).respond(200, createMe({ photoId: 'photo-1' }));

  expect(await screen.findByText('Photo saved')).toBeOnTheScreen();
  expect(pickImage).toHaveBeenCalledWith({ cropsToSquare: true });
});

test('PhotoField refuses more than 10 MB without a request', async () => {
  await addPhoto(11 * 2 ** 20);

  expect(await screen.findByText('A photo can be up to 10 MB')).toBeOnTheScreen();
  expect(FakeXmlHttpRequest.requests).toEqual([]);
});

test('PhotoField shows the refusal of an image, without a retry', async () => {
  await addPhoto();

  await (await waitForUpload(0)).respond(422, { code: 'invalid_input', message: 'It is damaged' });

  expect(await screen.findByText('It is damaged')).toBeOnTheScreen();
  expect(screen.queryByText('Try again')).toBeNull();
});

test('PhotoField retries a failed upload without opening the picker again', async () => {
  const { pickImage } = await addPhoto();
  await (await waitForUpload(0)).respond(500, { code: 'internal_error', message: 'It failed' });

  await pressButton('Try again');

  await waitForUpload(1);
  expect(pickImage).toHaveBeenCalledTimes(1);
});
