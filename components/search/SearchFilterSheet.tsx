import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { limits } from '@/api/generated/limits';
import type { SearchFilters, SearchScope } from '@/api/search';
import { TagPicker } from '@/components/tags/TagPicker';
import { CountryPicker } from '@/components/tasks/CountryPicker';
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
      {/* The searchable filters stay near the top, where the keyboard leaves their results visible. */}
      <CountryPicker
        label={t('tasks:labels.country')}
        value={filters.country ?? null}
        onChange={(country) => onChange({ ...filters, country: country ?? undefined })}
      />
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
      <ChoiceFilter
        label={t('tasks:labels.workMode')}
        options={TASK_LIMITS.workMode.values}
        getOptionLabel={(workMode) => t(`tasks:workModes.${workMode}`)}
        value={filters.workMode}
        onChange={(workMode) => onChange({ ...filters, workMode })}
      />
    </>
  );
}

interface SearchFilterSheetProps extends FilterControlsProps {
  scope: SearchScope;
  isOpen: boolean;
  onClose: () => void;
}

/** Each change applies at once, so dismissing the sheet loses nothing. */
export function SearchFilterSheet({
  scope,
  isOpen,
  onClose,
  filters,
  onChange,
}: SearchFilterSheetProps): ReactElement {
  const { t } = useTranslation('search');
  return (
    <Sheet
      isOpen={isOpen}
      title={t('filters.title')}
      fullHeight
      footer={
        <Row>
          <Button label={t('filters.clear')} variant="outlined" grow onPress={() => onChange({})} />
          <Button label={t('filters.apply')} grow onPress={onClose} />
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
        <TagPicker
          kind="field"
          label={t('filters.field')}
          maxCount={1}
          value={filters.field ? [filters.field] : []}
          onChange={([field]) => onChange({ ...filters, field })}
        />
        {scope === 'tasks' && <TaskFilterControls filters={filters} onChange={onChange} />}
      </Column>
    </Sheet>
  );
}
