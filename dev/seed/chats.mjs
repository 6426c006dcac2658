// A message is [senderId, minutesAgo, body]. `readMinutesAgo` is when each test login last looked.

export const RUN_CHATS = {
  canalLoop: {
    readMinutesAgo: { lena: 75, mara: 0 },
    messages: [
      ['mara', 95, 'Bring a light, the canal path is dark by now.'],
      ['jonas', 87, 'Is there somewhere to leave a bag?'],
      ['lena', 85, 'Yes, at the café on the corner.'],
      ['aylin', 24, 'I can bring a spare headlamp if anyone needs one.'],
      ['aylin', 23, 'See you there!'],
    ],
  },
  clubWeekly: {
    readMinutesAgo: { lena: 0, mara: 200 },
    messages: [
      [
        'mara',
        1500,
        'We are full again. If you can’t make it, please leave so the waitlist moves.',
      ],
      ['lena', 1440, 'Happy to sweep the middle group this week.'],
      ['mara', 1432, 'You’re a star, thank you.'],
    ],
  },
  past: {
    readMinutesAgo: { lena: 0, mara: 0 },
    messages: [
      ['mara', 2700, 'That was lovely. Same again next week?'],
      ['lena', 2690, 'Thanks all, that was quick!'],
    ],
  },
};

export const DIRECT_CHATS = [
  {
    memberIds: ['lena', 'jonas'],
    readMinutesAgo: { lena: 1000 },
    messages: [
      ['lena', 1610, 'How is the knee?'],
      ['jonas', 1595, 'Much better, ran 8k without a twinge.'],
      ['jonas', 180, 'Long one at the weekend?'],
    ],
  },
  {
    memberIds: ['lena', 'mara'],
    readMinutesAgo: { lena: 0, mara: 3000 },
    messages: [
      ['mara', 3010, 'We need one more for the relay in May. Interested?'],
      ['lena', 2950, 'Count me in'],
    ],
  },
];

export const ANNOUNCEMENT =
  'The north bank is closed for works, so we start on the south side of the bridge.';
