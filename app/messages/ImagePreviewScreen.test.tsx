import { fireEvent, screen } from '@testing-library/react-native';

import { FakeApi } from '@/test/FakeApi';
import { createAttachment } from '@/test/fixtures/messages';
import { renderScreen } from '@/test/renderScreen';
import { setOnline } from '@/test/session';

import { ImagePreviewScreen } from './ImagePreviewScreen';

async function renderImage() {
  const attachment = createAttachment({ fileName: 'gel.png', isImage: true });
  const api = new FakeApi().on('get', '/attachments/{id}', attachment);
  await renderScreen(ImagePreviewScreen, { params: { attachmentId: attachment.id }, api });
  return screen.findByLabelText('gel.png');
}

async function failImage(isOnline: boolean) {
  const image = await renderImage();
  await setOnline(isOnline);
  await fireEvent(image, 'error', { nativeEvent: { error: 'failed' } });
}

test('ImagePreviewScreen does not blame the connection for an image that fails online', async () => {
  await failImage(true);

  expect(screen.getByText(/^It may be damaged/)).toBeOnTheScreen();
  expect(screen.queryByText(/connection/)).toBeNull();
});

test('ImagePreviewScreen names the connection for an image that fails offline', async () => {
  await failImage(false);

  expect(screen.getByText(/connection/)).toBeOnTheScreen();
});

test('ImagePreviewScreen puts a backdrop behind an image that has loaded', async () => {
  const image = await renderImage();

  await fireEvent(image, 'load', { nativeEvent: { source: { width: 1600, height: 900 } } });

  expect(screen.getByTestId('image-backdrop', { includeHiddenElements: true })).toBeOnTheScreen();
});
