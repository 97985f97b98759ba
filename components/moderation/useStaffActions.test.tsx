import { fireEvent, screen } from '@testing-library/react-native';

import { CollaborationMenu } from '@/components/collaborations/CollaborationMenu';
import { ConversationHeader } from '@/components/messages/ConversationHeader';
import { TaskHeaderActions } from '@/components/tasks/detail/TaskHeaderActions';
import { createCollaboration } from '@/test/fixtures/collaborations';
import { createConversation } from '@/test/fixtures/messages';
import { createTask } from '@/test/fixtures/tasks';
import { createMe } from '@/test/fixtures/users';
import { renderScreen } from '@/test/renderScreen';

async function openMenu(element) {
  const result = await renderScreen(() => element, { me: createMe({ isModerator: true }) });
  await fireEvent.press(screen.getAllByRole('button').at(-1));
  await screen.findByRole('button', { name: /^Report/ });
  return result;
}

const conversation = createConversation();
const collaboration = createCollaboration();

test.each([
  ['chat', <ConversationHeader key="chat" conversation={conversation} />, conversation.otherMember],
  [
    'collaboration',
    <CollaborationMenu key="collaboration" collaboration={collaboration} />,
    collaboration.partner,
  ],
])(
  'the %s menu offers a moderator to hide the other member’s profile',
  async (_name, element, member) => {
    const { getCurrentRoute } = await openMenu(element);

    await fireEvent.press(screen.getByRole('button', { name: 'Hide profile' }));

    expect(getCurrentRoute()).toMatchObject({
      name: 'StaffAction',
      params: { targetType: 'user', targetId: member.id, action: 'hide' },
    });
  },
);

test('the chat menu has no profile link or staff action for an unavailable member', async () => {
  await openMenu(
    <ConversationHeader conversation={createConversation({ readOnlyReason: 'unavailable' })} />,
  );

  expect(screen.queryByRole('button', { name: /profile|Suspend/ })).toBeNull();
});

test('the task menu has no staff action for a moderator who is its collaborator', async () => {
  const task = createTask({
    viewerProposal: { id: 'proposal-1', status: 'accepted', declineCause: null },
    allowedActions: ['report'],
  });

  await openMenu(<TaskHeaderActions task={task} />);

  expect(screen.queryByRole('button', { name: /Hide|Suspend/ })).toBeNull();
});
