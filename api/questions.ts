import type { PathPattern } from './cache/updates';
import type { Schemas } from './types';
import { usePagedList } from './usePagedList';

export type Question = Schemas['Question'];

export type QuestionList = ReturnType<typeof usePagedList<'/tasks/{id}/questions'>>;

export const QUESTION_DEPENDENT_PATHS: PathPattern[] = ['/tasks/{id}/questions', '/me/tasks'];

export function useQuestions(taskId: string): QuestionList {
  return usePagedList('/tasks/{id}/questions', { path: { id: taskId } });
}
