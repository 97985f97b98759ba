import { fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { renderComponent } from '@/test/renderScreen';
import { Button } from '@/ui/Button';

import { useShareLink } from './useShareLink';

function ShareButton(): ReactElement {
  const shareLink = useShareLink();
  return <Button label="Share" onPress={() => shareLink('tasks/task-1', 'Raman maps')} />;
}

test("useShareLink shares the URL of the server's page for the path", async () => {
  const { services } = await renderComponent(<ShareButton />);

  await fireEvent.press(screen.getByRole('button', { name: 'Share' }));

  expect(services.sharing.shareLink).toHaveBeenCalledWith({
    url: `${services.apiUrl}/web/tasks/task-1`,
    title: 'Raman maps',
  });
});
