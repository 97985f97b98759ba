import { useState, type ReactElement } from 'react';

import type { Schemas } from '@/api';
import type { ScreenProps } from '@/app/navigation/types';
import { ReportConfirmation } from '@/components/moderation/ReportConfirmation';
import { ReportForm } from '@/components/moderation/ReportForm';

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactElement {
  const [report, setReport] = useState<Schemas['Report']>();
  if (report) return <ReportConfirmation blockableUser={report.blockableUser} />;
  return <ReportForm target={route.params} onSent={setReport} />;
}
