import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { limits } from '@/api/generated/limits';
import { useChangeCustomTag, type CustomTag, type TagAction } from '@/api/staff';
import { DraftNotices } from '@/components/forms/DraftNotices';
import { FormTextField } from '@/components/forms/FormTextField';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { useDraftForm } from '@/components/forms/useDraftForm';
import { useSubmit } from '@/components/forms/useSubmit';
import { FormTagField } from '@/components/tags/FormTagField';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/Layout';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { showToast } from '@/ui/Toast';

interface TagActionSheetProps {
  tag: CustomTag;
  action: TagAction;
  onClose(): void;
}

/** A merge chooses `targets`, which holds one label at most, and a correction edits `label`. */
interface TagActionValues {
  targets: string[];
  targetText: string;
  label?: string;
  reason: string;
}

export function TagActionSheet({ tag, action, onClose }: TagActionSheetProps): ReactElement {
  const { t } = useTranslation(['moderation', 'common']);
  const names = { tag: tag.label };
  const form = useDraftForm<TagActionValues>(`tagAction:${tag.id}:${action}`, {
    targets: [],
    targetText: '',
    ...(action === 'rename_tag' && { label: tag.label }),
    reason: '',
  });
  const submission = useSubmit(form, useChangeCustomTag(tag.id, action), {
    buildInput: ({ targets, label, reason }) => ({ label: label ?? targets[0] ?? '', reason }),
    onSuccess: () => {
      showToast(t(`actions.${action}.done`, names));
      onClose();
    },
  });

  return (
    <Sheet isOpen onClose={onClose} title={t(`actions.${action}.title`, names)}>
      <Text>{t(`actions.${action}.message`, names)}</Text>
      <DraftNotices form={form} />
      {action === 'merge_tag' && (
        <FormTagField
          control={form.control}
          name="targets"
          textName="targetText"
          kind={tag.kind}
          label={t('actions.merge_tag.field')}
          maxCount={1}
          validate={(labels) => (labels.length === 0 ? t('customTags.chooseTarget') : undefined)}
        />
      )}
      {action === 'rename_tag' && (
        <FormTextField
          control={form.control}
          name="label"
          label={t('actions.rename_tag.field')}
          limits={limits.TagChangeInput.label}
        />
      )}
      <FormTextField
        control={form.control}
        name="reason"
        label={t('case.reasonLabel')}
        placeholder={t('case.reasonPlaceholder')}
        hint={t('case.privateReasonHint')}
        limits={limits.TagChangeInput.reason}
        multiline
        minLines={2}
      />
      <Column>
        <SubmitButton
          submission={submission}
          variant={action === 'remove_tag' ? 'destructive' : 'primary'}
          label={t(`actions.${action}.submit`)}
        />
        <Button variant="outlined" label={t('common:actions.cancel')} onPress={onClose} />
      </Column>
    </Sheet>
  );
}
