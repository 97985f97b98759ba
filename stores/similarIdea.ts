import { createUserStore } from './userStores';

export const useSimilarIdeaStore = createUserStore({
  name: 'similarIdea',
  initialState: { hasAcceptedExplanation: false },
});

export function acceptSimilarIdeaExplanation(): void {
  useSimilarIdeaStore.setState({ hasAcceptedExplanation: true });
}
