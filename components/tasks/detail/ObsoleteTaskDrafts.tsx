import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Task } from '@/api/tasks';
import { ObsoleteDraftNotice } from '@/components/forms/ObsoleteDraftNotice';
import { useDraftExpiry } from '@/components/forms/useDraftExpiry';
import { useLostCreateLookup } from '@/components/forms/useLostCreateLookup';
import { NEW_PROPOSAL_DRAFT_PREFIX } from '@/components/proposals/proposalDraft';
import { ObsoleteAnswerDrafts } from '@/components/questions/ObsoleteAnswerDrafts';
import { getQuestionDraftId } from '@/components/questions/questionDrafts';

import { getTaskEditDraftId } from '../taskDrafts';

interface ObsoleteTaskDraftsProps {
  taskId: string;
  /** Absent if the task is unavailable. */
  task?: Task;
}

/** For a task that has ended or is unavailable: shows the user's unsent text, and expires a proposal draft. */
export function ObsoleteTaskDrafts({ taskId, task }: ObsoleteTaskDraftsProps): ReactElement {
  const { t } = useTranslation('questions');
  const questionDraftId = getQuestionDraftId(taskId);
  useDraftExpiry(NEW_PROPOSAL_DRAFT_PREFIX + taskId, true);
  useLostCreateLookup(questionDraftId, { sentMessage: t('ask.wentThrough') });
  return (
    <>
      <ObsoleteDraftNotice
        draftId={getTaskEditDraftId(taskId)}
        kind="taskEdit"
        fieldNames={['title', 'objective', 'deliverables', 'privateDetails']}
        sentTexts={task && [task.title, task.objective, task.deliverables, task.privateDetails]}
      />
      <ObsoleteDraftNotice draftId={questionDraftId} kind="question" fieldNames={['text']} />
      {!task && <ObsoleteAnswerDrafts taskId={taskId} questions={[]} />}
    </>
  );
}
