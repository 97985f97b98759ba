import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/ui/IconButton';
import { TextField, type TextFieldProps } from '@/ui/TextField';

interface SearchFieldProps extends TextFieldProps {
  onChangeText: (text: string) => void;
}

/** `label` is the accessible name and the default placeholder. */
export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation('ui');
  return (
    <TextField
      role="searchbox"
      icon="search"
      hidesLabel
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close"
            variant="text"
            accessibilityLabel={t('clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
