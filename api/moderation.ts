import { setQueryData } from './cache/updates';
import type { Schemas } from './types';
import type { Query } from './useCachedRequest';
import { usePagedList, type PagedList } from './usePagedList';
import { useQuery } from './useQuery';

export type ReportTarget = Pick<Schemas['Report'], 'targetType' | 'targetId'>;
export type ModerationAction = Schemas['ModerationAction'];
export type ModerationCase = Schemas['ModerationCase'];
export type CaseSummary = Schemas['ModerationCaseSummary'];
export type AuditEntry = Schemas['AuditEntry'];

export function useModerationCases(status: Schemas['ReportStatus']): PagedList<CaseSummary> {
  return usePagedList('/moderation/reports', { query: { status } });
}

export function useModerationCase({ targetType, targetId }: ReportTarget): Query<ModerationCase> {
  return useQuery('/moderation/cases/{targetType}/{targetId}', { path: { targetType, targetId } });
}

export function setCachedCase(moderationCase: ModerationCase): void {
  const { targetType, targetId } = moderationCase;
  setQueryData(
    '/moderation/cases/{targetType}/{targetId}',
    { path: { targetType, targetId } },
    moderationCase,
  );
}

export function useAuditLog(): PagedList<AuditEntry> {
  return usePagedList('/moderation/audit-log', {});
}

export function useBlockedUsers(): PagedList<Schemas['BlockedUser']> {
  return usePagedList('/me/blocks', {});
}
