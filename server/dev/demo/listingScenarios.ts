import type { Listing, ListingContent } from '../../src/modules/listings/listings.schemas.js';
import type { DemoConversation, DemoSender } from './chatScenarios.js';

type DemoListing = ListingContent & {
  expert: DemoSender;
  daysAgo: number;
  status?: Listing['status'];
};

export const OTHER_EXPERT_NAMES = {
  'adviser1@example.org': 'Viktor Halloran',
  'adviser2@example.org': 'Priya Raman',
  'adviser3@example.org': 'Matteo Ferrante',
  'adviser4@example.org': 'Lena Østergaard',
};

const PATENT_TITLE = 'Patent strategy for start-ups';
const CONTRACT_TITLE = 'A second look at your contract';
const MATHS_TITLE = 'Maths and physics tutoring, ages 10 to 18';
export const REPORTED_TITLE = 'Double your savings in 30 days';

export const DEMO_LISTINGS: DemoListing[] = [
  {
    expert: 'adviser3@example.org',
    daysAgo: 60,
    title: REPORTED_TITLE,
    field: 'Finance',
    description:
      'Guaranteed returns with no risk. Send €500 today to reserve your place in my private investment circle.',
  },
  {
    expert: 'expert',
    daysAgo: 3,
    title: PATENT_TITLE,
    field: 'Law',
    description:
      'Find out what is worth protecting before you show your product to investors. I have been a patent attorney for twelve years, mostly in robotics and medical devices.\n\nIn two sessions we cover:\n\n- a first search for similar inventions\n- what to file, where and when\n- a budget for the next three years\n\nThe first half hour is free for technopark companies.',
  },
  {
    expert: 'expert',
    daysAgo: 26,
    title: CONTRACT_TITLE,
    field: 'Law',
    description:
      'Tell me about your employment, supplier or licence agreement before you sign it. You get plain-language notes within three working days.\n\n€120 for up to ten pages.',
  },
  {
    expert: 'expert',
    daysAgo: 41,
    title: 'Research grant applications',
    field: 'Business',
    description:
      'I help small teams choose a funding programme and write the sections on impact and intellectual property. Please get in touch six weeks before the deadline.',
  },
  {
    expert: 'expert',
    daysAgo: 95,
    title: 'Trade mark evening workshop',
    field: 'Law',
    status: 'archived',
    description: 'Two hours on choosing and registering a name, for up to twelve founders.',
  },
  {
    expert: 'adviser1@example.org',
    daysAgo: 8,
    title: MATHS_TITLE,
    field: 'Education',
    description:
      'Patient one-to-one lessons in the library, from fractions to final exams. I taught at secondary school for twenty years.\n\n€35 for 45 minutes, on weekdays after 15:00.',
  },
  {
    expert: 'adviser1@example.org',
    daysAgo: 52,
    title: 'German for new arrivals',
    field: 'Education',
    description:
      'Small evening groups that practise what you need first: the doctor, the bank and parents’ evening. Beginners are welcome.',
  },
  {
    expert: 'adviser2@example.org',
    daysAgo: 5,
    title: 'Tax returns for freelancers and families',
    field: 'Finance',
    description:
      'Bring your papers and leave with a finished return. I specialise in people who moved here during the year or have income from abroad.\n\nFrom €140.',
  },
  {
    expert: 'adviser2@example.org',
    daysAgo: 33,
    title: 'A financial model for your seed round',
    field: 'Business',
    description:
      'We build a three-year plan that you can explain line by line, then rehearse the questions that investors ask.',
  },
  {
    expert: 'adviser3@example.org',
    daysAgo: 12,
    title: 'From prototype to first production run',
    field: 'Engineering',
    description:
      'A design review of your circuit boards and enclosures, with a list of changes that lower the unit cost. I can also introduce you to local manufacturers.',
  },
  {
    expert: 'adviser4@example.org',
    daysAgo: 18,
    title: 'Physiotherapy for desk workers',
    field: 'Health',
    description:
      'I visit your office or home, adjust your workplace and give you a ten-minute routine for your neck and back.\n\n€60 a visit.',
  },
];

export const LISTING_CONVERSATIONS: DemoConversation[] = [
  {
    thread: { listingTitle: MATHS_TITLE },
    start: { daysAgo: 6, time: '19:05' },
    messages: [
      ['parent2', 'Hello, my daughter is 11 and finds fractions hard. Do you have a free slot?'],
      ['adviser1@example.org', 'I do: Thursdays at 16:00. The first lesson is a free trial.'],
    ],
    readBy: ['parent2'],
  },
  {
    thread: { listingTitle: PATENT_TITLE },
    start: { daysAgo: 2, time: '10:15' },
    messages: [
      [
        'office',
        'Hello Amara, we show our new gripper at a fair in six weeks. Is it too late to file?',
      ],
      [
        'expert',
        'Not at all, as long as you file before the fair. Have you published anything about it?',
      ],
      ['office', 'Nothing yet. Could we meet next week?'],
      ['expert', 'Gladly. Tuesday at 10:00 in your office? Please have the drawings ready.'],
    ],
    readBy: ['office'],
  },
  {
    thread: { listingTitle: CONTRACT_TITLE },
    start: { minutesAgo: 50 },
    messages: [
      [
        'tenant',
        'Hello, I have a job offer with a non-compete clause. Could you look at it this week?',
      ],
    ],
  },
];
