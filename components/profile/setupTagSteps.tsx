import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useMe } from '@/api';
import { useCommonTags, usePublicationTags, type PublicationTag } from '@/api/tags';
import { PublicationTagCard } from '@/components/tags/PublicationTagCard';
import { TagSuggestionCard } from '@/components/tags/TagSuggestionCard';
import { useIsOnline } from '@/stores/connectivity';
import { SettingsGroup, SettingsRow } from '@/ui/Settings';

import { TagListField } from './profileFields';
import type { ProfileFormValues } from './profileForm';
import { TextListField } from './TextListField';
import { useProfileTagLists } from './useProfileTagLists';

interface TagStepProps {
  form: UseFormReturn<ProfileFormValues>;
}

/** Undefined while they load, and empty if they cannot. */
function useOwnPublicationTags(): PublicationTag[] | undefined {
  const hasPublications = useMe().publicationCount > 0;
  const isOnline = useIsOnline();
  const { data, error } = usePublicationTags(hasPublications);
  return data?.items ?? (hasPublications && isOnline && !error ? undefined : []);
}

function ImportOffer(): ReactElement {
  const { t } = useTranslation('publications');
  const navigation = useNavigation();
  const { publicationCount } = useMe();
  return (
    <SettingsGroup>
      <SettingsRow
        icon={publicationCount === 0 ? 'upload_file' : 'check_circle'}
        label={t(publicationCount === 0 ? 'setup.start' : 'setup.more')}
        description={
          publicationCount === 0
            ? t('setup.startDescription')
            : t('ownCount', { count: publicationCount })
        }
        onPress={() => navigation.navigate('ImportPublications')}
      />
    </SettingsGroup>
  );
}

export function FieldsStep({ form }: TagStepProps): ReactElement {
  const { control } = form;
  const { t } = useTranslation('tags');
  const lists = useProfileTagLists(form);
  const ownFields = useOwnPublicationTags()?.filter((tag) => tag.kind === 'field');
  const disciplines = useCommonTags([]).data?.items ?? [];
  return (
    <>
      <ImportOffer />
      <PublicationTagCard suggestions={ownFields} lists={lists} />
      <TagListField control={control} name="fields" />
      {ownFields?.length === 0 && (
        <TagSuggestionCard
          title={t('starters.field')}
          icon="category"
          suggestions={disciplines}
          lists={lists}
        />
      )}
    </>
  );
}

export function ExpertiseStep({ form }: TagStepProps): ReactElement {
  const { control } = form;
  const { t } = useTranslation('tags');
  const lists = useProfileTagLists(form);
  const ownTags = useOwnPublicationTags()?.filter((tag) => tag.kind !== 'field');
  const commonTags = useCommonTags(lists.field.labels).data?.items ?? [];
  return (
    <>
      <PublicationTagCard suggestions={ownTags} lists={lists} />
      {ownTags?.length === 0 && (
        <TagSuggestionCard
          title={t('common', { count: lists.field.labels.length })}
          icon="groups"
          suggestions={commonTags}
          lists={lists}
        />
      )}
      <TagListField control={control} name="methods" />
      <TagListField control={control} name="instruments" />
      <TextListField control={control} name="skills" />
      <TextListField control={control} name="capabilities" />
    </>
  );
}
