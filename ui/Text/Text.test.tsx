import { screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';

import { renderUi } from '@/test/ui/renderUi';

import { Text } from '.';

afterEach(() => jest.restoreAllMocks());

test.each([
  { fontScale: 0.8, numberOfLines: 2, expected: 2 },
  { fontScale: 1, numberOfLines: 2, expected: 2 },
  { fontScale: 2, numberOfLines: 2, expected: 4 },
  { fontScale: 3, numberOfLines: 1, expected: 2 },
  { fontScale: 2, numberOfLines: 3, expected: 5 },
  { fontScale: 2, numberOfLines: 6, expected: 6 },
])(
  'Text allows $expected lines when numberOfLines is $numberOfLines and the font scale is $fontScale',
  async ({ fontScale, numberOfLines, expected }) => {
    jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);
    await renderUi(<Text numberOfLines={numberOfLines}>Title</Text>);
    expect(screen.getByText('Title')).toHaveProp('numberOfLines', expected);
  },
);

test('Text keeps numberOfLines when it limits its own font scale', async () => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(2);
  await renderUi(
    <Text numberOfLines={1} maxFontSizeMultiplier={1.2}>
      Search
    </Text>,
  );
  expect(screen.getByText('Search')).toHaveProp('numberOfLines', 1);
});
