import { useState, type ReactElement } from 'react';

import type { Question } from '@/api/questions';

import { AnswerSheet, AskSheet } from './QuestionSheets';

interface QuestionSheets {
  /** Render it once on the screen. */
  sheets: ReactElement;
  openAskSheet(): void;
  openAnswerSheet(question: Question): void;
}

export function useQuestionSheets(taskId: string): QuestionSheets {
  const [openSheet, setOpenSheet] = useState<'ask' | Question>();
  const closeSheet = (): void => setOpenSheet(undefined);

  return {
    sheets: (
      <>
        {openSheet === 'ask' && <AskSheet taskId={taskId} onClose={closeSheet} />}
        {typeof openSheet === 'object' && (
          <AnswerSheet key={openSheet.id} question={openSheet} onClose={closeSheet} />
        )}
      </>
    ),
    openAskSheet: () => setOpenSheet('ask'),
    openAnswerSheet: setOpenSheet,
  };
}
