import { t } from 'i18next';

import type { Schemas } from '@/api';

/** Returns the text that stands in for a message whose content is gone. */
export function getPlaceholder(message: Schemas['Message']): string | undefined {
  if (message.status === 'deleted') return t('messages:placeholder.deleted');
  if (message.hiddenReason) {
    return t('messages:placeholder.hiddenWithReason', { reason: message.hiddenReason });
  }
  if (message.status === 'hidden') return t('messages:placeholder.hidden');
  if (!message.body && !message.attachment) return t('messages:placeholder.fileDeleted');
  return undefined;
}

export function describeMessage(message: Schemas['Message']): string {
  return getPlaceholder(message) ?? (message.body || message.attachment?.fileName) ?? '';
}
