import { t } from 'i18next';

import { ApiError, type Schemas } from '@/api';
import { fetchProposal, type Proposal } from '@/api/proposals';
import type { ContributionRole } from '@/components/agreement/contributionRoles';
import { listUniqueFiles, toDraftFile, type DraftFile } from '@/components/files/draftFiles';
import type { CreateOptions } from '@/components/forms/createAttempts';

import { getDisplayStatus } from './proposalState';

export interface ProposalValues {
  approach: string;
  terms: string;
  /** Empty until the user picks a date. */
  estimatedDate: string;
  contributionRoles: ContributionRole[];
  files: DraftFile[];
}

/** The task's id follows it. */
export const NEW_PROPOSAL_DRAFT_PREFIX = 'newProposal:';

/** The proposal's id follows it. */
export const EDIT_PROPOSAL_DRAFT_PREFIX = 'proposal:';

export function pickProposalValues(source: Proposal | undefined): ProposalValues {
  return {
    approach: source?.approach ?? '',
    terms: source?.terms ?? '',
    estimatedDate: source?.estimatedDate ?? '',
    contributionRoles: source?.contributionRoles ?? [],
    files: source?.files.map(toDraftFile) ?? [],
  };
}

export function buildProposalRequest({ files, ...values }: ProposalValues): Schemas['NewProposal'] {
  return { ...values, fileIds: listUniqueFiles(files).map((file) => file.id) };
}

async function fetchHasEnded(proposalId: string): Promise<boolean> {
  try {
    const status = getDisplayStatus(await fetchProposal(proposalId));
    return status !== 'pending' && status !== 'accepted';
  } catch (error) {
    if (error instanceof ApiError && error.isUnavailable) return true;
    throw error;
  }
}

export function getProposalCreateOptions(): CreateOptions {
  return { sentMessage: t('proposals:form.wentThrough'), fetchHasEnded };
}
