import { expect, it } from 'vitest';
import { createDistrict } from '../../faults/billingYear/district.js';
import {
  calculateExpectedResult,
  readActualResult,
  simulateYear,
} from '../../faults/billingYear/simulation.js';
import { runConcurrently } from '../support/concurrency.js';
import { db, dependencies, services } from '../support/testServer.js';

const SIMULATION_TIMEOUT_MS = 120_000;

// The fault scenario "billing-year" runs this year with 400 students, 150 tenancies and two processes.
it(
  'issues a year of tuition and rent as an independent calculation does',
  async () => {
    const district = createDistrict(20, 10);

    await simulateYear(dependencies, district, () =>
      runConcurrently(2, () => services.billingRunService.issueDueInvoices()),
    );

    expect(await readActualResult(db, district)).toEqual(calculateExpectedResult(district));
  },
  SIMULATION_TIMEOUT_MS,
);
