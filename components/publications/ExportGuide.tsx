import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '@/api';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Column } from '@/ui/Layout';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { openExternalUrl } from '@/utils/openExternalUrl';

const SOURCES = ['orcid', 'scholar', 'pubmed'] as const;

/** Opens the record of whoever signs in there. Unlike the public page, it can export works. */
const OWN_ORCID_RECORD_URL = 'https://orcid.org/my-orcid';

export function ExportGuide(): ReactElement {
  const { t } = useTranslation('publications');
  const { orcid } = useMe();
  const recordUrl = orcid ? `${OWN_ORCID_RECORD_URL}?orcid=${orcid}` : OWN_ORCID_RECORD_URL;
  return (
    <Section label={t('guide.title')}>
      <Card>
        {SOURCES.map((source) => (
          <Column key={source} gap="none">
            <Text weight="semibold">{t(`guide.${source}.name`)}</Text>
            <Text variant="secondary">{t(`guide.${source}.steps`)}</Text>
          </Column>
        ))}
        <Button
          label={t('guide.openOrcid')}
          variant="secondary"
          size="small"
          trailingIcon="open_in_new"
          onPress={() => void openExternalUrl(recordUrl)}
        />
      </Card>
    </Section>
  );
}
