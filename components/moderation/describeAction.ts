import type { TFunction } from 'i18next';

import type { ModerationAction, ModerationCase } from '@/api/moderation';
import { formatNameAsObject } from '@/utils/formatNameAsObject';

/** Returns the text that states the effect of `action`, which for "hide" depends on `targetType`. */
export function describeAction(
  t: TFunction<'moderation'>,
  action: ModerationAction,
  targetType: ModerationCase['targetType'],
  name: string,
): string {
  if (action !== 'hide') {
    return t(`actions.${action}.message`, { name: formatNameAsObject(name) });
  }
  switch (targetType) {
    case 'user':
    case 'task':
    case 'proposal':
    case 'amendment':
      return t(`actions.hide.messages.${targetType}`);
    default:
      return t('actions.hide.messages.other');
  }
}
