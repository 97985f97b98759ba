import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AgreementChange } from '@/components/agreement/AgreementRow';

const FIELD_NAMES = [
  'terms',
  'estimatedDate',
  'deliverables',
  'contributionRoles',
  'approach',
  'files',
] as const;

/** The values as they are displayed. */
type FieldTexts = Partial<Record<(typeof FIELD_NAMES)[number], string>>;

export interface UnreadChanges {
  changes: AgreementChange[];
  markRead(): void;
}

/** Compares `texts` with the first that were defined, or with those of the last `markRead`. */
export function useUnreadChanges(texts: FieldTexts | undefined): UnreadChanges {
  const { t } = useTranslation('agreement');
  const [readTexts, setReadTexts] = useState(texts);
  if (texts && !readTexts) setReadTexts(texts);

  const changes = FIELD_NAMES.map((name) => ({
    label: t(`fields.${name}`),
    previousValue: readTexts?.[name] ?? '',
    value: (texts ?? readTexts)?.[name] ?? '',
  })).filter(({ previousValue, value }) => previousValue !== value);
  return { changes, markRead: () => setReadTexts(texts) };
}
