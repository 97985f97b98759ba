import '@/locales/i18n';
import { createMessage } from '@/test/fixtures/messages';

import { describeMessage, getPlaceholder } from './describeMessage';

test.each(['', 'The first run'])(
  'getPlaceholder says that the file was deleted when the caption is "%s"',
  (body) => {
    const message = createMessage(1, { body, isAttachmentDeleted: true });

    expect(getPlaceholder(message)).toBe('This file was deleted');
  },
);

test('describeMessage gives the deletion of a file before its caption', () => {
  const message = createMessage(1, { body: 'The first run', isAttachmentDeleted: true });

  expect(describeMessage(message)).toBe('This file was deleted · The first run');
});
