import { t } from 'i18next';

import type { Collaboration, CollaborationSummary } from '@/api/collaborations';
import { formatDate, getDaysUntil } from '@/utils/dates';

type AnyCollaboration = Collaboration | CollaborationSummary;

/** "Due 12 Feb", "Was due 2 Jan", "Completed 2 Dec", "Cancelled 14 Nov" and so on. */
export function formatStatusDate({
  dueDate,
  completedAt,
  cancelledAt,
  deliveredAt,
}: AnyCollaboration): string {
  if (deliveredAt) return t('collaborations:dates.delivered', { date: formatDate(deliveredAt) });
  if (completedAt) return t('collaborations:dates.completed', { date: formatDate(completedAt) });
  if (cancelledAt) return t('collaborations:dates.cancelled', { date: formatDate(cancelledAt) });
  const key = getDaysUntil(dueDate) < 0 ? 'overdue' : 'active';
  return t(`collaborations:dates.${key}`, { date: formatDate(dueDate) });
}

export function isAwaitingPartner({ allowedActions }: AnyCollaboration): boolean {
  return allowedActions.includes('withdraw_confirmation');
}

export function canWriteReview({ allowedActions }: AnyCollaboration): boolean {
  return allowedActions.includes('review') || allowedActions.includes('edit_review');
}

/** Only meaningful when `canWriteReview` is false. */
export function getReviewUnavailableReason({
  status,
  viewerReview,
  partner,
}: Collaboration): 'active' | 'cancelled' | 'released' | 'deleted' | 'closed' {
  if (status !== 'completed') return status;
  if (viewerReview?.releasedAt) return 'released';
  return partner.id === null ? 'deleted' : 'closed';
}
