import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { StackScreen } from '@/components/common/StackScreen';
import { CaseList } from '@/components/moderation/CaseList';
import { CustomTagList } from '@/components/moderation/customTags/CustomTagList';
import { OverviewList } from '@/components/moderation/overview/OverviewList';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/Layout';
import { SearchField } from '@/ui/SearchField';
import { SegmentedControl } from '@/ui/SegmentedControl';

const SECTIONS = ['overview', 'cases', 'tags'] as const;

/** Opens on the cases unless told otherwise, because the notification of a report links here. */
export function StaffScreen({ route, navigation }: ScreenProps<'Staff'>): ReactElement {
  const { t } = useTranslation('moderation');
  const section = SECTIONS.find((name) => name === route.params?.section) ?? 'cases';
  const [tagText, setTagText] = useState('');

  return (
    <StackScreen
      title={t('staff.title')}
      actions={
        <Button
          size="small"
          variant="outlined"
          icon="history"
          label={t('audit.title')}
          onPress={() => navigation.navigate('AuditLog')}
        />
      }
      toolbar={
        <Column gap="lg">
          <SegmentedControl
            accessibilityLabel={t('staff.sectionLabel')}
            options={SECTIONS.map((value) => ({ value, label: t(`staff.sections.${value}`) }))}
            value={section}
            onChange={(value) => navigation.setParams({ section: value })}
          />
          {section === 'tags' && (
            <SearchField label={t('customTags.search')} value={tagText} onChangeText={setTagText} />
          )}
        </Column>
      }
    >
      {section === 'overview' && <OverviewList />}
      {section === 'cases' && <CaseList />}
      {section === 'tags' && <CustomTagList text={tagText} />}
    </StackScreen>
  );
}
