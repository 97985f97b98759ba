import { useDownload } from './attachments';
import { removeListItem, setQueryData } from './cache/updates';
import { client, readData } from './client';
import type { Schemas } from './types';
import { usePagedList, type PagedList } from './usePagedList';
import { useQuery, type Query } from './useQuery';
import { useWrite, type Write } from './useWrite';

export type ReportTarget = Pick<Schemas['ReportInput'], 'targetType' | 'targetId'>;
export type CaseTarget = Pick<Schemas['Report'], 'targetType' | 'targetId'>;
export type ModerationAction = Schemas['ModerationAction'];
export type ModerationCase = Schemas['ModerationCase'];
export type CaseSummary = Schemas['ModerationCaseSummary'];
export type DirectAction = Schemas['DirectActionInput'];
export type Decision = Pick<DirectAction, 'reason' | 'hideContent'>;
export type AuditEntry = Schemas['AuditEntry'];

type CaseList = ReturnType<typeof usePagedList<'/moderation/reports'>>;

export function useModerationCases(status: Schemas['ReportStatus']): CaseList {
  return usePagedList('/moderation/reports', { query: { status } });
}

export function useModerationCase({ targetType, targetId }: CaseTarget): Query<ModerationCase> {
  return useQuery('/moderation/cases/{targetType}/{targetId}', { path: { targetType, targetId } });
}

function setCachedCase(moderationCase: ModerationCase): void {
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

export function useCreateReport(): Write<Schemas['ReportInput'], Schemas['Report']> {
  return useWrite(
    (body: Schemas['ReportInput'], headers) => client.POST('/reports', { body, headers }),
    {
      action: 'sendReport',
      changes: ['moderation'],
    },
  );
}

export function useRequestProfileReview(): Write {
  return useWrite(() => client.PUT('/me/profile-review'), {
    action: 'requestProfileReview',
    changes: ['user'],
  });
}

export function useActOnCase(
  id: string,
  action: ModerationAction,
): Write<Decision, ModerationCase> {
  const params = { path: { id } };
  return useWrite(
    ({ reason, hideContent }: Decision, headers) =>
      action === 'restore' || action === 'reinstate'
        ? client.POST('/moderation/reports/{id}/reverse', {
            params,
            body: { action, reason },
            headers,
          })
        : client.POST('/moderation/reports/{id}/resolve', {
            params,
            body: { action, reason, hideContent },
            headers,
          }),
    {
      action: 'decide',
      changes: ['moderation', 'user', 'conversation'],
      updateCache: setCachedCase,
    },
  );
}

export function useOpenReportedFile(id: string, fileIndex = 0): Write<Schemas['Attachment']> {
  return useDownload('openFile', () =>
    readData(
      client.GET('/moderation/reports/{id}/attachment', {
        params: { path: { id }, query: { fileIndex } },
        parseAs: 'arrayBuffer',
      }),
    ),
  );
}

export function useActDirectly(): Write<DirectAction, ModerationCase> {
  return useWrite(
    (body: DirectAction, headers) => client.POST('/moderation/actions', { body, headers }),
    { action: 'decide', changes: ['moderation', 'user'], updateCache: setCachedCase },
  );
}

export function useBlock(): Write<string, Schemas['BlockResult']> {
  return useWrite((id: string) => client.PUT('/users/{id}/block', { params: { path: { id } } }), {
    action: 'block',
    changes: ['user', 'conversation'],
  });
}

export function useUnblock(): Write<string> {
  return useWrite(
    (id: string) => client.DELETE('/users/{id}/block', { params: { path: { id } } }),
    {
      action: 'unblock',
      changes: ['user', 'conversation'],
      updateCache: (_, id) => removeListItem(['/me/blocks'], id),
    },
  );
}
