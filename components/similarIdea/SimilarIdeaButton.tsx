import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type SimilarIdeaTask, toggleSimilarIdea } from '@/api/similarIdeas';
import { acceptSimilarIdeaExplanation, useSimilarIdeaStore } from '@/stores/similarIdea';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { IconButton } from '@/ui/IconButton';
import { playHeavyHaptic } from '@/ui/theme';
import { showToast } from '@/ui/Toast';

import { SimilarIdeaSheet } from './SimilarIdeaSheet';

interface SimilarIdeaButtonProps {
  task: SimilarIdeaTask;
  /** `compactFooter` shows only the lightbulb and a count above zero. */
  variant: 'card' | 'footer' | 'compactFooter';
}

/** The lightbulb toggle. Where the viewer cannot tap, a card shows the count and a footer nothing. */
export function SimilarIdeaButton({ task, variant }: SimilarIdeaButtonProps): ReactElement | null {
  const { t } = useTranslation('similarIdea');
  const navigation = useNavigation();
  // Holds an id, because a list can recycle this component for another task.
  const [explainedTaskId, setExplainedTaskId] = useState<string | null>(null);
  const { similarCount: count, similarIdea } = task;

  function announceMatch(conversationId: string | null): void {
    if (conversationId === null) return;
    playHeavyHaptic();
    showToast(t('matched.title'), {
      icon: 'lightbulb-fill',
      action: {
        label: t('matched.action'),
        onPress: () => navigation.navigate('Conversation', { conversationId }),
      },
    });
  }

  function handlePress(): void {
    if (similarIdea.active || useSimilarIdeaStore.getState().hasAcceptedExplanation) {
      void toggleSimilarIdea(task).then(announceMatch);
    } else {
      setExplainedTaskId(task.id);
    }
  }

  function handleConfirm(): void {
    acceptSimilarIdeaExplanation();
    setExplainedTaskId(null);
    handlePress();
  }

  if (!similarIdea.active && !task.allowedActions.includes('tap')) {
    return variant === 'card' ? (
      <Chip
        label={String(count)}
        icon="lightbulb"
        accessibilityLabel={t('countLabel', { count })}
      />
    ) : null;
  }

  const controlProps = {
    icon: similarIdea.active ? 'lightbulb-fill' : 'lightbulb',
    selected: similarIdea.active,
    accessibilityLabel: t('buttonLabel', { count }),
    onPress: handlePress,
  } as const;
  const buttonVariant = similarIdea.active ? 'amber' : 'outlined';
  const isIconOnly = variant === 'compactFooter' && count === 0;
  return (
    <>
      {variant === 'card' ? (
        <Chip
          {...controlProps}
          label={String(count)}
          hue={similarIdea.active ? 'amber' : undefined}
        />
      ) : isIconOnly ? (
        <IconButton {...controlProps} size="large" variant={buttonVariant} />
      ) : (
        <Button
          {...controlProps}
          label={variant === 'footer' ? t('footerLabel', { count }) : String(count)}
          variant={buttonVariant}
          grow={variant === 'footer'}
        />
      )}
      {explainedTaskId === task.id && (
        <SimilarIdeaSheet onConfirm={handleConfirm} onClose={() => setExplainedTaskId(null)} />
      )}
    </>
  );
}
