import { LinkedText } from '@/components/common/LinkedText';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '@/api';
import { useDeleteQuestion, type Question } from '@/api/questions';
import { useObsoleteDraftCleanup } from '@/components/forms/useObsoleteDraftCleanup';
import { HiddenNotice } from '@/components/moderation/HiddenNotice';
import { useActionMenu } from '@/ui/ActionMenu';
import { Avatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { useDialog } from '@/ui/Dialog';
import { IconButton } from '@/ui/IconButton';
import { IconLine } from '@/ui/IconLine';
import { Divider, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { showToast } from '@/ui/Toast';
import { formatDate } from '@/utils/dates';

import { getAnswerDraftId } from './questionDrafts';

interface QuestionCardProps {
  question: Question;
  /** False once the owner can no longer answer. */
  isTaskOpen: boolean;
  onAnswer(question: Question): void;
}

function QuestionMenuButton({
  question: { id, asker, allowedActions },
}: {
  question: Question;
}): ReactElement | null {
  const { t } = useTranslation('questions');
  const navigation = useNavigation();
  const actionMenu = useActionMenu();
  const dialog = useDialog();
  const deletion = useDeleteQuestion(id);

  function confirmDeletion(): void {
    void dialog.confirm({
      title: t('delete.title'),
      message: t('delete.message'),
      confirmLabel: t('delete.action'),
      destructive: true,
      onConfirm: () =>
        deletion.run(undefined, { onSuccess: () => showToast(t('delete.done'), { tone: 'info' }) }),
    });
  }

  function showMenu(): void {
    actionMenu.show({
      actions: [
        allowedActions.includes('report') && {
          label: t('report'),
          icon: 'flag',
          onPress: () => navigation.navigate('Report', { targetType: 'question', targetId: id }),
        },
        allowedActions.includes('delete') && {
          label: t('delete.action'),
          icon: 'delete',
          destructive: true,
          onPress: confirmDeletion,
        },
      ],
    });
  }

  if (allowedActions.length === 0) return null;
  return (
    <IconButton
      icon="more_horiz"
      variant="text"
      accessibilityLabel={t('more', { name: asker.displayName })}
      onPress={showMenu}
    />
  );
}

export function QuestionCard({ question, isTaskOpen, onAnswer }: QuestionCardProps): ReactElement {
  const { t } = useTranslation('questions');
  const { asker, answer, hiddenReason } = question;
  const isAsker = useMe().id === asker.id;
  useObsoleteDraftCleanup(getAnswerDraftId(question.id), answer !== null);
  return (
    <Card testID="question-card">
      <Row align="flex-start">
        <LinkedText variant="rowTitle" selectable grow>
          {question.body}
        </LinkedText>
        <QuestionMenuButton question={question} />
      </Row>
      <Row gap="sm">
        <Avatar id={asker.id} name={asker.displayName} size={26} />
        <Text variant="secondary" numberOfLines={1} grow>
          {asker.displayName}
        </Text>
        <Text variant="secondary">{formatDate(question.createdAt)}</Text>
      </Row>
      {hiddenReason !== null && <HiddenNotice reason={hiddenReason} />}
      {answer !== null && (
        <>
          <Divider />
          <IconLine icon="reply">{t('ownerAnswer')}</IconLine>
          <LinkedText selectable>{answer}</LinkedText>
        </>
      )}
      {answer === null && isAsker && hiddenReason === null && (
        <IconLine icon={isTaskOpen ? 'hourglass_top' : 'info'}>
          {t(isTaskOpen ? 'waitingForAnswer' : 'neverAnswered')}
        </IconLine>
      )}
      {question.allowedActions.includes('answer') && (
        <Button
          size="small"
          variant="amber"
          icon="reply"
          label={t('answer.action')}
          onPress={() => onAnswer(question)}
        />
      )}
    </Card>
  );
}
