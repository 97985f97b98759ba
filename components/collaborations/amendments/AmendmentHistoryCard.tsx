import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Amendment } from '@/api/amendments';
import type { IconName } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { IconLine } from '@/ui/IconLine';
import { Row } from '@/ui/Layout';
import { spacing } from '@/ui/theme';
import { formatLongDate } from '@/utils/dates';

import { AmendmentCard, HUE_BY_STATUS } from './AmendmentCard';

const ICON_BY_STATUS: Record<Amendment['status'], IconName> = {
  pending: 'hourglass_top',
  accepted: 'check_circle',
  declined: 'cancel',
  withdrawn: 'undo',
  lapsed: 'schedule',
};

interface AmendmentHistoryCardProps {
  amendment: Amendment;
  partnerName: string;
}

export function AmendmentHistoryCard(props: AmendmentHistoryCardProps): ReactElement {
  const { t } = useTranslation('collaborations');
  const navigation = useNavigation();
  const { id, status, resolvedAt, allowedActions } = props.amendment;
  return (
    <AmendmentCard {...props}>
      <Row justify="space-between">
        <IconLine icon={ICON_BY_STATUS[status]} hue={HUE_BY_STATUS[status]}>
          {t(`amendments.outcome.${status}`, { date: resolvedAt && formatLongDate(resolvedAt) })}
        </IconLine>
        {allowedActions.includes('report') && (
          <View style={styles.reportButton}>
            <IconButton
              icon="flag"
              variant="text"
              accessibilityLabel={t('amendments.report')}
              onPress={() =>
                navigation.navigate('Report', { targetType: 'amendment', targetId: id })
              }
            />
          </View>
        )}
      </Row>
    </AmendmentCard>
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the card's padding.
  reportButton: { marginVertical: -spacing.md, marginRight: -spacing.md },
});
