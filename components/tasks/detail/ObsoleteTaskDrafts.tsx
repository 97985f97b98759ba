import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Task } from '@/api/tasks';
import { ObsoleteDraftNotice } from '@/components/forms/ObsoleteDraftNotice';
import { useDraftExpiry } from '@/components/forms/useDraftExpiry';
import { useLostCreateLookup } from '@/components/forms/useLostCreateLookup';
import { NEW_PROPOSAL_DRAFT_PREFIX } from '@/components/proposals/proposalDraft';
import { getQuestionDraftId } from '@/components/questions/questionDrafts';

import { getTaskEditDraftId } from '../taskDrafts';

/** For a task that has ended: shows the user's unsent edit and question, and expires a proposal draft. */
export function ObsoleteTaskDrafts({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation('questions');
  const questionDraftId = getQuestionDraftId(task.id);
  useDraftExpiry(NEW_PROPOSAL_DRAFT_PREFIX + task.id, true);
  useLostCreateLookup(questionDraftId, { sentMessage: t('ask.wentThrough') });
  return (
    <>
      <ObsoleteDraftNotice
        draftId={getTaskEditDraftId(task.id)}
        kind="taskEdit"
        fieldNames={['title', 'objective', 'deliverables', 'privateDetails']}
        sentTexts={[task.title, task.objective, task.deliverables, task.privateDetails]}
      />
      <ObsoleteDraftNotice draftId={questionDraftId} kind="question" fieldNames={['text']} />
    </>
  );
}
