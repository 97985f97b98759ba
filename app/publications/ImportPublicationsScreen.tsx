import { useState, type ReactElement } from 'react';

import type { ImportPreview } from '@/api/publications';
import type { ScreenProps } from '@/app/navigation/types';
import { useDraftForm } from '@/components/forms/useDraftForm';
import { ImportPreviewList } from '@/components/publications/ImportPreviewList';
import { ImportSourceForm } from '@/components/publications/ImportSourceForm';

export function ImportPublicationsScreen({
  navigation,
}: ScreenProps<'ImportPublications'>): ReactElement {
  const pasteForm = useDraftForm('publicationImport', { text: '' });
  const [parsed, setParsed] = useState<{ preview: ImportPreview; isPasted: boolean }>();

  function finishImport(): void {
    if (parsed?.isPasted) pasteForm.discardDraft();
    // A long save can end after the user has left the screen.
    if (navigation.isFocused()) navigation.goBack();
  }

  if (!parsed) return <ImportSourceForm pasteForm={pasteForm} onParsed={setParsed} />;
  return (
    <ImportPreviewList
      preview={parsed.preview}
      onBack={() => setParsed(undefined)}
      onSaved={finishImport}
    />
  );
}
