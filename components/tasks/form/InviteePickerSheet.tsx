import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';

import { useMe } from '@/api';
import { limits } from '@/api/generated/limits';
import { useSearch, type SearchResult } from '@/api/search';
import { PersonAvatar } from '@/components/common/PersonAvatar';
import { formatPersonDetails } from '@/components/common/PersonRow';
import { QueryView } from '@/components/common/QueryView';
import { ShowMoreButton } from '@/components/common/ShowMoreButton';
import { Button } from '@/ui/Button';
import { Checkbox } from '@/ui/Checkbox';
import { EmptyState } from '@/ui/EmptyState';
import { Column } from '@/ui/Layout';
import { SearchField } from '@/ui/SearchField';
import { SectionLabel } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { RowsSkeleton } from '@/ui/Skeleton';

import type { Invitee } from './taskFormValues';

const DEBOUNCE_MS = 250;
const MAX_INVITEE_COUNT = limits.CreateTaskRequest.inviteeIds.maxItems;

interface InviteePickerSheetProps {
  invitees: Invitee[];
  /** Its researchers are listed until the user types. */
  suggestedField: string | undefined;
  onToggle(invitee: Invitee): void;
  onClose(): void;
}

function listResearchers(results: SearchResult[], viewerId: string): Invitee[] {
  return results.flatMap((result) =>
    'displayName' in result && result.id !== viewerId ? [result] : [],
  );
}

export function InviteePickerSheet({
  invitees,
  suggestedField,
  onToggle,
  onClose,
}: InviteePickerSheetProps): ReactElement {
  const { t } = useTranslation('taskAccess');
  const { id: viewerId } = useMe();
  const [typedText, setTypedText] = useState('');
  const [text] = useDebounce(typedText.trim(), DEBOUNCE_MS);
  const field = text === '' ? suggestedField : undefined;
  const list = useSearch('researchers', text, { field });

  function renderResearcher(researcher: Invitee): ReactElement {
    const isChosen = invitees.some(({ id }) => id === researcher.id);
    return (
      <Checkbox
        key={researcher.id}
        label={researcher.displayName}
        description={formatPersonDetails(researcher)}
        leading={<PersonAvatar person={researcher} />}
        checked={isChosen}
        disabled={!isChosen && invitees.length >= MAX_INVITEE_COUNT}
        onChange={() => onToggle(researcher)}
      />
    );
  }

  return (
    <Sheet
      isOpen
      fullHeight
      title={t('invitees.pickerTitle')}
      onClose={onClose}
      footer={<Button label={t('invitees.done', { count: invitees.length })} onPress={onClose} />}
    >
      <SearchField label={t('invitees.search')} value={typedText} onChangeText={setTypedText} />
      <QueryView query={list} skeleton={<RowsSkeleton count={4} />}>
        {({ items }) => {
          const researchers = listResearchers(items, viewerId);
          return researchers.length === 0 ? (
            <EmptyState
              icon="person_search"
              title={t('invitees.noMatchTitle')}
              message={t('invitees.noMatchMessage')}
            />
          ) : (
            <Column gap="xs">
              {field && <SectionLabel>{field}</SectionLabel>}
              {researchers.map(renderResearcher)}
            </Column>
          );
        }}
      </QueryView>
      <ShowMoreButton list={list} />
    </Sheet>
  );
}
