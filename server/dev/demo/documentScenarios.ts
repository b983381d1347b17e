import type { DemoDocument } from './files.js';

type DocumentScenario = DemoDocument & { ageHours: number } & (
    { status: 'awaiting' | 'signed' | 'withdrawn' } | { status: 'declined'; reason: string }
  );

const PARTIES =
  'This agreement is made between Linden District Services (“the District”), represented by Hanna Berg, and Amara Okafor (“the Expert”).';
const SIGNATURE_CLAUSE =
  'The Expert signs this document in the Quadra app with a one-time code. Both parties accept that signature, and each keeps the document with its signature file.';

function listWorkshopTerms(fee: string): string[] {
  return [
    PARTIES,
    '1. Services. The Expert prepares and leads four evening workshops of two hours each at the Technopark, for up to 24 participants.',
    `2. Fee. The District pays ${fee} for each workshop, within 14 days of the Expert’s invoice.`,
    '3. Materials. The Expert keeps the rights to all slides and handouts. Participants may keep a copy for their own use.',
    '4. Cancellation. Either party may move a workshop with seven days’ notice.',
    SIGNATURE_CLAUSE,
  ];
}

/** Oldest first. */
export const DOCUMENT_SCENARIOS: DocumentScenario[] = [
  {
    title: 'Confidentiality agreement',
    status: 'signed',
    ageHours: 41 * 24,
    paragraphs: [
      PARTIES,
      '1. Confidential information. Business plans, designs, source code and figures that a resident company shows to the Expert are confidential.',
      '2. Use. The Expert uses that information only to advise the company, and passes it to nobody else.',
      '3. Term. These duties last for three years after the last consultation.',
      SIGNATURE_CLAUSE,
    ],
  },
  {
    title: 'Workshop series agreement',
    status: 'declined',
    reason:
      'Clause 2 says €350 a workshop, but we agreed on €420. Please send a corrected version.',
    ageHours: 22 * 24,
    paragraphs: listWorkshopTerms('€350'),
  },
  {
    title: 'Workshop series agreement, revised',
    status: 'signed',
    ageHours: 20 * 24,
    paragraphs: listWorkshopTerms('€420'),
  },
  {
    title: 'Travel expenses agreement',
    status: 'withdrawn',
    ageHours: 17 * 24,
    paragraphs: [
      PARTIES,
      '1. Journey. The Expert represents the District at the regional founders’ forum.',
      '2. Expenses. The District refunds a second-class rail ticket and one night’s stay, on receipts.',
      SIGNATURE_CLAUSE,
    ],
  },
  {
    title: 'Demo Day jury declaration',
    status: 'awaiting',
    ageHours: 50,
    paragraphs: [
      'I, Amara Okafor, agree to serve on the jury of the Technopark’s spring Demo Day, and declare the following.',
      '1. Independence. I hold no shares in any competing team, and have not advised one for a fee in the past twelve months.',
      '2. Scoring. I will score every team by the published criteria: problem, product, market and team.',
      '3. Conflicts. If I learn of a conflict of interest, I will tell the organisers and leave that vote.',
      '4. Confidentiality. I will keep the teams’ materials and the jury’s discussion confidential.',
      SIGNATURE_CLAUSE,
    ],
  },
  {
    title: 'Mentoring agreement',
    status: 'awaiting',
    ageHours: 3,
    paragraphs: [
      PARTIES,
      '1. Services. The Expert mentors up to three start-ups of the Technopark’s accelerator, in one session of 90 minutes per team and month.',
      '2. Term. The agreement runs for six months from the day it is signed. Either party may end it with 30 days’ notice.',
      '3. Fee. The District pays €180 for each session, within 14 days of the Expert’s monthly invoice.',
      '4. Rooms. The District provides a meeting room for each session at no charge.',
      '5. Confidentiality. The confidentiality agreement between the parties applies to every session.',
      '6. Independence. The Expert is not an employee of the District, and arranges the sessions directly with the teams.',
      SIGNATURE_CLAUSE,
    ],
  },
];
