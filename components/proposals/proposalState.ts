import type { Proposal } from '@/api/proposals';

type DisplayStatus = Proposal['status'] | 'cancelled' | 'delivered';

/** An accepted proposal keeps its stored status when its collaboration is cancelled. */
export function getDisplayStatus({
  status,
  collaborationStatus,
  isDelivered,
}: Pick<Proposal, 'status' | 'collaborationStatus' | 'isDelivered'>): DisplayStatus {
  if (isDelivered) return 'delivered';
  return collaborationStatus === 'cancelled' ? 'cancelled' : status;
}

/** A proposal that is shown apart from its task can also be on hold. */
export function getChipStatus(proposal: Proposal): DisplayStatus | 'onHold' {
  return proposal.isOnHold ? 'onHold' : getDisplayStatus(proposal);
}

/** Returns the open successor of the task, unless the proposal itself was turned down or accepted. */
export function getResendTarget({
  declineCause,
  openNextTask,
}: Proposal): Proposal['openNextTask'] {
  return declineCause === null || declineCause === 'owner' ? null : openNextTask;
}

/** True if the owner has edited the task's deliverables since this pending proposal took them. */
export function hasOutdatedDeliverables({ status, task, deliverables }: Proposal): boolean {
  return status === 'pending' && task !== null && task.deliverables !== deliverables;
}
