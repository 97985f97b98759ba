import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Write } from '@/api';
import { limits } from '@/api/generated/limits';
import { useAnswerQuestion, useAskQuestion, type Question } from '@/api/questions';
import { DraftNotices } from '@/components/forms/DraftNotices';
import { FormTextField } from '@/components/forms/FormTextField';
import { HiddenProfileNotice } from '@/components/forms/HiddenProfileNotice';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { useDraftForm } from '@/components/forms/useDraftForm';
import { useSubmit } from '@/components/forms/useSubmit';
import { Card } from '@/ui/Card';
import { Notice } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { showToast } from '@/ui/Toast';

import { getAnswerDraftId, getQuestionDraftId } from './questionDrafts';

interface SheetProps {
  onClose(): void;
}

interface TextSheetProps extends SheetProps {
  mode: 'ask' | 'answer';
  draftId: string;
  question?: Question;
  write: Write<string>;
}

function TextSheet({ mode, draftId, question, write, onClose }: TextSheetProps): ReactElement {
  const { t } = useTranslation('questions');
  const form = useDraftForm(draftId, { text: '' });
  const submission = useSubmit(form, write, {
    buildInput: ({ text }) => text,
    create: mode === 'ask' ? { sentMessage: t('ask.wentThrough') } : undefined,
    onSuccess: () => {
      showToast(t(`${mode}.done`));
      onClose();
    },
  });

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t(`${mode}.title`, { name: question?.asker.displayName })}
    >
      {question && (
        <Card>
          <Text>{question.body}</Text>
        </Card>
      )}
      <HiddenProfileNotice />
      <DraftNotices form={form} />
      <FormTextField
        control={form.control}
        name="text"
        label={t(`${mode}.label`)}
        placeholder={t(`${mode}.placeholder`)}
        limits={mode === 'ask' ? limits.NewQuestion.body : limits.NewAnswer.answer}
        multiline
        minLines={3}
      />
      <Notice icon="public" variant="outlined">
        {t(`${mode}.notice`)}
      </Notice>
      <SubmitButton submission={submission} label={t(`${mode}.submit`)} />
    </Sheet>
  );
}

export function AskSheet({ taskId, ...sheetProps }: SheetProps & { taskId: string }): ReactElement {
  return (
    <TextSheet
      {...sheetProps}
      mode="ask"
      draftId={getQuestionDraftId(taskId)}
      write={useAskQuestion(taskId)}
    />
  );
}

export function AnswerSheet({
  question,
  ...sheetProps
}: SheetProps & { question: Question }): ReactElement {
  return (
    <TextSheet
      {...sheetProps}
      mode="answer"
      draftId={getAnswerDraftId(question.taskId, question.id)}
      question={question}
      write={useAnswerQuestion(question.id)}
    />
  );
}
