import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '@/api';
import { clearRecentSearches, useRecentSearchesStore } from '@/stores/recentSearches';
import { Chip } from '@/ui/Chip';
import { ChipScroller } from '@/ui/FilterChips';
import type { IconName } from '@/ui/Icon';
import { Section } from '@/ui/Section';

const MAX_EXPERTISE_COUNT = 10;

/** The user's recent searches and own tags, each of which starts a search. */
export function SearchShortcuts({ onSelect }: { onSelect: (text: string) => void }): ReactElement {
  const { t } = useTranslation('search');
  const { fields, methods, instruments } = useMe();
  const recentTexts = useRecentSearchesStore((state) => state.texts);
  const expertise = [...new Set([...methods, ...fields, ...instruments])];

  function renderChips(texts: string[], icon?: IconName): ReactElement {
    return (
      <ChipScroller>
        {texts.map((text) => (
          <Chip
            key={text}
            label={text}
            icon={icon}
            size="large"
            accessibilityLabel={t('searchFor', { text })}
            onPress={() => onSelect(text)}
          />
        ))}
      </ChipScroller>
    );
  }

  const clearAction = {
    label: t('recent.clear'),
    accessibilityLabel: t('recent.clearLabel'),
    onPress: clearRecentSearches,
  };
  return (
    <>
      {recentTexts.length > 0 && (
        <Section label={t('recent.title')} action={clearAction}>
          {renderChips(recentTexts, 'history')}
        </Section>
      )}
      <Section label={t('yourExpertise')}>
        {renderChips(expertise.slice(0, MAX_EXPERTISE_COUNT))}
      </Section>
    </>
  );
}
