import type { ReactElement } from 'react';

import type { Question } from '@/api/questions';
import { ObsoleteDraftNotice } from '@/components/forms/ObsoleteDraftNotice';
import { useDraftStore } from '@/stores/drafts';

import { getAnswerDraftId } from './questionDrafts';

interface ObsoleteAnswerDraftsProps {
  taskId: string;
  /** The questions that still exist, including every unanswered one. Their cards show their drafts. */
  questions: Question[];
}

/** Shows the user's drafts of answers to questions that were deleted or hidden. */
export function ObsoleteAnswerDrafts({
  taskId,
  questions,
}: ObsoleteAnswerDraftsProps): ReactElement {
  const drafts = useDraftStore((state) => state.drafts);
  const currentDraftIds = questions.map(({ id }) => getAnswerDraftId(taskId, id));
  const draftIds = Object.keys(drafts).filter(
    (id) => id.startsWith(getAnswerDraftId(taskId)) && !currentDraftIds.includes(id),
  );
  return (
    <>
      {draftIds.map((draftId) => (
        <ObsoleteDraftNotice key={draftId} draftId={draftId} kind="answer" fieldNames={['text']} />
      ))}
    </>
  );
}
