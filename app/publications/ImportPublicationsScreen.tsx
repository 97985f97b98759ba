import { useState, type ReactElement } from 'react';

import { useMe } from '@/api';
import type { ImportPreview } from '@/api/publications';
import type { ScreenProps } from '@/app/navigation/types';
import { useDraftForm } from '@/components/forms/useDraftForm';
import { ImportedTagsForm } from '@/components/profile/ImportedTagsForm';
import { ImportPreviewList } from '@/components/publications/ImportPreviewList';
import { ImportSourceForm } from '@/components/publications/ImportSourceForm';

export function ImportPublicationsScreen({
  navigation,
}: ScreenProps<'ImportPublications'>): ReactElement {
  const pasteForm = useDraftForm('publicationImport', { text: '' });
  const [parsed, setParsed] = useState<{ preview: ImportPreview; isPasted: boolean }>();
  const [isImported, setIsImported] = useState(false);
  const { isProfileComplete } = useMe();

  function closeScreen(): void {
    // A long save can end after the user has left the screen.
    if (navigation.isFocused()) navigation.goBack();
  }

  function finishImport(): void {
    if (parsed?.isPasted) pasteForm.discardDraft();
    // Profile setup shows the suggested tags in its own steps.
    if (isProfileComplete) setIsImported(true);
    else closeScreen();
  }

  if (isImported) return <ImportedTagsForm onDone={closeScreen} />;
  if (!parsed) return <ImportSourceForm pasteForm={pasteForm} onParsed={setParsed} />;
  return (
    <ImportPreviewList
      preview={parsed.preview}
      onBack={() => setParsed(undefined)}
      onSaved={finishImport}
    />
  );
}
