import type { Schemas } from '@/api';
import type { AuditEntry } from '@/api/moderation';
import type { IconName } from '@/ui/Icon';
import type { Hue } from '@/ui/theme';

export const TARGET_ICONS: Record<Schemas['ReportTargetType'], IconName> = {
  task: 'science',
  user: 'person',
  message: 'chat_bubble',
  proposal: 'description',
  review: 'rate_review',
  question: 'help',
  answer: 'reply',
  offering: 'biotech',
  amendment: 'edit_note',
  review_reply: 'reply',
  collaboration: 'handshake',
};

export const REASON_ICONS: Record<Schemas['ReportReason'], IconName> = {
  spam: 'campaign',
  harassment: 'warning',
  impersonation: 'badge',
  authorship_for_sale: 'payments',
  personal_data: 'lock',
  false_or_retaliatory: 'fact_check',
  other: 'more_horiz',
  found_by_staff: 'shield',
  profile_corrected: 'edit',
  unconfirmed_delivery: 'hourglass_top',
};

export const ACTION_APPEARANCE: Record<AuditEntry['action'], { icon: IconName; hue: Hue }> = {
  dismiss: { icon: 'check', hue: 'gray' },
  hide: { icon: 'visibility_off', hue: 'red' },
  restore: { icon: 'visibility', hue: 'mint' },
  suspend: { icon: 'person_off', hue: 'red' },
  reinstate: { icon: 'person_check', hue: 'mint' },
  merge_tag: { icon: 'link', hue: 'sky' },
  rename_tag: { icon: 'edit', hue: 'sky' },
  remove_tag: { icon: 'delete', hue: 'red' },
  remove_photo: { icon: 'delete', hue: 'red' },
  close_as_delivered: { icon: 'task_alt', hue: 'mint' },
};
