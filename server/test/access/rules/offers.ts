import { randomUUID } from 'node:crypto';
import { createOfferFields } from '../../support/offers.js';
import { factories } from '../../support/testServer.js';
import { createSectionUsers } from '../callers.js';
import { createOutsiderOutcomes } from '../outcomes.js';
import { targetRecord } from '../requestBuilders.js';

async function createOfferScenario() {
  const { offer, classId, parent } = await factories.createOffer();
  return { ...(await createSectionUsers('school')), member: parent, classId, record: offer };
}

async function createAcceptanceScenario() {
  const scenario = await createOfferScenario();
  await factories.acceptOffer({ offerId: scenario.record.id, parent: scenario.member });
  return scenario;
}

const USE_OFFER = {
  createScenario: createOfferScenario,
  permitted: 'member',
  createRequest: ({ record, member }) => ({
    params: { id: record.id },
    body: { billingAccountId: member.billingAccountId },
  }),
  expected: createOutsiderOutcomes(404, { executor: 404, staff: 404 }),
};

const MANAGE_OFFER = {
  createScenario: createOfferScenario,
  permitted: 'manager',
  createRequest: targetRecord(),
  expected: createOutsiderOutcomes(404, { member: 403, executor: 404, staff: 404 }),
};

const MANAGE_OFFERS = {
  createScenario: createOfferScenario,
  permitted: 'manager',
  expected: createOutsiderOutcomes(403, { member: 403, executor: 403, staff: 403 }),
};

export const OFFER_RULES = {
  listOffers: { ...MANAGE_OFFERS, containsRecord: response => response.body.items.length > 0 },
  createOffer: {
    ...MANAGE_OFFERS,
    createRequest: ({ classId }) => ({
      body: createOfferFields(classId, { clientId: randomUUID(), capacity: 20 }),
    }),
  },
  getOffer: { ...USE_OFFER, createRequest: targetRecord() },
  updateOffer: {
    ...MANAGE_OFFER,
    createRequest: ({ record, classId }) => ({
      params: { id: record.id },
      body: createOfferFields(classId),
    }),
  },
  listOfferStudents: {
    ...MANAGE_OFFER,
    containsRecord: (response, { member }) => response.text.includes(member.billingAccountId),
  },
  exportOfferStudents: MANAGE_OFFER,
  sendOfferReminders: MANAGE_OFFER,
  cancelOffer: {
    ...MANAGE_OFFER,
    createRequest: targetRecord({ body: { reason: 'Closed for repairs' } }),
  },
  acceptOffer: USE_OFFER,
  declineOffer: USE_OFFER,
  withdrawOfferAcceptance: { ...USE_OFFER, createScenario: createAcceptanceScenario },
  removeOfferStudent: {
    ...MANAGE_OFFER,
    createScenario: createAcceptanceScenario,
    createRequest: USE_OFFER.createRequest,
  },
};
