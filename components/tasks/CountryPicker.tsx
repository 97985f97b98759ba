import type { ReactElement } from 'react';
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
  /** What is typed and not yet a country. The owner must not submit while there is any. */
  text: string;
  onTextChange: (text: string) => void;
}

type CountrySearchProps = Pick<CountryPickerProps, 'text' | 'onTextChange' | 'onChange' | 'error'>;

function CountrySearch({ text, onTextChange, onChange, error }: CountrySearchProps): ReactElement {
  const { t } = useTranslation('tasks');
  const results = searchCountries(text).slice(0, MAX_RESULT_COUNT);

  function selectCountry(code: string): void {
    onTextChange('');
    onChange(code);
  }

  return (
    <>
      <SearchField
        label={t('country.search')}
        value={text}
        onChangeText={onTextChange}
        error={error}
        enterKeyHint="done"
        onSubmitEditing={() => text.trim() !== '' && results[0] && selectCountry(results[0].code)}
      />
      {text.trim() !== '' && (
        // Chips, because a list of rows would lie under the keyboard.
        <ChipRow>
          {results.map(({ code, name }) => (
            <Chip
              key={code}
              size="large"
              hue="mint"
              label={name}
              onPress={() => selectCountry(code)}
            />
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
  text,
  onTextChange,
  error,
  ...fieldProps
}: CountryPickerProps): ReactElement {
  const isSearching = value === null || text !== '';
  return (
    <Field {...fieldProps} error={isSearching ? undefined : error}>
      {isSearching ? (
        <CountrySearch text={text} onTextChange={onTextChange} onChange={onChange} error={error} />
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
