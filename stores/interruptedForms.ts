import { createUserStore } from './userStores';

type EditedValues = Record<string, unknown>;

/** The unsaved edits of the forms that were open when a 401 ended the session, by form id. */
export const useInterruptedFormsStore = createUserStore<{ forms: Record<string, EditedValues> }>({
  name: 'interruptedForms',
  initialState: { forms: {} },
  hasUnsentWork: ({ forms }) => Object.keys(forms).length > 0,
});

export function saveInterruptedForm(formId: string, values: EditedValues): void {
  useInterruptedFormsStore.setState(({ forms }) => ({ forms: { ...forms, [formId]: values } }));
}

/** Removes and returns the edits of `formId`. */
export function takeInterruptedForm(formId: string): EditedValues | undefined {
  const { [formId]: values, ...forms } = useInterruptedFormsStore.getState().forms;
  if (values) useInterruptedFormsStore.setState({ forms });
  return values;
}
