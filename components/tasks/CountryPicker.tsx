import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/ui/Chip';
import { Field, type FieldProps } from '@/ui/Field';
import { SearchField } from '@/ui/SearchField';
import { Text } from '@/ui/Text';
import { getCountryName, searchCountries } from '@/utils/countries';

const MAX_RESULT_COUNT = 5;

interface CountryPickerProps extends FieldProps {
  /** An ISO 3166-1 alpha-2 code. */
  value: string | null;
  onChange: (code: string | null) => void;
}

function CountrySearch({ onSelect }: { onSelect: (code: string) => void }): ReactElement {
  const { t } = useTranslation('tasks');
  const [text, setText] = useState('');
  const results = searchCountries(text).slice(0, MAX_RESULT_COUNT);
  return (
    <>
      <SearchField label={t('country.search')} value={text} onChangeText={setText} />
      {text.trim() !== '' && (
        // Chips, because a list of rows would lie under the keyboard.
        <ChipRow>
          {results.map(({ code, name }) => (
            <Chip key={code} size="large" hue="mint" label={name} onPress={() => onSelect(code)} />
          ))}
          {results.length === 0 && (
            <Text variant="secondary">{t('country.noMatch', { text })}</Text>
          )}
        </ChipRow>
      )}
    </>
  );
}

/** An inline search, so that it also works inside a sheet. The chosen country becomes a chip. */
export function CountryPicker({
  value,
  onChange,
  ...fieldProps
}: CountryPickerProps): ReactElement {
  return (
    <Field {...fieldProps}>
      {value === null ? (
        <CountrySearch onSelect={onChange} />
      ) : (
        <ChipRow>
          <Chip
            label={getCountryName(value)}
            icon="location_on"
            size="large"
            onRemove={() => onChange(null)}
          />
        </ChipRow>
      )}
    </Field>
  );
}
