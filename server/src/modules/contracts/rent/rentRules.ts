import { addMonths, getMonth } from '../../../common/dates.js';
import { ValidationError } from '../../../common/errors.js';
import type { ContractRow } from '../contracts.repository.js';
import type { Rent, RentFields } from './rent.schemas.js';

function assertValidMonths({ startDate, endDate }: ContractRow, fields: RentFields): void {
  const outsideTerm = {
    code: 'month_outside_term',
    message: `Expected a month from ${getMonth(startDate)} to ${getMonth(endDate)}`,
  };
  if (fields.firstMonth !== undefined && fields.firstMonth > getMonth(endDate)) {
    throw new ValidationError({ firstMonth: outsideTerm });
  }

  for (const [index, { month }] of fields.changes.entries()) {
    const path = `changes.${index}.month`;
    if (month < getMonth(startDate) || month > getMonth(endDate)) {
      throw new ValidationError({ [path]: outsideTerm });
    }
    if (fields.changes.findIndex(change => change.month === month) < index) {
      throw new ValidationError({
        [path]: { code: 'month_repeated', message: `Month ${month} already has a change` },
      });
    }
  }
}

function getDefaultFirstMonth({ rent, startDate }: ContractRow, today: string): string {
  const nextMonth = addMonths(getMonth(today), 1);
  return rent?.firstMonth ?? (getMonth(startDate) > nextMonth ? getMonth(startDate) : nextMonth);
}

/** Returns the rent to store on `contract`. Throws ValidationError for a month that cannot apply. */
export function createRent(contract: ContractRow, fields: RentFields, today: string): Rent {
  assertValidMonths(contract, fields);
  return {
    ...fields,
    firstMonth: fields.firstMonth ?? getDefaultFirstMonth(contract, today),
    changes: fields.changes.toSorted((left, right) => left.month.localeCompare(right.month)),
  };
}
