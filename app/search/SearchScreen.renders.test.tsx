import { fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { acceptSimilarIdeaExplanation } from '@/stores/similarIdea';
import { createPendingReply, FakeApi } from '@/test/FakeApi';
import { createTask } from '@/test/fixtures/tasks';
import { renderScreen } from '@/test/renderScreen';

import { SearchScreen } from './SearchScreen';

const mockRecordRender = jest.fn();
const MockProfiler = Profiler;

jest.mock('@/components/similarIdea/SimilarIdeaButton', () => {
  const { SimilarIdeaButton } = jest.requireActual<
    typeof import('@/components/similarIdea/SimilarIdeaButton')
  >('@/components/similarIdea/SimilarIdeaButton');
  return {
    SimilarIdeaButton: (props: Parameters<typeof SimilarIdeaButton>[0]) => (
      <MockProfiler id={props.task.id} onRender={(taskId) => mockRecordRender(taskId)}>
        <SimilarIdeaButton {...props} />
      </MockProfiler>
    ),
  };
});

test('SearchScreen renders only the tapped card again after a lightbulb tap', async () => {
  const items = [
    createTask({ id: 'tapped', similarCount: 3 }),
    createTask({ id: 'unrelated', similarCount: 7 }),
  ];
  const api = new FakeApi()
    .on('get', '/search', { items, nextCursor: null, isCorrected: false })
    .on('post', '/tasks/{id}/similar', createPendingReply);
  await renderScreen(SearchScreen, { api, beforeRender: acceptSimilarIdeaExplanation });
  const lightbulb = await screen.findByRole('button', { name: /3 researchers/ });
  mockRecordRender.mockClear();

  await fireEvent.press(lightbulb);

  expect(mockRecordRender).toHaveBeenCalledWith('tapped');
  expect(mockRecordRender).not.toHaveBeenCalledWith('unrelated');
});
