import { randomUUID } from 'node:crypto';
import { factories } from '../../support/testServer.js';
import { createSectionUsers } from '../callers.js';
import { ALLOWED, FILTERED, PUBLIC, createOutsiderOutcomes } from '../outcomes.js';
import { targetRecord } from '../requestBuilders.js';

const NEWS_FIELDS = { title: 'Sports day', body: 'Bring a water bottle.' };
const ARTICLE_FIELDS = { topic: 'Transport', title: 'Parking', body: 'The first hour is free.' };
const EVENT_FIELDS = {
  title: 'School concert',
  description: 'Doors open early.',
  place: 'Main hall',
  start: '2027-01-12T17:00:00Z',
  end: '2027-01-14T19:00:00Z',
};

async function createNewsScenario() {
  const record = await factories.createNewsItem({ section: 'school' });
  return { ...(await createSectionUsers('school')), record };
}

/** `mentor` has published the record to the class of `parent`. `otherMentor` has another class. */
async function createClassAnnouncementScenario() {
  const { mentor, parent, schoolClass } = await factories.createClassThread();
  const { mentor: otherMentor } = await factories.createClassThread();
  const record = await factories.createClassAnnouncement({
    authorId: mentor.id,
    classIds: [schoolClass.id],
  });
  return { ...(await createSectionUsers('school')), mentor, otherMentor, parent, record };
}

async function createEventScenario() {
  const record = await factories.createEvent({ section: 'school' });
  return { ...(await createSectionUsers('school')), record };
}

async function createArticleScenario() {
  return { ...(await createSectionUsers('city')), record: await factories.createArticle() };
}

/** Reading needs no token, and everyone outside the section gets `outcome`. */
function allowSectionOnly(outcome) {
  return createOutsiderOutcomes(outcome, {
    noToken: outcome,
    guest: outcome,
    otherFamily: ALLOWED,
    executor: ALLOWED,
  });
}

const LIST_RECORDS = { permitted: 'member', expected: allowSectionOnly(FILTERED) };
const READ_RECORD = {
  permitted: 'member',
  createRequest: targetRecord(),
  expected: allowSectionOnly(404),
};
const CREATE_RECORD = {
  permitted: 'staff',
  expected: createOutsiderOutcomes(403, { executor: 403 }),
};
const WRITE_RECORD = {
  permitted: 'staff',
  createRequest: targetRecord(),
  expected: createOutsiderOutcomes(404, { otherFamily: 403, executor: 403 }),
};
const MANAGE_CLASS_ANNOUNCEMENT = {
  createScenario: createClassAnnouncementScenario,
  permitted: 'mentor',
  createRequest: targetRecord(),
  expected: createOutsiderOutcomes(404, {
    otherMentor: 404,
    executor: 404,
    parent: 403,
    staff: ALLOWED,
  }),
};
const READ_ARTICLES = {
  createScenario: createArticleScenario,
  permitted: 'executor',
  expected: PUBLIC,
};
const WRITE_ARTICLE = { ...CREATE_RECORD, createScenario: createArticleScenario };

export const PUBLICATION_RULES = {
  listNews: { ...LIST_RECORDS, createScenario: createNewsScenario },
  getNewsItem: { ...READ_RECORD, createScenario: createNewsScenario },
  publishNewsItem: {
    ...CREATE_RECORD,
    createScenario: createNewsScenario,
    createRequest: ({ section }) => ({
      body: { ...NEWS_FIELDS, section, kind: 'news', clientId: randomUUID() },
    }),
  },
  updateNewsItem: {
    ...WRITE_RECORD,
    createScenario: createNewsScenario,
    createRequest: targetRecord({ body: NEWS_FIELDS }),
  },
  deleteNewsItem: { ...WRITE_RECORD, createScenario: createNewsScenario },
  markAnnouncementRead: {
    ...MANAGE_CLASS_ANNOUNCEMENT,
    permitted: 'parent',
    expected: createOutsiderOutcomes(404, { otherMentor: 404, executor: 404 }),
  },
  getAnnouncementReadership: MANAGE_CLASS_ANNOUNCEMENT,
  sendAnnouncementReminder: MANAGE_CLASS_ANNOUNCEMENT,

  listEvents: { ...LIST_RECORDS, createScenario: createEventScenario },
  getEventBatch: {
    ...LIST_RECORDS,
    createScenario: createEventScenario,
    createRequest: ({ record }) => ({ query: { ids: record.id } }),
  },
  getEvent: { ...READ_RECORD, createScenario: createEventScenario },
  exportEventCalendar: { ...READ_RECORD, createScenario: createEventScenario },
  createEvent: {
    ...CREATE_RECORD,
    createScenario: createEventScenario,
    createRequest: ({ section }) => ({
      body: { ...EVENT_FIELDS, section, clientId: randomUUID() },
    }),
  },
  updateEvent: {
    ...WRITE_RECORD,
    createScenario: createEventScenario,
    createRequest: targetRecord({ body: EVENT_FIELDS }),
  },
  deleteEvent: { ...WRITE_RECORD, createScenario: createEventScenario },

  listArticles: READ_ARTICLES,
  listArticleTopics: READ_ARTICLES,
  getArticle: { ...READ_ARTICLES, createRequest: targetRecord() },
  createArticle: {
    ...WRITE_ARTICLE,
    createRequest: () => ({ body: { ...ARTICLE_FIELDS, clientId: randomUUID() } }),
  },
  updateArticle: { ...WRITE_ARTICLE, createRequest: targetRecord({ body: ARTICLE_FIELDS }) },
  deleteArticle: { ...WRITE_ARTICLE, createRequest: targetRecord() },
};
