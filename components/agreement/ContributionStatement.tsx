import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '@/api';
import type { Collaboration } from '@/api/collaborations';
import { copyText } from '@/components/messages/copyText';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

import { formatContributionStatement } from './contributionRoles';

/** The collaborator's line for the paper. It renders nothing if no roles were agreed. */
export function ContributionStatement({
  collaboration: { viewerRole, partner, contributionRoles },
}: {
  collaboration: Collaboration;
}): ReactElement | null {
  const { t } = useTranslation('agreement');
  const me = useMe();
  if (contributionRoles.length === 0) return null;

  const collaborator = viewerRole === 'collaborator' ? me : partner;
  const statement = formatContributionStatement(collaborator.displayName, contributionRoles);
  return (
    <Section label={t('statement.title')}>
      <Card>
        <Text selectable>{statement}</Text>
        <Text variant="secondary">{t('statement.hint')}</Text>
        <Button
          size="small"
          variant="secondary"
          icon="content_copy"
          label={t('statement.copy')}
          onPress={() => void copyText(statement)}
        />
      </Card>
    </Section>
  );
}
