import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Publication } from '@/api/publications';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { Column, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { openExternalUrl } from '@/utils/openExternalUrl';

/** "Ocean Notes · 2021", or the year alone. */
export function formatPublicationDetails({
  venue,
  year,
}: Pick<Publication, 'venue' | 'year'>): string {
  return venue === '' ? String(year) : `${venue} · ${year}`;
}

function PublicationText({
  publication,
  showsLinkIcon,
}: {
  publication: Publication;
  showsLinkIcon: boolean;
}): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="rowTitle" numberOfLines={6}>
        {publication.title}
      </Text>
      <Row>
        <Text variant="secondary" grow>
          {formatPublicationDetails(publication)}
        </Text>
        {showsLinkIcon && <Icon name="open_in_new" size={18} />}
      </Row>
    </Column>
  );
}

/** Opens the publication's DOI or link, if it has one. */
export function PublicationCard({ publication }: { publication: Publication }): ReactElement {
  const { t } = useTranslation('publications');
  const { title, link } = publication;
  const text = <PublicationText publication={publication} showsLinkIcon={link !== null} />;
  if (link === null) return <Card>{text}</Card>;
  return (
    <Card
      role="link"
      accessibilityLabel={t('openLabel', { title, details: formatPublicationDetails(publication) })}
      onPress={() => openExternalUrl(link)}
    >
      {text}
    </Card>
  );
}

export function EditablePublicationCard({
  publication,
  onEdit,
}: {
  publication: Publication;
  onEdit(): void;
}): ReactElement {
  const { t } = useTranslation('publications');
  const { title, link } = publication;
  const details = formatPublicationDetails(publication);
  return (
    <Card>
      <Column gap="xxs">
        <Text variant="rowTitle" numberOfLines={6}>
          {title}
        </Text>
        <Row gap="xs">
          <Text variant="secondary" grow>
            {details}
          </Text>
          {link !== null && (
            <IconButton
              icon="open_in_new"
              variant="text"
              accessibilityLabel={t('openLabel', { title, details })}
              onPress={() => openExternalUrl(link)}
            />
          )}
          <IconButton icon="edit" accessibilityLabel={t('editLabel', { title })} onPress={onEdit} />
        </Row>
      </Column>
    </Card>
  );
}
