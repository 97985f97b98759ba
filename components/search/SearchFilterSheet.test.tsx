import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '@/test/pressButton';
import { renderComponent } from '@/test/renderScreen';

import { SearchFilterSheet } from './SearchFilterSheet';

test.each([
  ['Search countries', /^Choose a country/],
  ['Search Field', /^Choose a suggestion/],
])(
  'SearchFilterSheet stays open while "%s" holds text that is not chosen',
  async (label, expectedError) => {
    const onClose = jest.fn();
    await renderComponent(
      <SearchFilterSheet
        isOpen
        scope="tasks"
        filters={{}}
        onChange={jest.fn()}
        onClose={onClose}
      />,
    );
    await pressButton('Add to Field');
    await fireEvent.changeText(screen.getByLabelText(label), 'Swe');

    await pressButton('Show results');

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
  },
);
