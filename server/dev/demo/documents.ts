import { addMilliseconds, HOUR_MS } from '../../src/common/dates.js';
import type { Dependencies } from '../../src/dependencies.js';
import { DocumentFixtures } from '../documentFixtures.js';
import { FakeClock } from '../fakeClock.js';
import { DOCUMENT_SCENARIOS } from './documentScenarios.js';
import { DEMO_USERS } from './users.js';

const RESPONSE_DELAY_MS = 5 * HOUR_MS;

export async function seedDocuments(dependencies: Dependencies): Promise<void> {
  const clock = new FakeClock();
  const fixtures = new DocumentFixtures({ ...dependencies, clock });
  const { expert, manager } = DEMO_USERS;

  for (const scenario of DOCUMENT_SCENARIOS) {
    clock.setTime(addMilliseconds(dependencies.clock.now(), -scenario.ageHours * HOUR_MS));
    const document = await fixtures.sendDocument(manager.id, expert.id, scenario);

    clock.advanceTime(RESPONSE_DELAY_MS);
    if (scenario.status === 'signed') {
      await fixtures.signDocument(document);
    } else if (scenario.status === 'declined') {
      await fixtures.declineDocument(document, scenario.reason);
    } else if (scenario.status === 'withdrawn') {
      await fixtures.withdrawDocument(document, manager.id);
    }
  }
}
