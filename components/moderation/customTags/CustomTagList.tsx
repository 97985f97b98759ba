import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';

import { limits } from '@/api/generated/limits';
import { useCustomTags, type CustomTag, type TagAction } from '@/api/staff';
import { PagedListView } from '@/components/common/PagedListView';
import { useActionMenu } from '@/ui/ActionMenu';
import { IconAvatar } from '@/ui/Avatar';
import { EmptyState } from '@/ui/EmptyState';
import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { RowsSkeleton } from '@/ui/Skeleton';

import { ACTION_APPEARANCE } from '../appearance';
import { TagActionSheet } from './TagActionSheet';

const DEBOUNCE_MS = 250;
const TAG_ACTIONS: TagAction[] = ['merge_tag', 'rename_tag', 'remove_tag'];
const USE_COUNTS = ['userCount', 'taskCount', 'offeringCount'] as const;

/** Lists the custom tags that match `text`, each with a menu of actions. */
export function CustomTagList({ text }: { text: string }): ReactElement {
  const { t } = useTranslation('moderation');
  const actionMenu = useActionMenu();
  const [queryText] = useDebounce(
    text.trim().slice(0, limits.TagChangeInput.label.maxLength),
    DEBOUNCE_MS,
  );
  const list = useCustomTags(queryText);
  const [choice, setChoice] = useState<{ tag: CustomTag; action: TagAction }>();

  function describeUse(tag: CustomTag): string {
    const uses = USE_COUNTS.filter((name) => tag[name] > 0).map((name) =>
      t(`customTags.${name}`, { count: tag[name] }),
    );
    return [t(`customTags.kinds.${tag.kind}`), ...uses].join(' · ');
  }

  function showMenu(tag: CustomTag): void {
    actionMenu.show({
      title: tag.label,
      actions: TAG_ACTIONS.map((action) => ({
        label: t(`actions.${action}.label`),
        icon: ACTION_APPEARANCE[action].icon,
        destructive: action === 'remove_tag',
        onPress: () => setChoice({ tag, action }),
      })),
    });
  }

  return (
    <>
      <PagedListView
        list={list}
        keyExtractor={(tag) => String(tag.id)}
        renderItem={({ item }) => (
          <ListRow
            title={item.label}
            titleLines={2}
            subtitle={describeUse(item)}
            leading={<IconAvatar icon="label" />}
            trailing={<Icon name="more_horiz" />}
            onPress={() => showMenu(item)}
          />
        )}
        skeleton={<RowsSkeleton count={6} />}
        empty={
          <EmptyState
            icon={queryText ? 'search_off' : 'label'}
            title={t(queryText ? 'customTags.noMatchTitle' : 'customTags.emptyTitle')}
            message={t(queryText ? 'customTags.noMatchMessage' : 'customTags.emptyMessage')}
          />
        }
      />
      {choice && (
        <TagActionSheet
          key={`${choice.tag.id}:${choice.action}`}
          {...choice}
          onClose={() => setChoice(undefined)}
        />
      )}
    </>
  );
}
