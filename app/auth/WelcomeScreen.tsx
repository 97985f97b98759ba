import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ScreenProps } from '@/app/navigation/types';
import { WelcomeIllustration } from '@/components/auth/WelcomeIllustration';
import { useServices } from '@/services';
import { useDeepLinkStore } from '@/stores/deepLinks';
import { useSessionStore } from '@/stores/session';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/Layout';
import { PressableScale } from '@/ui/PressableScale';
import { Text } from '@/ui/Text';
import { sizes, spacing, useIsLargeText } from '@/ui/theme';
import { openExternalUrl } from '@/utils/openExternalUrl';

function Separator(): ReactElement {
  return (
    <Text aria-hidden variant="secondary">
      ·
    </Text>
  );
}

function LegalLink({ label, path }: { label: string; path: string }): ReactElement {
  const { apiUrl } = useServices();
  return (
    <PressableScale
      role="link"
      accessibilityLabel={label}
      onPress={() => openExternalUrl(apiUrl + path)}
      style={styles.link}
    >
      <Text variant="secondary" weight="medium">
        {label}
      </Text>
    </PressableScale>
  );
}

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation('auth');
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const hasExpired = useSessionStore((state) => state.hasExpired);
  const hasPendingLink = useDeepLinkStore((state) => state.pendingUrl !== null);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={{ marginTop: insets.top }}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: Math.max(insets.bottom, spacing.sm) },
      ]}
    >
      {hasExpired && <Banner icon="lock" message={t('welcome.sessionExpired')} />}
      {hasPendingLink && !hasExpired && <Banner icon="link" message={t('welcome.pendingLink')} />}
      {!isLargeText && <WelcomeIllustration />}
      <Column justify="center" style={[styles.copy, isLargeText && styles.fill]}>
        <Text variant="hero">
          {t('welcome.titleStart')}
          {'\n'}
          <Text variant="hero" role="none" tone="secondary" weight="displayLight">
            {t('welcome.titleEnd')}
          </Text>
        </Text>
        <Text variant="lead" tone="secondary">
          {t('welcome.lead')}
        </Text>
      </Column>
      <Column gap="none">
        <Button
          label={t('welcome.continue')}
          trailingIcon="arrow_forward"
          onPress={() => navigation.navigate('SignInEmail')}
        />
        <Row gap="none" justify="center" wrap>
          <Text
            variant="secondary"
            align="center"
            style={[styles.pilot, isLargeText && styles.fullWidth]}
          >
            {t('welcome.pilot')}
          </Text>
          {!isLargeText && <Separator />}
          <LegalLink label={t('welcome.terms')} path="/web/terms" />
          <Separator />
          <LegalLink label={t('welcome.privacy')} path="/web/privacy" />
        </Row>
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.gutter,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  fill: { flexGrow: 1 },
  copy: { paddingBottom: spacing.md },
  fullWidth: { width: '100%', paddingTop: spacing.md },
  pilot: { paddingHorizontal: spacing.sm },
  link: {
    paddingHorizontal: spacing.sm,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
