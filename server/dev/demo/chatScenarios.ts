import type { ThreadTarget } from '../../src/modules/chats/threads.schemas.js';
import type { DEMO_CLASSES } from './accounts.js';
import type { DemoPicture } from './files.js';
import { DEMO_USERS } from './users.js';

/** A demo login, or the email address of a classmate's parent or of another expert. */
export type DemoSender =
  keyof typeof DEMO_USERS | `${'family' | 'adviser'}${number}@example.org` | 'guest';

export type DemoMessage = [
  sender: DemoSender,
  text: string,
  options?: { picture?: DemoPicture; reportedBy?: DemoSender[] },
];

/** Consecutive messages of one thread. Each sender first reads the messages before their own. */
export type DemoConversation = {
  /** A class's name, or the target, the listing or the parent that the first sender writes to. */
  thread:
    keyof typeof DEMO_CLASSES | ThreadTarget | { listingTitle: string } | { parent: DemoSender };
  start: { daysAgo: number; time: string } | { minutesAgo: number };
  messages: [DemoMessage, ...DemoMessage[]];
  readBy?: DemoSender[];
};

const SCHOOL_OFFICE: ThreadTarget = { kind: 'admin' };
const MENTOR: ThreadTarget = { kind: 'mentor', mentorId: DEMO_USERS.mentor.id };
const BUILDING_MANAGER: ThreadTarget = { kind: 'manager', section: 'apartment' };
const OFFICE_MANAGER: ThreadTarget = { kind: 'manager', section: 'office' };
const SUPPORT: ThreadTarget = { kind: 'support' };

/** Oldest first. */
export const DEMO_CONVERSATIONS: DemoConversation[] = [
  {
    thread: SUPPORT,
    start: { daysAgo: 9, time: '11:20' },
    messages: [
      ['expert', 'Hello, can I stay signed in on my work phone and my own phone?'],
      ['manager', 'Yes. Sign in on each with the same email address, and both stay up to date.'],
    ],
    readBy: ['expert'],
  },
  {
    thread: { parent: 'parent' },
    start: { daysAgo: 8, time: '11:05' },
    messages: [
      ['manager', 'Leo is unwell, please collect him. He is with our nurse, on +49 30 23125 140.'],
      ['parent', 'On my way, I will be there in 20 minutes.'],
    ],
    readBy: ['manager'],
  },
  {
    thread: BUILDING_MANAGER,
    start: { daysAgo: 5, time: '09:10' },
    messages: [
      ['tenant', 'Good morning. Is there a free space in the bicycle room?'],
      ['manager', 'There is: number 23. Your key fob opens the door from tomorrow.'],
      ['tenant', 'Perfect, thank you!'],
    ],
    readBy: ['manager'],
  },
  {
    thread: '2A',
    start: { daysAgo: 4, time: '16:05' },
    messages: [
      [
        'family3@example.org',
        'Did anyone bring home a green raincoat by mistake? It says Chloe inside.',
      ],
      ['parent', 'Leo did, sorry! He will bring it back in the morning.'],
      ['family3@example.org', 'What a relief. Thank you, Elena.'],
    ],
    readBy: ['parent'],
  },
  {
    thread: MENTOR,
    start: { daysAgo: 3, time: '14:30' },
    messages: [
      ['parent', 'Hello Ms Larsen, how is Mia settling in at her new desk?'],
      ['mentor', 'Very well. She and Anika have become quite a team.'],
      ['mentor', 'She drew this today and asked me to show you.', { picture: 'childDrawing' }],
    ],
    readBy: ['parent'],
  },
  {
    thread: SCHOOL_OFFICE,
    start: { daysAgo: 2, time: '10:15' },
    messages: [
      ['parent2', 'Could Mia’s grandmother, Ruth Weber, be added to the pick-up list?'],
      ['manager', 'Done. Please ask her to bring photo ID the first time.'],
    ],
  },
  {
    thread: '7C',
    start: { daysAgo: 2, time: '17:40' },
    messages: [
      [
        'family30@example.org',
        'HALF PRICE on phone cases, this week only! Tell your friends and order from me.',
        { reportedBy: ['family28@example.org', 'family33@example.org'] },
      ],
      ['student', 'Does anyone know which pages we have for the science test?'],
      ['family33@example.org', 'Freya says 42 to 58, without the part on magnets.'],
    ],
  },
  {
    thread: SCHOOL_OFFICE,
    start: { daysAgo: 1, time: '08:51' },
    messages: [
      ['parent', 'Hello, does Mia’s spring term invoice include school lunches?'],
      ['manager', 'Good morning. Yes, they have their own line on the invoice.'],
      ['parent', 'Thank you, I will pay it this week.'],
    ],
    readBy: ['manager'],
  },
  {
    thread: OFFICE_MANAGER,
    start: { daysAgo: 1, time: '13:25' },
    messages: [
      ['office', 'We have a 300 kg test rig arriving next week. Can we use the freight lift?'],
      ['manager', 'Of course. Order a car pass for the van, and we will keep loading bay 2 free.'],
    ],
  },
  {
    thread: '5B',
    start: { daysAgo: 1, time: '15:45' },
    messages: [
      [
        'mentor',
        'Dear parents, we need two more adults for the science museum trip. Who can join us?',
      ],
      ['family14@example.org', 'I can come.'],
      ['parent2', 'Count me in too.'],
      ['parent', 'Do the children need a packed lunch?'],
    ],
  },
  {
    thread: MENTOR,
    start: { daysAgo: 1, time: '18:20' },
    messages: [
      [
        'family19@example.org',
        'Felix has a temperature and will stay at home. Could you send us his homework?',
      ],
    ],
  },
  {
    thread: SUPPORT,
    start: { minutesAgo: 95 },
    messages: [
      ['guest', 'I am visiting the technopark with a wheelchair user. Which entrance has a ramp?'],
    ],
  },
  {
    thread: BUILDING_MANAGER,
    start: { minutesAgo: 70 },
    messages: [
      ['tenant', '', { picture: 'drippingTap' }],
      ['tenant', 'This is the tap I reported. Do I need to be at home when the plumber comes?'],
    ],
  },
  {
    thread: '5B',
    start: { minutesAgo: 45 },
    messages: [
      ['mentor', 'Yes please, and a water bottle. Thank you to both volunteers!'],
      ['mentor', 'The bus leaves the main gate at 8:45, and we are back by 14:30.'],
    ],
    readBy: ['family14@example.org'],
  },
  {
    thread: SCHOOL_OFFICE,
    start: { minutesAgo: 20 },
    messages: [['family6@example.org', 'Are there still places in the after-school chess club?']],
  },
];
