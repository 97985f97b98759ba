import { useNavigation } from '@react-navigation/native';

import { seedProposal, type Proposal } from '@/api/proposals';

/** Returns a function that opens a listed proposal without waiting for a request. */
export function useOpenProposal(): (proposal: Proposal) => void {
  const navigation = useNavigation();
  return (proposal) => {
    seedProposal(proposal);
    navigation.navigate('Proposal', { proposalId: proposal.id });
  };
}
