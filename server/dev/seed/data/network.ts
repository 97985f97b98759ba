import type { SeedBlock, SeedConnection, SeedFollow } from './types.ts';

export const follows: SeedFollow[] = [
  {
    follower: 'maya',
    followees: ['hiro', 'kwame', 'sofia', 'tomasz', 'camille', 'wei'],
    daysAgo: 50,
  },
  { follower: 'lena', followees: ['maya', 'hiro', 'tomasz'], daysAgo: 58 },
  { follower: 'aditi', followees: ['maya', 'hiro', 'lena', 'wei'], daysAgo: 20 },
  { follower: 'hiro', followees: ['maya', 'wei', 'yusuf'], daysAgo: 80 },
  { follower: 'tomasz', followees: ['maya', 'hiro', 'kwame'], daysAgo: 33 },
  { follower: 'wei', followees: ['maya', 'hiro', 'daniel'], daysAgo: 37 },
  { follower: 'camille', followees: ['maya', 'sofia', 'eleni'], daysAgo: 44 },
  { follower: 'sofia', followees: ['maya', 'camille', 'beatrice', 'marta'], daysAgo: 70 },
  { follower: 'kwame', followees: ['amara', 'rachel', 'joao'], daysAgo: 65 },
  { follower: 'mateo', followees: ['maya', 'ingrid', 'leila'], daysAgo: 10 },
  { follower: 'joao', followees: ['kwame', 'tui', 'linh'], daysAgo: 75 },
  { follower: 'isaac', followees: ['kwame', 'marta', 'minjun'], daysAgo: 30 },
  { follower: 'wanjiru', followees: ['kwame', 'noor', 'aditi'], daysAgo: 14 },
  { follower: 'beatrice', followees: ['sofia', 'marta'], daysAgo: 40 },
  { follower: 'noor', followees: ['ingrid', 'tui'], daysAgo: 27 },
  { follower: 'farid', followees: ['grace', 'amara', 'kwame'], daysAgo: 55 },
  { follower: 'oksana', followees: ['daniel', 'linh'], daysAgo: 24 },
  { follower: 'eleni', followees: ['camille', 'sofia'], daysAgo: 35 },
];

export const connections: SeedConnection[] = [
  {
    requester: 'sofia',
    addressee: 'maya',
    daysAgo: 69,
    acceptedDaysAgo: 68,
    messages: [
      {
        sender: 'sofia',
        daysAgo: 12,
        body: 'The steel cabinets have arrived, and the archivist asks me to thank you again.',
      },
      {
        sender: 'maya',
        daysAgo: 11.9,
        body: 'Best outcome that a powder pattern of mine has ever had.',
      },
      {
        sender: 'sofia',
        daysAgo: 11.8,
        body: 'If you ever want to see the seals in person, lunch is on me.',
      },
    ],
  },
  {
    requester: 'maya',
    addressee: 'camille',
    daysAgo: 44,
    acceptedDaysAgo: 43,
    messages: [
      {
        sender: 'camille',
        daysAgo: 3.2,
        body: 'Are you going to the diffraction school in April? They want a heritage session.',
      },
      {
        sender: 'maya',
        daysAgo: 3.1,
        body: 'I am teaching on the second day. Shall we use the brooch as an example?',
      },
      { sender: 'camille', daysAgo: 3, body: 'Yes! I will ask the museum about photographs.' },
    ],
  },
  { requester: 'maya', addressee: 'hiro', daysAgo: 90, acceptedDaysAgo: 88 },
  { requester: 'kwame', addressee: 'maya', daysAgo: 20, acceptedDaysAgo: 19 },
  { requester: 'aditi', addressee: 'maya', daysAgo: 0.5 },
  { requester: 'mateo', addressee: 'maya', daysAgo: 2 },
  { requester: 'maya', addressee: 'leila', daysAgo: 6 },
  {
    requester: 'lena',
    addressee: 'hiro',
    daysAgo: 54,
    acceptedDaysAgo: 53,
    messages: [
      {
        sender: 'lena',
        daysAgo: 25,
        body: 'May I use your cross-section of device 2 on my poster?',
      },
      { sender: 'hiro', daysAgo: 24.5, body: 'Of course. Please keep the scale bar.' },
    ],
  },
  {
    requester: 'joao',
    addressee: 'kwame',
    daysAgo: 73,
    acceptedDaysAgo: 72,
    messages: [
      {
        sender: 'joao',
        daysAgo: 4,
        body: 'The bird paper is accepted, with no statistical comments at all.',
      },
      { sender: 'kwame', daysAgo: 3.9, body: 'The highest praise there is. Congratulations!' },
    ],
  },
  { requester: 'beatrice', addressee: 'sofia', daysAgo: 36, acceptedDaysAgo: 35 },
  { requester: 'camille', addressee: 'sofia', daysAgo: 100, acceptedDaysAgo: 99 },
  { requester: 'amara', addressee: 'kwame', daysAgo: 110, acceptedDaysAgo: 108 },
  { requester: 'noor', addressee: 'tui', daysAgo: 26, acceptedDaysAgo: 25 },
  { requester: 'grace', addressee: 'rachel', daysAgo: 12, acceptedDaysAgo: 11 },
  { requester: 'isaac', addressee: 'kwame', daysAgo: 3 },
  { requester: 'eleni', addressee: 'sofia', daysAgo: 5 },
  {
    requester: 'victor',
    addressee: 'lena',
    daysAgo: 8,
    acceptedDaysAgo: 7,
    messages: [
      {
        sender: 'victor',
        daysAgo: 6.5,
        body: 'Dear esteemed researcher, I admire your work on solar cells.',
      },
      { sender: 'lena', daysAgo: 6.4, body: 'Thank you. Is this about one of my tasks?' },
      {
        sender: 'victor',
        daysAgo: 6.3,
        body: 'I can place your name on three papers this month. Discount for students. Reply today.',
      },
    ],
  },
];

export const blocks: SeedBlock[] = [{ blocker: 'maya', blocked: 'victor', daysAgo: 7 }];
