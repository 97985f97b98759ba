import { screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderUi } from '@/test/ui/renderUi';
import { TAB_ROLE } from '@/ui/accessibility/tabRole';

import { TabBar, type TabBarItem } from '.';

const ITEMS: TabBarItem[] = [
  { key: 'search', label: 'Search', icon: 'search' },
  { key: 'messages', label: 'Messages', icon: 'forum', badgeCount: 120 },
];

async function renderTabBar(onSelect = jest.fn()): Promise<void> {
  await renderUi(
    <TabBar
      items={ITEMS}
      selectedKey="search"
      onSelect={onSelect}
      action={{ label: 'Post', onPress: jest.fn() }}
    />,
  );
}

test('TabBar gives a tab a role that the screen reader of the platform announces', async () => {
  await renderTabBar();
  const expectedRole = Platform.select({ ios: 'button', android: 'tab' });
  expect(screen.getByLabelText('Search')).toHaveProp('role', expectedRole);
});

test('TabBar marks only the tab of selectedKey as selected', async () => {
  await renderTabBar();
  expect(screen.getByRole(TAB_ROLE, { selected: true })).toHaveAccessibleName('Search');
});

test('TabBar caps the badge but names the full count when it exceeds 99', async () => {
  await renderTabBar();
  expect(screen.getByRole(TAB_ROLE, { name: 'Messages, 120 unread' })).toHaveTextContent(/99\+/);
});

test('TabBar calls onSelect when the selected tab is pressed again', async () => {
  const onSelect = jest.fn();
  await renderTabBar(onSelect);
  await userEvent.press(screen.getByRole(TAB_ROLE, { name: 'Search' }));
  expect(onSelect).toHaveBeenCalledWith('search');
});
