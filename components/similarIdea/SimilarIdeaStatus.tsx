import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SimilarIdeaTask } from '@/api/similarIdeas';
import { Notice } from '@/ui/Notice';

/** Shows the viewer's match, or that their tap is waiting for one. */
export function SimilarIdeaStatus({ task }: { task: SimilarIdeaTask }): ReactElement | null {
  const { t } = useTranslation('similarIdea');
  const navigation = useNavigation();
  const { active, conversationId } = task.similarIdea;

  if (conversationId !== null) {
    return (
      <Notice
        icon="lightbulb-fill"
        hue="amber"
        variant="outlined"
        title={t('matched.title')}
        action={{
          label: t('matched.action'),
          icon: 'forum',
          onPress: () => navigation.navigate('Conversation', { conversationId }),
        }}
      >
        {t('matched.message')}
      </Notice>
    );
  }
  if (!active || task.status !== 'open') return null;
  return (
    <Notice icon="hourglass_top" hue="amber" variant="outlined" title={t('waiting.title')}>
      {t('waiting.message')}
    </Notice>
  );
}
