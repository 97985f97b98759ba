import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api';
import { limits } from '@/api/generated/limits';
import type { SearchScope } from '@/api/search';
import { useErrorScroll } from '@/components/forms/useErrorScroll';
import { TagPicker } from '@/components/tags/TagPicker';
import { CountryPicker } from '@/components/tasks/CountryPicker';
import type { SearchFilters } from '@/stores/searchFilters';
import { Button } from '@/ui/Button';
import { DateField } from '@/ui/DateField';
import { Column, Row } from '@/ui/Layout';
import { SettingsGroup, SettingsSwitchRow } from '@/ui/Settings';
import { Sheet } from '@/ui/Sheet';

import { ChoiceFilter } from './ChoiceFilter';

const TASK_LIMITS = limits.CreateTaskRequest;

interface FilterControlsProps {
  filters: SearchFilters;
  onChange: (filters: SearchFilters) => void;
}

function TaskFilterControls({ filters, onChange }: FilterControlsProps): ReactElement {
  const { t } = useTranslation(['search', 'tasks']);
  return (
    <>
      <ChoiceFilter
        label={t('tasks:labels.type')}
        options={TASK_LIMITS.type.values}
        getOptionLabel={(type) => t(`tasks:types.${type}`)}
        value={filters.type}
        onChange={(type) => onChange({ ...filters, type })}
      />
      <DateField
        label={t('filters.deadline')}
        placeholder={t('filters.anyDeadline')}
        value={filters.dueBefore ?? null}
        onChange={(dueBefore) => onChange({ ...filters, dueBefore })}
        onClear={() => onChange({ ...filters, dueBefore: undefined })}
      />
      <ChoiceFilter
        label={t('tasks:labels.openTo')}
        options={TASK_LIMITS.openTo.items.values}
        getOptionLabel={(offer) => t(`tasks:offers.${offer}`)}
        value={filters.openTo}
        onChange={(openTo) => onChange({ ...filters, openTo })}
      />
    </>
  );
}

interface SearchFilterSheetProps extends FilterControlsProps {
  scope: SearchScope;
  isOpen: boolean;
  onClose: () => void;
}

const EMPTY_PENDING_TEXT = { field: '', method: '', instrument: '', country: '' };

const TAG_KINDS_BY_SCOPE: Record<SearchScope, Schemas['TagKind'][]> = {
  tasks: ['field'],
  researchers: ['field', 'method', 'instrument'],
  offerings: ['field', 'method', 'instrument'],
};

function hasText(text: string): boolean {
  return text.trim() !== '';
}

function OpenFilterSheet({
  scope,
  onClose,
  filters,
  onChange,
}: Omit<SearchFilterSheetProps, 'isOpen'>): ReactElement {
  const { t } = useTranslation(['search', 'tasks', 'tags']);
  const scrollToError = useErrorScroll();
  const [pendingText, setPendingText] = useState(EMPTY_PENDING_TEXT);
  const [showsErrors, setShowsErrors] = useState(false);

  function changePendingText(changes: Partial<typeof pendingText>): void {
    setPendingText({ ...pendingText, ...changes });
    setShowsErrors(false);
  }

  function clearFilters(): void {
    changePendingText(EMPTY_PENDING_TEXT);
    onChange({});
  }

  function showResults(): void {
    if (!Object.values(pendingText).some(hasText)) return onClose();
    setShowsErrors(true);
    scrollToError();
  }

  return (
    <Sheet
      isOpen
      title={t('filters.title')}
      fullHeight
      footer={
        <Row>
          <Button label={t('filters.clear')} variant="outlined" grow onPress={clearFilters} />
          <Button label={t('filters.apply')} grow onPress={showResults} />
        </Row>
      }
      onClose={onClose}
    >
      <Column gap="gutter">
        <SettingsGroup>
          <SettingsSwitchRow
            icon="person_check"
            label={t('filters.following')}
            value={filters.following !== undefined}
            onChange={(isOn) => onChange({ ...filters, following: isOn ? 'true' : undefined })}
          />
        </SettingsGroup>
        {/* The searchable filters stay near the top, where the keyboard leaves their results visible. */}
        {TAG_KINDS_BY_SCOPE[scope].map((kind) => (
          <TagPicker
            key={kind}
            kind={kind}
            label={t(`filters.${kind}`)}
            maxCount={1}
            value={filters[kind] ? [filters[kind]] : []}
            onChange={([label]) => onChange({ ...filters, [kind]: label })}
            text={pendingText[kind]}
            onTextChange={(text) => changePendingText({ [kind]: text })}
            error={showsErrors && hasText(pendingText[kind]) ? t('tags:notChosen') : undefined}
          />
        ))}
        <CountryPicker
          label={t('tasks:labels.country')}
          value={filters.country ?? null}
          onChange={(country) => onChange({ ...filters, country: country ?? undefined })}
          text={pendingText.country}
          onTextChange={(country) => changePendingText({ country })}
          error={
            showsErrors && hasText(pendingText.country) ? t('tasks:country.notChosen') : undefined
          }
        />
        {scope === 'tasks' && <TaskFilterControls filters={filters} onChange={onChange} />}
        {scope !== 'researchers' && (
          <ChoiceFilter
            label={t('tasks:labels.workMode')}
            options={TASK_LIMITS.workMode.values}
            getOptionLabel={(workMode) => t(`tasks:workModes.${workMode}`)}
            value={filters.workMode}
            onChange={(workMode) => onChange({ ...filters, workMode })}
          />
        )}
      </Column>
    </Sheet>
  );
}

/** Each choice applies at once, so dismissing the sheet keeps it. */
export function SearchFilterSheet({
  isOpen,
  ...sheetProps
}: SearchFilterSheetProps): ReactElement | null {
  return isOpen ? <OpenFilterSheet {...sheetProps} /> : null;
}
