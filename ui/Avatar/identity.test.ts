import { getInitials } from './identity';

test.each([
  ['Maya Okafor', 'MO'],
  ['  ludwig van der Berg ', 'LB'],
  ['Ngozi', 'N'],
  ['E\u0301mile Zola', 'ÉZ'],
  ['Мария Кюри', 'МК'],
  ['𠮷田', '𠮷'],
  ['🔬 Ada (Lovelace)', 'AL'],
  ['🔬🧪', ''],
])('getInitials maps %j to %j', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
