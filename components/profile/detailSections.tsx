import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Profile } from '@/api/users';
import { LinkedText } from '@/components/common/LinkedText';
import { TagChips } from '@/components/tags/TagChips';
import { Section } from '@/ui/Section';

import { EducationRow } from './EducationRow';

const COLLAPSED_TAG_COUNT = 8;
const COLLAPSED_BIO_LENGTH = 280;
const COLLAPSED_BIO_LINE_COUNT = 4;

interface TagSectionProps {
  label: string;
  tags: string[];
  sharedTags?: string[];
}

export function TagSection({ label, tags, sharedTags }: TagSectionProps): ReactElement | null {
  const { t } = useTranslation('profile');
  const [isExpanded, setIsExpanded] = useState(false);
  if (tags.length === 0) return null;
  const isCollapsed = !isExpanded && tags.length > COLLAPSED_TAG_COUNT;
  const expandAction = { label: t('sections.showAllTags'), onPress: () => setIsExpanded(true) };
  return (
    <Section label={label} action={isCollapsed ? expandAction : undefined}>
      <TagChips
        tags={tags}
        sharedTags={sharedTags}
        maxCount={isCollapsed ? COLLAPSED_TAG_COUNT : undefined}
      />
    </Section>
  );
}

export function BioSection({ bio }: Pick<Profile, 'bio'>): ReactElement | null {
  const { t } = useTranslation('profile');
  const [isExpanded, setIsExpanded] = useState(false);
  if (bio === '') return null;
  const isCollapsed = !isExpanded && bio.length > COLLAPSED_BIO_LENGTH;
  const expandAction = { label: t('sections.readMore'), onPress: () => setIsExpanded(true) };
  return (
    <Section label={t('sections.about')} action={isCollapsed ? expandAction : undefined}>
      <LinkedText numberOfLines={isCollapsed ? COLLAPSED_BIO_LINE_COUNT : undefined}>
        {bio}
      </LinkedText>
    </Section>
  );
}

export function EducationSection({ education }: Pick<Profile, 'education'>): ReactElement | null {
  const { t } = useTranslation('profile');
  if (education.length === 0) return null;
  return (
    <Section label={t('sections.education')}>
      {education.map((entry) => (
        <EducationRow key={entry.id} entry={entry} />
      ))}
    </Section>
  );
}
