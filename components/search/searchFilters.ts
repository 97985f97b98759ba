import { t } from 'i18next';

import type { SearchScope } from '@/api/search';
import type { SearchFilters } from '@/stores/searchFilters';
import { getCountryName } from '@/utils/countries';
import { formatDate } from '@/utils/dates';

export interface ActiveFilter {
  name: keyof SearchFilters;
  label: string;
}

/** Leaves out the filters that do not apply to `scope`. */
export function getScopeFilters(scope: SearchScope, filters: SearchFilters): SearchFilters {
  const { method, instrument, ...taskFilters } = filters;
  if (scope === 'tasks') return taskFilters;
  const { field, country, following, workMode } = filters;
  const researcherFilters = { field, method, instrument, country, following };
  return scope === 'researchers' ? researcherFilters : { ...researcherFilters, workMode };
}

export function listActiveFilters(filters: SearchFilters): ActiveFilter[] {
  const { field, following, type, dueBefore, openTo, workMode, country } = filters;
  const labels: [keyof SearchFilters, string | undefined][] = [
    ['field', field],
    ['method', filters.method],
    ['instrument', filters.instrument],
    ['type', type && t(`tasks:types.${type}`)],
    ['dueBefore', dueBefore && t('search:filters.dueBy', { date: formatDate(dueBefore) })],
    ['openTo', openTo && t(`tasks:offers.${openTo}`)],
    ['workMode', workMode && t(`tasks:workModes.${workMode}`)],
    ['country', country && getCountryName(country)],
    ['following', following && t('search:filters.following')],
  ];
  return labels.flatMap(([name, label]) => (label ? [{ name, label }] : []));
}
