import type { SeedReport } from './types.ts';

export const reports: SeedReport[] = [
  {
    reporter: 'kwame',
    daysAgo: 8,
    reason: 'authorship_for_sale',
    details: 'This post offers author positions for money and says that no work is needed.',
    target: { type: 'task', taskKey: 'author-slots' },
  },
  {
    reporter: 'lena',
    daysAgo: 6,
    reason: 'spam',
    details: 'I accepted a connection request and received a sales pitch.',
    target: { type: 'message', sender: 'victor' },
  },
  {
    reporter: 'hiro',
    daysAgo: 2,
    reason: 'other',
    details: 'This profile appears to advertise a company rather than describe a researcher.',
    target: { type: 'user', researcher: 'victor' },
  },
];
