import { useState, type ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/Button';
import { Checkbox } from '@/ui/Checkbox';
import { Chip, ChipRow } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { Column } from '@/ui/Layout';
import { Sheet } from '@/ui/Sheet';

import { CONTRIBUTION_ROLES, type ContributionRole } from './contributionRoles';

interface FormRolesFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, ContributionRole[]>;
}

/** The chosen roles as chips, and a sheet that explains each role. */
export function FormRolesField<Values extends FieldValues>({
  control,
  name,
}: FormRolesFieldProps<Values>): ReactElement {
  const { t } = useTranslation('agreement');
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const chosenRoles: ContributionRole[] = field.value;
  const closeSheet = (): void => setIsOpen(false);

  function setRoleChosen(changedRole: ContributionRole, isChosen: boolean): void {
    field.onChange(
      CONTRIBUTION_ROLES.filter((role) =>
        role === changedRole ? isChosen : chosenRoles.includes(role),
      ),
    );
  }

  return (
    <Field
      optional
      label={t('picker.label')}
      hint={t('picker.hint')}
      error={fieldState.error?.message}
    >
      <ChipRow>
        {chosenRoles.map((role) => (
          <Chip
            key={role}
            size="large"
            label={t(`roles.${role}.label`)}
            onRemove={() => setRoleChosen(role, false)}
          />
        ))}
        <Chip
          size="large"
          icon={chosenRoles.length === 0 ? 'add' : 'edit'}
          label={t(chosenRoles.length === 0 ? 'picker.choose' : 'picker.change')}
          onPress={() => setIsOpen(true)}
        />
      </ChipRow>
      <Sheet
        fullHeight
        isOpen={isOpen}
        title={t('picker.label')}
        onClose={closeSheet}
        footer={<Button label={t('picker.done')} onPress={closeSheet} />}
      >
        <Column gap="none">
          {CONTRIBUTION_ROLES.map((role) => (
            <Checkbox
              key={role}
              label={t(`roles.${role}.label`)}
              description={t(`roles.${role}.description`)}
              checked={chosenRoles.includes(role)}
              onChange={(isChosen) => setRoleChosen(role, isChosen)}
            />
          ))}
        </Column>
      </Sheet>
    </Field>
  );
}
