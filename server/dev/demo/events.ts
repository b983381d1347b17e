import { addDays, getLocalInstant, getToday } from '../../src/common/dates.js';
import type { Dependencies } from '../../src/dependencies.js';
import { insertEvent } from '../../src/modules/events/events.repository.js';
import type { CalendarEvent } from '../../src/modules/events/events.schemas.js';
import { DEMO_USERS } from './users.js';

type RelativeTime = [dayCount: number, time: string];

type DemoEvent = Pick<CalendarEvent, 'section' | 'title' | 'place' | 'description'> & {
  start: RelativeTime;
  end: RelativeTime;
};

const DEMO_EVENTS: DemoEvent[] = [
  {
    section: 'all',
    title: 'Repair café',
    place: 'Community centre',
    start: [-4, '15:00'],
    end: [-4, '19:00'],
    description:
      'Volunteers help you mend lamps, toasters, clothes and bicycles. You pay only for spare parts.',
  },
  {
    section: 'all',
    title: 'Evening farmers’ market',
    place: 'Central Square',
    start: [0, '16:00'],
    end: [0, '21:00'],
    description:
      'Thirty growers, bakers and cheesemakers from the region. Most stalls take cards. Please bring your own bag.',
  },
  {
    section: 'all',
    title: 'Chamber music by candlelight',
    place: 'Library, reading room',
    start: [2, '19:30'],
    end: [2, '21:00'],
    description:
      'The Linden Quartet plays Haydn and Dvořák, with a short introduction to each piece.\n\nEntry is free and doors open at 19:00. There are 120 seats, and step-free access from the park side.',
  },
  {
    section: 'all',
    title: 'Science and robotics festival',
    place: 'Technopark atrium',
    start: [7, '10:00'],
    end: [9, '18:00'],
    description:
      'Three days of open labs, robot races and talks for all ages. Workshops for children start every hour; sign up at the welcome desk.',
  },
  {
    section: 'all',
    title: 'Open meeting: new cycle routes',
    place: 'Community centre',
    start: [13, '18:30'],
    end: [13, '20:00'],
    description:
      'The planning team presents two routes between the school and the technopark, and takes your questions.',
  },
  {
    section: 'all',
    title: 'Photo exhibition: Ten years of the district',
    place: 'Library gallery',
    start: [21, '10:00'],
    end: [26, '19:00'],
    description:
      'Eighty photographs by residents, from the first building site to today. Open daily from 10:00 to 19:00.',
  },
  {
    section: 'all',
    title: 'Neighbourhood 5 km run',
    place: 'Park, main gate',
    start: [34, '09:00'],
    end: [34, '11:30'],
    description: null,
  },
  {
    section: 'school',
    title: 'Chess club tournament',
    place: 'School library',
    start: [-2, '15:30'],
    end: [-2, '17:30'],
    description: null,
  },
  {
    section: 'school',
    title: 'Book swap',
    place: 'School foyer',
    start: [0, '14:00'],
    end: [0, '17:00'],
    description: 'Bring up to five books that you have outgrown, and take as many home.',
  },
  {
    section: 'school',
    title: 'Parents’ evening, years 5 to 7',
    place: 'Main hall',
    start: [4, '17:30'],
    end: [4, '20:00'],
    description:
      'A short welcome from the head, then ten-minute conversations with subject teachers. Your class mentor has the timetable.\n\nYounger children can stay in the library, where two teachers will look after them.',
  },
  {
    section: 'school',
    title: 'Year 5 field trip to the nature centre',
    place: 'Coach leaves from the north gate',
    start: [11, '08:00'],
    end: [12, '16:30'],
    description:
      'Pack a sleeping bag, waterproof boots and lunch for the first day. Please hand any medication to the mentor before departure.',
  },
  {
    section: 'school',
    title: 'School play: The Tempest',
    place: 'Main hall',
    start: [19, '18:00'],
    end: [19, '19:45'],
    description:
      'Performed by the drama club, with music by the school orchestra. Each family has four seats.',
  },
  {
    section: 'apartment',
    title: 'Smoke alarm inspection',
    place: 'Linden Court, all floors',
    start: [3, '09:00'],
    end: [3, '13:00'],
    description:
      'The check takes five minutes per apartment. If nobody will be at home, write to your manager to agree on another time.',
  },
  {
    section: 'apartment',
    title: 'Residents’ meeting',
    place: 'Linden Court, common room',
    start: [10, '19:00'],
    end: [10, '20:30'],
    description:
      'On the agenda: the bicycle store, courtyard planting and chargers in the car park.',
  },
  {
    section: 'apartment',
    title: 'Bulky waste collection',
    place: 'Linden Court, service yard',
    start: [17, '07:00'],
    end: [17, '11:00'],
    description: 'Furniture and appliances only. Paint and batteries go to the recycling centre.',
  },
  {
    section: 'office',
    title: 'Founders’ breakfast',
    place: 'Technopark café',
    start: [1, '08:30'],
    end: [1, '10:00'],
    description:
      'Coffee, pastries and three five-minute introductions from companies that have just moved in.',
  },
  {
    section: 'office',
    title: 'Fire drill',
    place: 'Technopark, all buildings',
    start: [6, '11:00'],
    end: [6, '11:30'],
    description:
      'When the alarm sounds, take the stairs and meet in the visitor car park. Please tell any guests you expect.',
  },
  {
    section: 'office',
    title: 'Demo day',
    place: 'Technopark auditorium',
    start: [14, '14:00'],
    end: [14, '18:00'],
    description:
      'Twelve resident teams show their products to investors and neighbours. Order guest passes by the day before.',
  },
  {
    section: 'expert',
    title: 'Briefing for grant reviewers',
    place: 'Technopark, room Kepler',
    start: [5, '10:00'],
    end: [5, '12:00'],
    description:
      'We go through the scoring guide and the conflict-of-interest rules for the next round of applications.',
  },
];

export async function seedEvents(dependencies: Dependencies): Promise<void> {
  const today = getToday(dependencies);

  function toTimestamp([dayCount, time]: RelativeTime): string {
    return getLocalInstant(
      addDays(today, dayCount),
      time,
      dependencies.config.TIME_ZONE,
    ).toISOString();
  }

  for (const event of DEMO_EVENTS) {
    await insertEvent(dependencies.db, DEMO_USERS.manager.id, {
      ...event,
      clientId: event.title,
      start: toTimestamp(event.start),
      end: toTimestamp(event.end),
    });
  }
}
