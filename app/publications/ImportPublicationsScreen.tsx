import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import type { ImportPreview } from '@/api/publications';
import type { ScreenProps } from '@/app/navigation/types';
import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { ImportPreviewList } from '@/components/publications/ImportPreviewList';
import { ImportSourceForm } from '@/components/publications/ImportSourceForm';

export function ImportPublicationsScreen({
  navigation,
}: ScreenProps<'ImportPublications'>): ReactElement {
  const pasteForm = useForm({ defaultValues: { text: '' } });
  const [preview, setPreview] = useState<ImportPreview>();
  useDiscardGuard(pasteForm);

  function finishImport(): void {
    pasteForm.reset();
    // A long save can end after the user has left the screen.
    if (navigation.isFocused()) navigation.goBack();
  }

  if (!preview) return <ImportSourceForm pasteForm={pasteForm} onParsed={setPreview} />;
  return (
    <ImportPreviewList
      preview={preview}
      onBack={() => setPreview(undefined)}
      onSaved={finishImport}
    />
  );
}
