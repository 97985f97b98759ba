import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PagedList } from '@/api';
import { useIsOnline } from '@/stores/connectivity';
import { IconLine } from '@/ui/IconLine';
import { Section } from '@/ui/Section';
import { TextCardsSkeleton } from '@/ui/Skeleton';

interface PreviewSectionProps<Item> {
  label: string;
  list: PagedList<Item>;
  /** Without it, and `onSeeAll`, every item is shown. */
  previewCount?: number;
  /** Whether to reserve the section while `list` loads. */
  expectsItems: boolean;
  renderItem(item: Item): ReactElement;
  onSeeAll?(): void;
  /** Replaces an empty list. Without it the whole section is left out. */
  empty?: ReactElement;
  /** Follows the items. */
  footer?: ReactElement;
}

/** The first items of a long section of a profile, with a link to the rest. */
export function PreviewSection<Item extends { id: string }>({
  label,
  list,
  previewCount = Infinity,
  expectsItems,
  renderItem,
  onSeeAll,
  empty,
  footer,
}: PreviewSectionProps<Item>): ReactElement | null {
  const { t } = useTranslation(['profile', 'common']);
  const isOnline = useIsOnline();
  const items = list.data?.items;

  if (!items && (list.error || !isOnline)) {
    return (
      <Section label={label} action={{ label: t('common:actions.retry'), onPress: list.refresh }}>
        <IconLine icon={isOnline ? 'error' : 'cloud_off'}>{t('sections.loadFailed')}</IconLine>
      </Section>
    );
  }
  if (!items?.length) {
    const content = !items && expectsItems ? <TextCardsSkeleton count={1} /> : empty;
    return content ? <Section label={label}>{content}</Section> : null;
  }

  const seeAllAction = onSeeAll && {
    label: t('sections.seeAll'),
    accessibilityLabel: t('sections.seeAllLabel', { section: label }),
    onPress: onSeeAll,
  };
  return (
    <Section label={label} action={items.length > previewCount ? seeAllAction : undefined}>
      {items.slice(0, previewCount).map((item) => (
        <Fragment key={item.id}>{renderItem(item)}</Fragment>
      ))}
      {footer}
    </Section>
  );
}
