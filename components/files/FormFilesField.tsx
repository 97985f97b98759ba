import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  discardDraftFile,
  resumeDraftUpload,
  startDraftUpload,
  useDraftUploadStore,
  type UnfinishedUpload,
} from '@/realtime/draftUploads';
import { useServices } from '@/services';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Column, Row } from '@/ui/Layout';

import { DraftFileRow, type DraftFileRowProps } from './DraftFileRow';
import { listUniqueFiles, toDraftFile, type DraftFile } from './draftFiles';
import { useChooseFile } from './useChooseFile';

interface FormFilesFieldProps<Values extends FieldValues> extends Pick<
  DraftFileRowProps,
  'audience'
> {
  control: Control<Values>;
  /** A field that holds `DraftFile[]`. */
  name: FieldPath<Values>;
  maxCount: number;
  hint: string;
}

function findUnfinishedStatus(
  uploads: Record<string, UnfinishedUpload | undefined>,
  files: DraftFile[],
): UnfinishedUpload['status'] | undefined {
  const statuses = files.flatMap(({ id }) => uploads[id]?.status ?? []);
  return statuses.includes('failed') ? 'failed' : statuses[0];
}

/** Uploads each file as soon as it is picked. The field is invalid until the server has them all. */
export function FormFilesField<Values extends FieldValues>({
  control,
  name,
  maxCount,
  hint,
  audience,
}: FormFilesFieldProps<Values>): ReactElement {
  const { t } = useTranslation('files');
  const { fileStore } = useServices();
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: (value) => !findUnfinishedStatus(useDraftUploadStore.getState(), value) },
  });
  const files = listUniqueFiles(field.value);
  const unfinishedStatus = useDraftUploadStore((uploads) => findUnfinishedStatus(uploads, files));

  // The list can change while the picker is open or the picked file is being copied.
  const filesRef = useRef(files);
  useEffect(() => {
    filesRef.current = files;
  });
  const chooseFile = useChooseFile((file) => {
    void startDraftUpload(fileStore, file);
    field.onChange([...filesRef.current, toDraftFile(file)]);
  });

  // The server refuses a file that has expired or was deleted. Each row then shows whether it is one.
  const serverError = fieldState.error?.message || undefined;
  const resumeUploads = useEffectEvent(() => {
    for (const file of files) void resumeDraftUpload(fileStore, file);
  });
  useEffect(() => {
    if (serverError) resumeUploads();
  }, [serverError]);

  function replaceFile(nextFile: DraftFile): void {
    field.onChange(files.map((file) => (file.id === nextFile.id ? nextFile : file)));
  }

  function removeFile(fileId: string): void {
    field.onChange(files.filter(({ id }) => id !== fileId));
    void discardDraftFile(fileStore, fileId);
  }

  const uploadError =
    fieldState.invalid && unfinishedStatus ? t(`field.${unfinishedStatus}`) : undefined;
  return (
    <Field
      optional
      label={t('title')}
      hint={files.length === 0 ? hint : undefined}
      error={uploadError ?? serverError}
    >
      {files.length > 0 && (
        <Column gap="none">
          {files.map((file) => (
            <DraftFileRow
              key={file.id}
              file={file}
              audience={audience}
              onChange={replaceFile}
              onRemove={() => removeFile(file.id)}
            />
          ))}
        </Column>
      )}
      {files.length < maxCount && (
        <Row>
          <Button
            size="small"
            variant="outlined"
            icon="attach_file"
            label={t('attach')}
            onPress={() => void chooseFile()}
          />
        </Row>
      )}
    </Field>
  );
}
