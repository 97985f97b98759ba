import { updateListItem } from './cache/updates';
import { client } from './client';
import type { Schemas } from './types';
import { usePagedList } from './usePagedList';
import { useWrite, type Write } from './useWrite';

export type Question = Schemas['Question'];

export type QuestionList = ReturnType<typeof usePagedList<'/tasks/{id}/questions'>>;

export function useQuestions(taskId: string): QuestionList {
  return usePagedList('/tasks/{id}/questions', { path: { id: taskId } });
}

/** The server returns them only to the owner and their askers. An undefined `taskId` disables the request. */
export function useUnansweredQuestions(taskId: string | undefined): QuestionList {
  return usePagedList(
    '/tasks/{id}/questions',
    taskId === undefined ? null : { path: { id: taskId }, query: { status: 'unanswered' } },
  );
}

export function useAskQuestion(taskId: string): Write<string, Question> {
  return useWrite(
    (body: string, headers) =>
      client.POST('/tasks/{id}/questions', {
        params: { path: { id: taskId } },
        body: { body },
        headers,
      }),
    { action: 'sendQuestion', changes: ['task'] },
  );
}

export function useAnswerQuestion(id: string): Write<string, Question> {
  return useWrite(
    (answer: string, headers) =>
      client.POST('/questions/{id}/answer', {
        params: { path: { id } },
        body: { answer },
        headers,
      }),
    {
      action: 'sendAnswer',
      changes: ['task'],
      updateCache: (question) => updateListItem(['/tasks/{id}/questions'], id, question),
    },
  );
}

export function useDeleteQuestion(id: string): Write {
  return useWrite(() => client.DELETE('/questions/{id}', { params: { path: { id } } }), {
    action: 'delete',
    changes: ['task'],
  });
}
