import { render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { ScreenLayer, SheetLayer, SheetStackProvider } from './layers';

/** Each sheet has its own parent, so that `accessibilityViewIsModal` hides no sibling. */
function Layers({ sheetNames }: { sheetNames: string[] }): ReactElement {
  return (
    <SheetStackProvider>
      <ScreenLayer>
        <Text>Screen</Text>
      </ScreenLayer>
      {sheetNames.map((name) => (
        <View key={name}>
          <SheetLayer>
            <Text>{name}</Text>
          </SheetLayer>
        </View>
      ))}
    </SheetStackProvider>
  );
}

test('only the top SheetLayer is accessible when two sheets are open', async () => {
  await render(<Layers sheetNames={['Filters', 'Menu']} />);

  expect(screen.queryByText('Screen')).toBeNull();
  expect(screen.queryByText('Filters')).toBeNull();
  expect(screen.getByText('Menu')).toBeOnTheScreen();
});

test('ScreenLayer is accessible again when the last sheet closes', async () => {
  await render(<Layers sheetNames={['Filters']} />);
  await screen.rerender(<Layers sheetNames={[]} />);

  expect(screen.getByText('Screen')).toBeOnTheScreen();
});
