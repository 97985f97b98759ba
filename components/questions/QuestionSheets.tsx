import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Write } from '@/api';
import { limits } from '@/api/generated/limits';
import { useAnswerQuestion, useAskQuestion, type Question } from '@/api/questions';
import { FormTextField } from '@/components/forms/FormTextField';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { useFormRecovery } from '@/components/forms/useFormRecovery';
import { useSubmit } from '@/components/forms/useSubmit';
import { Card } from '@/ui/Card';
import { Notice } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { showToast } from '@/ui/Toast';

interface SheetProps {
  isOpen: boolean;
  onClose(): void;
}

interface TextSheetProps extends SheetProps {
  mode: 'ask' | 'answer';
  formId: string;
  question?: Question;
  write: Write<string>;
}

/** Keeps its text while it is closed, so that an accidental swipe loses nothing. */
function TextSheet({
  mode,
  formId,
  question,
  write,
  isOpen,
  onClose,
}: TextSheetProps): ReactElement {
  const { t } = useTranslation('questions');
  const form = useForm({ mode: 'onTouched', defaultValues: { text: '' } });
  useFormRecovery(form, formId);
  const submission = useSubmit(form, write, {
    buildInput: ({ text }) => text,
    onSuccess: () => {
      showToast(t(`${mode}.done`));
      form.reset({ text: '' });
      onClose();
    },
  });

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(`${mode}.title`, { name: question?.asker.displayName })}
    >
      {question && (
        <Card>
          <Text>{question.body}</Text>
        </Card>
      )}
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
      formId={`question:${taskId}`}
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
      formId={`answer:${question.id}`}
      question={question}
      write={useAnswerQuestion(question.id)}
    />
  );
}
