import type { ScreenRegistry } from '@/app/navigation/types';
import { requireModerator } from '@/components/moderation/requireModerator';

import { AuditLogScreen } from './AuditLogScreen';
import { BlockedUsersScreen } from './BlockedUsersScreen';
import { ReportScreen } from './ReportScreen';
import { StaffCaseScreen } from './StaffCaseScreen';
import { StaffScreen } from './StaffScreen';
import { SuspendedScreen } from './SuspendedScreen';

export const moderationScreens = {
  Report: ReportScreen,
  BlockedUsers: BlockedUsersScreen,
  Suspended: SuspendedScreen,
  Staff: requireModerator(StaffScreen),
  StaffCase: requireModerator(StaffCaseScreen),
  AuditLog: requireModerator(AuditLogScreen),
} satisfies Partial<ScreenRegistry>;
