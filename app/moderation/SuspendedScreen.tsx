import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useMe } from '@/api';
import { useCheckAccount } from '@/api/account';
import { useMeQuery } from '@/api/me';
import type { ScreenProps } from '@/app/navigation/types';
import { useSignOut } from '@/components/auth/useSignOut';
import { StackScrollScreen } from '@/components/common/StackScreen';
import { ExportRow } from '@/components/settings/ExportRow';
import { WebPageRow } from '@/components/settings/WebPageRow';
import { IconAvatar } from '@/ui/Avatar';
import { Card } from '@/ui/Card';
import { Column } from '@/ui/Layout';
import { Section } from '@/ui/Section';
import { SettingsGroup, SettingsRow } from '@/ui/Settings';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
import { showToast } from '@/ui/Toast';
import { useIsInBackground } from '@/utils/useIsInBackground';

const POLL_INTERVAL_MS = 10_000;

/** A suspended user has no socket that could announce their reinstatement. */
function useAccountPolling(): void {
  const { refresh } = useMeQuery(true);
  const isInBackground = useIsInBackground();
  const refreshAccount = useEffectEvent(() => void refresh());
  useEffect(() => {
    if (isInBackground) return;
    const timer = setInterval(() => refreshAccount(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isInBackground]);
}

export function SuspendedScreen({ navigation }: ScreenProps<'Suspended'>): ReactElement {
  const { t } = useTranslation('moderation');
  const { suspension } = useMe();
  const signOut = useSignOut();
  const statusCheck = useCheckAccount();
  useAccountPolling();

  function checkStatus(): void {
    void statusCheck.run(undefined, {
      onSuccess: (me) => me.suspension && showToast(t('suspended.unchanged'), { tone: 'info' }),
    });
  }

  return (
    <StackScrollScreen>
      <Column align="center" gap="lg" style={styles.introduction}>
        <IconAvatar icon="person_off" hue="red" size={88} />
        <Text variant="title" align="center">
          {t('suspended.title')}
        </Text>
        <Text tone="secondary" align="center">
          {t('suspended.message')}
        </Text>
      </Column>
      <Section label={t('suspended.reason')}>
        <Card>
          <Text>{suspension?.reason}</Text>
        </Card>
      </Section>
      <SettingsGroup label={t('suspended.options')}>
        <SettingsRow
          icon="refresh"
          label={t('suspended.check')}
          trailingIcon={null}
          busy={statusCheck.isPending}
          onPress={checkStatus}
        />
        <WebPageRow page="contact" />
        <ExportRow />
        <SettingsRow
          icon="logout"
          label={t('suspended.signOut')}
          trailingIcon={null}
          onPress={() => void signOut()}
        />
        <SettingsRow
          icon="delete"
          label={t('suspended.delete')}
          destructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </SettingsGroup>
    </StackScrollScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingTop: spacing.gutter, paddingBottom: spacing.md },
});
