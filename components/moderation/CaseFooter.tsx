import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ModerationAction, ModerationCase } from '@/api/moderation';
import { useActionMenu } from '@/ui/ActionMenu';
import { Button } from '@/ui/Button';

import { ACTION_APPEARANCE } from './appearance';
import { CaseActionSheet } from './CaseActionSheet';

export function CaseFooter({ moderationCase }: { moderationCase: ModerationCase }): ReactElement {
  const { t } = useTranslation('moderation');
  const actionMenu = useActionMenu();
  const [chosenAction, setChosenAction] = useState<ModerationAction>();
  const { status, author, targetType, allowedActions } = moderationCase;
  const names = { name: author.displayName, target: t(`targetNouns.${targetType}`) };

  function showActions(): void {
    actionMenu.show({
      actions: allowedActions.map((action) => ({
        label: t(`actions.${action}.label`, names),
        icon: ACTION_APPEARANCE[action].icon,
        destructive: ACTION_APPEARANCE[action].hue === 'red',
        onPress: () => setChosenAction(action),
      })),
    });
  }

  return (
    <>
      <Button
        icon="gavel"
        variant={status === 'open' ? 'primary' : 'secondary'}
        label={t(status === 'open' ? 'case.decide' : 'case.changeDecision')}
        onPress={showActions}
      />
      {chosenAction && (
        <CaseActionSheet
          key={chosenAction}
          moderationCase={moderationCase}
          action={chosenAction}
          onClose={() => setChosenAction(undefined)}
        />
      )}
    </>
  );
}
