import { t } from 'i18next';

import type { Schemas } from '@/api';

/** Returns the text that stands in for a message, or its file, that is gone. */
export function getPlaceholder(message: Schemas['Message']): string | undefined {
  if (message.status === 'deleted') return t('messages:placeholder.deleted');
  if (message.hiddenReason) {
    return t('messages:placeholder.hiddenWithReason', { reason: message.hiddenReason });
  }
  if (message.status === 'hidden') return t('messages:placeholder.hidden');
  if (message.isAttachmentDeleted) return t('messages:placeholder.fileDeleted');
  return undefined;
}

export function describeMessage(message: Schemas['Message']): string {
  if (message.isAttachmentDeleted && message.body) {
    return t('messages:placeholder.fileDeletedWithCaption', { caption: message.body });
  }
  return getPlaceholder(message) ?? (message.body || message.attachment?.fileName) ?? '';
}
