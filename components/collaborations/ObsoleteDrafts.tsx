import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Collaboration } from '@/api/collaborations';
import { ObsoleteDraftNotice } from '@/components/forms/ObsoleteDraftNotice';
import { useLostCreateLookup } from '@/components/forms/useLostCreateLookup';
import { useDraftStore } from '@/stores/drafts';

import {
  getAmendmentDraftId,
  getCancellationDraftId,
  getMilestoneDraftId,
  getReviewDraftId,
  getStatementDraftId,
} from './collaborationDrafts';
import { canWriteReview } from './describeCollaboration';

/** The user's drafts that the end of the collaboration, a milestone, an escalation or a review made unsendable. */
export function ObsoleteDrafts({ collaboration }: { collaboration: Collaboration }): ReactElement {
  const { t } = useTranslation('collaborations');
  const { id, status, milestones, cancellation, escalation, allowedActions, viewerReview } =
    collaboration;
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
  const isReviewObsolete = hasEnded && !canWriteReview(collaboration);
  useLostCreateLookup(getReviewDraftId(id), { sentMessage: t('reviewForm.wentThrough') });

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
            sentTexts={[cancellation?.reason]}
          />
        </>
      )}
      {isStatementObsolete && (
        <ObsoleteDraftNotice
          draftId={getStatementDraftId(id)}
          kind="statement"
          fieldNames={['details']}
          sentTexts={[escalation?.viewerStatement]}
        />
      )}
      {isReviewObsolete && (
        <ObsoleteDraftNotice
          draftId={getReviewDraftId(id)}
          kind="review"
          fieldNames={['comment']}
          sentTexts={[viewerReview?.comment]}
        />
      )}
    </>
  );
}
