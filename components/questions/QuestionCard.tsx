import { LinkedText } from '@/components/common/LinkedText';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMe } from '@/api';
import { useDeleteQuestion, type Question } from '@/api/questions';
import { PersonAvatar } from '@/components/common/PersonAvatar';
import { ObsoleteDraftNotice } from '@/components/forms/ObsoleteDraftNotice';
import { HiddenNotice } from '@/components/moderation/HiddenNotice';
import { ReportButton } from '@/components/moderation/ReportButton';
import { useStaffActions } from '@/components/moderation/useStaffActions';
import { useActionMenu } from '@/ui/ActionMenu';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { useDialog } from '@/ui/Dialog';
import { IconButton } from '@/ui/IconButton';
import { IconLine } from '@/ui/IconLine';
import { Column, Divider, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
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
  question: { id, asker, taskOwnerId, allowedActions },
}: {
  question: Question;
}): ReactElement | null {
  const { t } = useTranslation('questions');
  const navigation = useNavigation();
  const actionMenu = useActionMenu();
  const dialog = useDialog();
  const deletion = useDeleteQuestion(id);
  const listStaffActions = useStaffActions();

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
        ...listStaffActions({
          targetType: 'question',
          targetId: id,
          authorId: asker.id,
          authorName: asker.displayName,
          otherPartyId: taskOwnerId,
        }),
      ],
    });
  }

  if (!allowedActions.includes('report') && !allowedActions.includes('delete')) return null;
  return (
    <IconButton
      icon="more_horiz"
      variant="text"
      accessibilityLabel={t('more', { name: asker.displayName })}
      onPress={showMenu}
    />
  );
}

function Answer({ question }: { question: Question }): ReactElement {
  const { t } = useTranslation(['questions', 'moderation']);
  const { id, asker, taskOwnerId, answer, answerHiddenReason, allowedActions } = question;
  if (answer === null) return <IconLine icon="visibility_off">{t('hiddenAnswer')}</IconLine>;
  return (
    <>
      <Row justify="space-between">
        <Column grow>
          <IconLine icon="reply">{t('ownerAnswer')}</IconLine>
        </Column>
        {allowedActions.includes('report_answer') && (
          <View style={styles.iconButton}>
            <ReportButton
              variant="text"
              label={t('reportAnswer')}
              target={{
                targetType: 'answer',
                targetId: id,
                authorId: taskOwnerId,
                authorName: t('moderation:staff.authorFallback'),
                otherPartyId: asker.id,
              }}
            />
          </View>
        )}
      </Row>
      <LinkedText selectable>{answer}</LinkedText>
      {answerHiddenReason !== null && <HiddenNotice reason={answerHiddenReason} />}
    </>
  );
}

export function QuestionCard({ question, isTaskOpen, onAnswer }: QuestionCardProps): ReactElement {
  const { t } = useTranslation('questions');
  const { asker, answeredAt, hiddenReason } = question;
  const isAsker = useMe().id === asker.id;
  const canAnswer = question.allowedActions.includes('answer');
  return (
    <Card testID="question-card">
      <Row align="flex-start">
        <LinkedText variant="rowTitle" selectable grow>
          {question.body}
        </LinkedText>
        <View style={styles.iconButton}>
          <QuestionMenuButton question={question} />
        </View>
      </Row>
      <Row gap="sm">
        <PersonAvatar person={asker} size={26} />
        <Text variant="secondary" numberOfLines={1} grow>
          {asker.displayName}
        </Text>
        <Text variant="secondary">{formatDate(question.createdAt)}</Text>
      </Row>
      {hiddenReason !== null && <HiddenNotice reason={hiddenReason} />}
      {answeredAt !== null && (
        <>
          <Divider />
          <Answer question={question} />
        </>
      )}
      {!canAnswer && (
        <ObsoleteDraftNotice
          draftId={getAnswerDraftId(question.taskId, question.id)}
          kind="answer"
          fieldNames={['text']}
          sentTexts={[question.answer]}
        />
      )}
      {answeredAt === null && isAsker && hiddenReason === null && (
        <IconLine icon={isTaskOpen ? 'hourglass_top' : 'info'}>
          {t(isTaskOpen ? 'waitingForAnswer' : 'neverAnswered')}
        </IconLine>
      )}
      {canAnswer && (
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

const styles = StyleSheet.create({
  // Aligns the icon, not its touch target, with the text and the card's padding.
  iconButton: { marginVertical: -spacing.md, marginRight: -spacing.md },
});
