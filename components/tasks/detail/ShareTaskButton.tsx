import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateTask, type Task } from '@/api/tasks';
import { useShareLink } from '@/components/notifications/useShareLink';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { SettingsGroup, SettingsSwitchRow } from '@/ui/Settings';
import { Sheet } from '@/ui/Sheet';

/** Shares the task's link. An owner first chooses whether visitors without an account see the task. */
export function ShareTaskButton({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation(['notifications', 'tasks']);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const shareLink = useShareLink();
  const updateTask = useUpdateTask(task.id);
  const hasSwitch = task.allowedActions.includes('shareByLink') && task.visibility !== 'invited';
  const isPublic = task.visibility === 'link';

  function shareTask(): void {
    setIsSheetOpen(false);
    shareLink(`tasks/${task.id}`, task.title);
  }

  return (
    <>
      <IconButton
        icon="ios_share"
        accessibilityLabel={t('tasks:detail.share')}
        onPress={hasSwitch ? () => setIsSheetOpen(true) : shareTask}
      />
      <Sheet isOpen={isSheetOpen} title={t('share.title')} onClose={() => setIsSheetOpen(false)}>
        <SettingsGroup note={t('share.note')}>
          <SettingsSwitchRow
            icon="link"
            label={t('share.switch')}
            description={t(isPublic ? 'share.public' : 'share.members')}
            value={isPublic}
            disabled={updateTask.isPending}
            onChange={(isOn) => void updateTask.run({ visibility: isOn ? 'link' : 'members' })}
          />
        </SettingsGroup>
        <Button
          icon="ios_share"
          label={t('share.action')}
          disabled={updateTask.isPending}
          onPress={shareTask}
        />
      </Sheet>
    </>
  );
}
