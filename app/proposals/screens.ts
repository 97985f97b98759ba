import type { ScreenRegistry } from '@/app/navigation/types';

import { CompareProposalsScreen } from './CompareProposalsScreen';
import { ProposalFormScreen } from './ProposalFormScreen';
import { ProposalScreen } from './ProposalScreen';
import { ProposalsScreen } from './ProposalsScreen';

export const proposalsScreens = {
  CompareProposals: CompareProposalsScreen,
  Proposal: ProposalScreen,
  ProposalForm: ProposalFormScreen,
  Proposals: ProposalsScreen,
} satisfies Partial<ScreenRegistry>;
