import type { NewsItem } from '../../src/modules/news/news.schemas.js';

type DemoNewsItem = Pick<NewsItem, 'section' | 'kind' | 'title'> & {
  ageHours: number;
  paragraphs: string[];
};

/** `formatDay` returns the date that is `dayCount` days from today. */
export function listDemoNews(formatDay: (dayCount: number) => string): DemoNewsItem[] {
  return [
    {
      section: 'school',
      kind: 'news',
      ageHours: 2,
      title: 'Science fair entries are open',
      paragraphs: [
        'Students in years 2 to 9 can now enter the science fair, alone or in teams of up to three. This year’s theme is water, and engineers from the technopark will join the jury.',
        `To enter, give your class mentor these by ${formatDay(18)}:`,
        '- the question you want to answer\n- the names of your team\n- a list of anything you need from the lab',
        'The rules and last year’s projects are at https://school.example.org/fair. Parents who would like to help can write to fair@example.org.',
      ],
    },
    {
      section: 'school',
      kind: 'announcement',
      ageHours: 50,
      title: 'Drop-off moves to the gym entrance',
      paragraphs: [
        `School Lane is being resurfaced from ${formatDay(3)} to ${formatDay(10)}. Please drop off and collect children at the gym entrance, where staff will meet them from 07:40.`,
        'Bicycle racks stay open. If your child needs step-free access, call the school office on +49 30 23125 210.',
      ],
    },
    {
      section: 'school',
      kind: 'news',
      ageHours: 121,
      title: 'Robotics club reaches the regional final',
      paragraphs: [
        'Our team’s sorting robot finished second of 24 at the city round, and completed its last run without a single error.',
        'Thank you to every parent who drove, cheered and carried batteries. The club has four free places for years 5 to 7.',
      ],
    },
    {
      section: 'school',
      kind: 'news',
      ageHours: 218,
      title: 'A new lunch menu, chosen by students',
      paragraphs: [
        'After 412 votes, lentil lasagne and baked salmon join the menu, and the salad bar is open every day. The price stays the same.',
        'Allergens are listed at the counter. Please tell the school office if your child’s diet has changed.',
      ],
    },
    {
      section: 'school',
      kind: 'announcement',
      ageHours: 410,
      title: 'Please check your emergency contacts',
      paragraphs: [
        'We could not reach several families during the fire drill. If your phone number has changed, send the new one to the school office in Chats.',
      ],
    },
    {
      section: 'apartment',
      kind: 'announcement',
      ageHours: 4,
      title: 'No hot water for one morning',
      paragraphs: [
        `We are replacing a pump in Linden Court on ${formatDay(4)}. Hot water will be off from 09:00 to 13:00. Cold water and heating are not affected.`,
        'Afterwards, let the tap run for a minute until the water is clear. If it is still cold at 14:00, call +49 30 23125 300.',
      ],
    },
    {
      section: 'apartment',
      kind: 'announcement',
      ageHours: 385,
      title: 'Tag your bicycle before the clear-out',
      paragraphs: [
        `The bicycle rooms are full. Bicycles without a tag will be moved to storage on ${formatDay(14)} and kept for three months. Two tags are in your letterbox.`,
      ],
    },
    {
      section: 'office',
      kind: 'news',
      ageHours: 3,
      title: 'The prototyping workshop is open to all tenants',
      paragraphs: [
        'The workshop on Foundry Lane now has two resin printers, a laser cutter and an electronics bench. Machine time is included in your rent, and you pay only for materials.',
        'Everyone takes a 45-minute safety introduction first. Book yours at workshop@example.org.',
      ],
    },
    {
      section: 'office',
      kind: 'announcement',
      ageHours: 47,
      title: 'Power test in buildings A to C',
      paragraphs: [
        `The backup generators will be tested on ${formatDay(6)} from 06:00 to 07:00. Power will drop twice, for about a minute each time.`,
        'Please shut down equipment without a battery the evening before. Lifts will not run during the test.',
      ],
    },
    {
      section: 'office',
      kind: 'news',
      ageHours: 194,
      title: 'Twelve more charging points at East Parking',
      paragraphs: [
        'The new 22 kW points are on the ground level, beside the Edison Street exit. Visitors with a car pass can use them too.',
      ],
    },
    {
      section: 'city',
      kind: 'news',
      ageHours: 24,
      title: 'New shuttle stop at the technopark',
      paragraphs: [
        'The free district shuttle now stops on Innovation Way, outside the technopark’s main entrance. It runs every 10 minutes at peak times.',
        'The ride from North Gate takes six minutes. The full timetable is at https://district.example.org/shuttle.',
      ],
    },
    {
      section: 'city',
      kind: 'news',
      ageHours: 97,
      title: 'The library stays open until 21:00',
      paragraphs: [
        'You asked for evening hours, and from this week the reading room is open until 21:00 on weekdays. The children’s floor still closes at 18:00.',
      ],
    },
    {
      section: 'city',
      kind: 'news',
      ageHours: 266,
      title: 'Canal Walk has new lighting',
      paragraphs: [
        'Forty low lamps now light the path from Bridge Street to Heron Pond. They dim when nobody is near, to protect the bats along the canal.',
        'Dark stretches of this path were last year’s most reported problem. Thank you for telling us.',
      ],
    },
  ];
}
