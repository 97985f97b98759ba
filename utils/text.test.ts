import { countVisibleCharacters as countOnServer } from '../server/src/utils/text';
import { countVisibleCharacters } from './text';

test('countVisibleCharacters agrees with the server on every code point', () => {
  const characters = Array.from({ length: 0x110000 }, (_, index) => String.fromCodePoint(index));

  expect(characters.filter((text) => countVisibleCharacters(text) !== countOnServer(text))).toEqual(
    [],
  );
});
