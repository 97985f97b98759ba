import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { seedOffering, type Offering } from '@/api/offerings';
import { PersonRow } from '@/components/common/PersonRow';
import { LocationLine } from '@/components/tasks/LocationLine';
import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';

import { OfferingButton } from './OfferingButton';
import { OfferingFacts } from './OfferingFacts';

interface OfferingCardProps {
  offering: Offering;
  /** For a list away from the profile. Such a list has only available offerings. */
  showsOwner?: boolean;
  /** Replaces the Request or Edit button. */
  action?: ReactElement;
}

export function OfferingCard({
  offering,
  showsOwner = false,
  action,
}: OfferingCardProps): ReactElement {
  const navigation = useNavigation();
  const { id: offeringId, title, description, owner } = offering;

  function openOffering(): void {
    seedOffering(offering);
    navigation.navigate('Offering', { offeringId });
  }

  return (
    <Card
      accessibilityLabel={showsOwner ? `${title}, ${owner.displayName}` : title}
      onPress={openOffering}
      footer={
        <Row>
          <Column grow>
            {showsOwner ? (
              <LocationLine workMode={offering.workMode} country={offering.country} />
            ) : (
              <OfferingFacts offering={offering} compact />
            )}
          </Column>
          {action ?? <OfferingButton offering={offering} size="small" variant="secondary" />}
        </Row>
      }
    >
      <Column gap="xs">
        <Text variant="cardTitle" numberOfLines={3}>
          {title}
        </Text>
        <Text numberOfLines={2}>{description}</Text>
      </Column>
      {showsOwner && (
        <PersonRow
          compact
          person={owner}
          avatarSize={36}
          showsRating={owner.reviewCount > 0}
          onPress={null}
        />
      )}
    </Card>
  );
}
