import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { seedOffering, type Offering } from '@/api/offerings';
import { PersonRating, PersonRow } from '@/components/common/PersonRow';
import { LocationLine } from '@/components/tasks/LocationLine';
import { Card } from '@/ui/Card';
import { Column, Divider, Row } from '@/ui/Layout';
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

  const button = action ?? <OfferingButton offering={offering} size="small" variant="secondary" />;
  const footer = showsOwner ? (
    <PersonRow
      compact
      person={owner}
      avatarSize={36}
      details={owner.reviewCount > 0 && <PersonRating person={owner} />}
      actions={button}
      onPress={null}
    />
  ) : (
    <Row>
      <Column grow>
        <OfferingFacts offering={offering} compact />
      </Column>
      {button}
    </Row>
  );

  return (
    <Card
      accessibilityLabel={showsOwner ? `${title}, ${owner.displayName}` : title}
      onPress={openOffering}
      footer={footer}
    >
      <Column gap="xs">
        <Text variant="cardTitle" numberOfLines={3}>
          {title}
        </Text>
        <Text numberOfLines={2}>{description}</Text>
      </Column>
      {showsOwner && (
        <>
          <LocationLine compact workMode={offering.workMode} country={offering.country} />
          <Divider />
        </>
      )}
    </Card>
  );
}
