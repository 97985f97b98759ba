import type { ReactElement } from 'react';

import type { Collaboration } from '@/api/collaborations';
import { ObsoleteDraftNotice } from '@/components/forms/ObsoleteDraftNotice';
import { useDraftStore } from '@/stores/drafts';

import {
  getAmendmentDraftId,
  getCancellationDraftId,
  getMilestoneDraftId,
  getStatementDraftId,
} from './collaborationDrafts';

/** The user's drafts that the end of the collaboration, a milestone or an escalation made unsendable. */
export function ObsoleteDrafts({ collaboration }: { collaboration: Collaboration }): ReactElement {
  const { id, status, milestones, cancellation, escalation, allowedActions } = collaboration;
  const drafts = useDraftStore((state) => state.drafts);
  const hasEnded = status !== 'active';
  const newMilestoneDraftId = getMilestoneDraftId(id);
  const editableDraftIds = hasEnded
    ? []
    : [
        newMilestoneDraftId,
        ...milestones.map((milestone) => getMilestoneDraftId(id, milestone.id)),
      ];
  const milestoneDraftIds = Object.keys(drafts).filter(
    (draftId) => draftId.startsWith(newMilestoneDraftId) && !editableDraftIds.includes(draftId),
  );
  const isStatementObsolete =
    (hasEnded || escalation !== null) &&
    !allowedActions.includes('escalate') &&
    !allowedActions.includes('give_statement');

  return (
    <>
      {milestoneDraftIds.map((draftId) => (
        <ObsoleteDraftNotice
          key={draftId}
          draftId={draftId}
          kind="milestone"
          fieldNames={['title']}
        />
      ))}
      {hasEnded && (
        <>
          <ObsoleteDraftNotice
            draftId={getAmendmentDraftId(id)}
            kind="amendment"
            fieldNames={['terms', 'deliverables', 'note']}
          />
          <ObsoleteDraftNotice
            draftId={getCancellationDraftId(id)}
            kind="cancellation"
            fieldNames={['reason']}
            sentText={cancellation?.reason}
          />
        </>
      )}
      {isStatementObsolete && (
        <ObsoleteDraftNotice
          draftId={getStatementDraftId(id)}
          kind="statement"
          fieldNames={['details']}
          sentText={escalation?.viewerStatement}
        />
      )}
    </>
  );
}
