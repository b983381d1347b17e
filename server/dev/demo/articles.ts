import { addMilliseconds, DAY_MS } from '../../src/common/dates.js';
import type { Dependencies } from '../../src/dependencies.js';
import { DEMO_USERS } from './users.js';

const UPDATE_INTERVAL_MS = 6 * DAY_MS;

// The phone numbers are from Berlin's range for fiction, 030 23125.
const DEMO_ARTICLES = [
  {
    topic: 'Contacts',
    title: 'Emergency numbers',
    paragraphs: [
      'For an ambulance or the fire brigade, call 112. For the police, call 110. Say that you are in Linden District and name the nearest street.',
      'These district teams answer day and night:',
      '- Security: +49 30 23125 100\n- Leaks, lifts and power cuts: +49 30 23125 300',
      'Defibrillators are at North Gate, in the Market Hall and beside the school gym.',
      'For anything that can wait, write to office@example.org or see https://district.example.org.',
    ],
  },
  {
    topic: 'Contacts',
    title: 'District Office and lost property',
    paragraphs: [
      'The District Office is open on weekdays from 09:00 to 17:00, and until 19:00 on Thursdays. You don’t need an appointment.',
      'Lost property is kept at reception for three months. Ask on +49 30 23125 120 or at office@example.org.',
    ],
  },
  {
    topic: 'Getting around',
    title: 'The free shuttle',
    paragraphs: [
      'The shuttle runs in a loop from North Gate past the school, Linden Court and the technopark. You need no ticket.',
      '- Weekdays: 06:30 to 22:00, every 10 to 20 minutes\n- Weekends: 09:00 to 20:00, every 30 minutes',
      'Every bus has a ramp and room for two prams. The timetable is at https://district.example.org/shuttle.',
    ],
  },
  {
    topic: 'Getting around',
    title: 'Parking for visitors',
    paragraphs: [
      'Visitor Parking is free for two hours, then €1.50 an hour. Accessible bays are next to the entrance.',
      'To drive past North Gate you need a car pass. Ask the person you are visiting to order one in Quadra, and give the guard its six-character code.',
    ],
  },
  {
    topic: 'Getting around',
    title: 'Cycling and bike repair',
    paragraphs: [
      'Campus Boulevard and Linden Avenue have protected cycle lanes. On Canal Walk, pedestrians have priority.',
      'Free pumps and tools stand outside the Library and the Market Hall. A mechanic is at the Workshops on Saturdays from 10:00 to 14:00.',
    ],
  },
  {
    topic: 'Health',
    title: 'Clinic and pharmacy',
    paragraphs: [
      'The clinic has family doctors, a paediatrician and a dentist. It is open on weekdays from 08:00 to 19:00, and sees patients without an appointment until 10:00.',
      'Book on +49 30 23125 400. The pharmacy on the ground floor is open every day until 21:00.',
    ],
  },
  {
    topic: 'Leisure',
    title: 'Park Café and the Market Hall',
    paragraphs: [
      'The Park Café by Heron Pond serves breakfast, soups and crêpes from 08:00 to 18:00. Dogs are welcome on the terrace.',
      'The Market Hall has a grocer, a bakery and six lunch counters. Farmers set up outside on Saturday mornings.',
    ],
  },
  {
    topic: 'Leisure',
    title: 'Pool and sports ground',
    paragraphs: [
      'The 25-metre pool is open to everyone from 06:30 to 08:00 and from 17:00 to 21:30, and all day at weekends. A swim costs €5, or €2.50 for children.',
      'The running track is free. To reserve a pitch, write to sport@example.org.',
    ],
  },
  {
    topic: 'Living here',
    title: 'Waste and recycling',
    paragraphs: [
      'Every courtyard has four bins, emptied twice a week:',
      '- Blue for paper and flattened cardboard\n- Yellow for plastic and metal packaging\n- Brown for food and garden waste\n- Grey for everything else',
      'Take glass, batteries and small appliances to the Workshops. Furniture is collected free on the first Monday of the month.',
    ],
  },
  {
    topic: 'Living here',
    title: 'Quiet hours and moving in',
    paragraphs: [
      'Quiet hours are from 22:00 to 07:00, and all day on Sundays. Drilling is allowed from 09:00 to 18:00 on other days.',
      'When you move, order a car pass for the van and message your building manager two days ahead, so that we can protect the lift.',
    ],
  },
];

export async function seedArticles({ db, clock }: Dependencies): Promise<void> {
  const rows = DEMO_ARTICLES.map(({ topic, title, paragraphs }, index) => ({
    topic,
    title,
    body: paragraphs.join('\n\n'),
    authorId: DEMO_USERS.manager.id,
    clientId: title,
    updatedAt: addMilliseconds(clock.now(), -(index + 1) * UPDATE_INTERVAL_MS),
  }));
  await db.insertInto('articles').values(rows).execute();
}
