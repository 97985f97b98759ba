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
  const [openSheet, setOpenSheet] = useState<'ask' | 'answer' | null>(null);
  const [selectedQuestion, setSelectedQuestion] = useState<Question>();
  const closeSheet = (): void => setOpenSheet(null);

  return {
    sheets: (
      <>
        <AskSheet taskId={taskId} isOpen={openSheet === 'ask'} onClose={closeSheet} />
        {selectedQuestion && (
          <AnswerSheet
            key={selectedQuestion.id}
            question={selectedQuestion}
            isOpen={openSheet === 'answer'}
            onClose={closeSheet}
          />
        )}
      </>
    ),
    openAskSheet: () => setOpenSheet('ask'),
    openAnswerSheet: (question) => {
      setSelectedQuestion(question);
      setOpenSheet('answer');
    },
  };
}
