import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useActionMenu } from '@/ui/ActionMenu';
import { IconButton } from '@/ui/IconButton';

import { useStaffActions, type StaffTarget } from './useStaffActions';

interface ReportButtonProps extends Pick<ComponentProps<typeof IconButton>, 'variant'> {
  target: StaffTarget;
  label: string;
}

/** For content without a menu of its own. A moderator gets a menu that also has Hide and Suspend. */
export function ReportButton({ target, label, variant }: ReportButtonProps): ReactElement {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  const actionMenu = useActionMenu();
  const staffActions = useStaffActions()(target);
  const { targetType, targetId } = target;
  const openReport = (): void => navigation.navigate('Report', { targetType, targetId });

  if (staffActions.length === 0) {
    return (
      <IconButton icon="flag" variant={variant} accessibilityLabel={label} onPress={openReport} />
    );
  }
  return (
    <IconButton
      icon="more_horiz"
      variant={variant}
      accessibilityLabel={t('staff.more', {
        name: target.authorName,
        target: t(`targetNouns.${targetType}`),
      })}
      onPress={() =>
        actionMenu.show({
          actions: [{ label, icon: 'flag', onPress: openReport }, ...staffActions],
        })
      }
    />
  );
}
