import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Schemas } from '@/api';
import { formatPersonDetails, PersonRow } from '@/components/common/PersonRow';
import { TagLine } from '@/components/tags/TagLine';
import { Card } from '@/ui/Card';
import { getCountryName } from '@/utils/countries';

interface ResearcherCardProps {
  researcher: Schemas['ResearcherSummary'];
}

export function ResearcherCard({ researcher }: ResearcherCardProps): ReactElement {
  const navigation = useNavigation();
  const { id: userId, displayName, fields, methods, instruments, sharedTags } = researcher;
  const details = [
    formatPersonDetails(researcher),
    researcher.country && getCountryName(researcher.country),
  ]
    .filter(Boolean)
    .join(' · ');
  const labelParts = [displayName, details, ...fields];
  return (
    <Card
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Profile', { userId })}
    >
      <PersonRow
        compact
        person={researcher}
        subtitle={details}
        showsRating={researcher.reviewCount > 0}
        onPress={null}
      />
      <TagLine
        labels={[...new Set([...sharedTags, ...fields, ...methods, ...instruments])]}
        sharedTags={sharedTags}
        lineCount={2}
      />
    </Card>
  );
}
