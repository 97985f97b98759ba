import { screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';

import { renderUi } from '@/test/ui/renderUi';

import { MaxFontScaleContext, Text } from '.';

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

test('Text scales no further than MaxFontScaleContext allows', async () => {
  await renderUi(
    <MaxFontScaleContext value={1.2}>
      <Text>Lena Brandt</Text>
    </MaxFontScaleContext>,
  );
  expect(screen.getByText('Lena Brandt')).toHaveProp('maxFontSizeMultiplier', 1.2);
});

test.each([
  { props: { variant: 'title' }, expected: '700' },
  { props: { variant: 'name' }, expected: '300' },
  { props: { variant: 'button', weight: 'medium' }, expected: '500' },
] as const)(
  'Text requests the fallback weight $expected for $props',
  async ({ props, expected }) => {
    await renderUi(<Text {...props}>Ελληνικά</Text>);
    expect(screen.getByText('Ελληνικά')).toHaveStyle({ fontWeight: expected });
  },
);

test.each([
  { text: 'مخطوطات 1694–1702', expected: 'مخطوطات \u20661694–1702\u2069' },
  { text: 'טווח 1.5 - 2.5 mm', expected: 'טווח \u20661.5 - 2.5\u2069 mm' },
  { text: 'مخطوطات 1694', expected: 'مخطوطات 1694' },
  { text: 'Letters, 1694–1702', expected: 'Letters, 1694–1702' },
])('Text isolates only number ranges in right-to-left text: $text', async ({ text, expected }) => {
  await renderUi(<Text>{text}</Text>);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('Text adds no control characters to selectable text', async () => {
  await renderUi(<Text selectable>مخطوطات 1694–1702</Text>);
  expect(screen.getByText('مخطوطات 1694–1702')).toBeOnTheScreen();
});
