import type { ReactElement } from 'react';

import type { Schemas } from '@/api';
import { useOpenReportedFile } from '@/api/moderation';
import { FileRow } from '@/components/files/FileRow';

interface SnapshotFileRowProps {
  reportId: string;
  file: Schemas['Attachment'];
  fileIndex: number;
}

/** Opens the report's own copy of the file. */
export function SnapshotFileRow({ reportId, file, fileIndex }: SnapshotFileRowProps): ReactElement {
  const download = useOpenReportedFile(reportId, fileIndex);
  return (
    <FileRow file={file} isBusy={download.isPending} onPress={() => void download.run(file)} />
  );
}
