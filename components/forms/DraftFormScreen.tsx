import { useNavigation } from '@react-navigation/native';
import { useEffect, type ComponentProps, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { StackFormScreen } from '@/components/common/StackScreen';
import { getDraft } from '@/stores/drafts';
import { showToast } from '@/ui/Toast';

import { DraftNotices } from './DraftNotices';
import type { DraftForm } from './useDraftForm';

/** `StackFormScreen` that tells the user when it restores a draft, and when they leave one. */
export function DraftFormScreen<Values extends FieldValues>({
  form,
  children,
  ...screenProps
}: ComponentProps<typeof StackFormScreen> & { form: DraftForm<Values> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { draftId } = form;

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (draftId === null || !getDraft(draftId)) return;
        showToast(t('drafts.kept'), { tone: 'info', icon: 'draft' });
      }),
    [draftId, navigation, t],
  );

  return (
    <StackFormScreen {...screenProps}>
      <DraftNotices form={form} />
      {children}
    </StackFormScreen>
  );
}
