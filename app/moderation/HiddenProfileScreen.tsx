import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useMe } from '@/api';
import { useRequestProfileReview } from '@/api/moderation';
import type { ScreenProps } from '@/app/navigation/types';
import { StackScrollScreen } from '@/components/common/StackScreen';
import { WebPageRow } from '@/components/settings/WebPageRow';
import { IconAvatar } from '@/ui/Avatar';
import { Card } from '@/ui/Card';
import { Column } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { Section } from '@/ui/Section';
import { SettingsGroup, SettingsRow } from '@/ui/Settings';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

export function HiddenProfileScreen({ navigation }: ScreenProps<'HiddenProfile'>): ReactElement {
  const { t } = useTranslation('moderation');
  const { hiding } = useMe();
  const reviewRequest = useRequestProfileReview();
  const state = hiding ? 'hidden' : 'visible';

  return (
    <StackScrollScreen>
      <Column align="center" gap="lg" style={styles.introduction}>
        <IconAvatar
          icon={hiding ? 'visibility_off' : 'task_alt'}
          hue={hiding ? 'red' : 'mint'}
          size={88}
        />
        <Text variant="title" align="center">
          {t(`hiddenProfile.${state}.title`)}
        </Text>
        <Text tone="secondary" align="center">
          {t(`hiddenProfile.${state}.message`)}
        </Text>
      </Column>
      {hiding && (
        <>
          <Section label={t('suspended.reason')}>
            <Card>
              <Text>{hiding.reason}</Text>
            </Card>
          </Section>
          {hiding.isReviewRequested && (
            <Notice icon="hourglass_top" hue="amber">
              {t('hiddenProfile.requested')}
            </Notice>
          )}
          <SettingsGroup label={t('suspended.options')}>
            <SettingsRow
              icon="edit"
              label={t('hiddenProfile.edit')}
              onPress={() => navigation.navigate('EditProfile')}
            />
            {!hiding.isReviewRequested && (
              <SettingsRow
                icon="shield"
                label={t('hiddenProfile.request')}
                trailingIcon={null}
                busy={reviewRequest.isPending}
                onPress={() => void reviewRequest.run()}
              />
            )}
            <WebPageRow page="contact" />
          </SettingsGroup>
        </>
      )}
    </StackScrollScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingBottom: spacing.md },
});
