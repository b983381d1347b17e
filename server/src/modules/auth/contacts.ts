// With the default metadata, isValid checks little more than a number's length.
import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js/max';
import { UnauthorizedError, ValidationError } from '../../common/errors.js';
import type { Contact, User } from '../users/users.schemas.js';
import type { RequestCodeBody } from './auth.schemas.js';

/** `defaultCountry` applies to a phone number that has no country calling code. */
export function parseContact(
  { email, phone }: RequestCodeBody,
  defaultCountry: CountryCode | undefined,
): Contact {
  if (email && !phone) {
    return { kind: 'email', value: email };
  }
  if (phone && !email) {
    return { kind: 'phone', value: normalizePhone(phone, defaultCountry) };
  }
  throw new ValidationError({
    email: { code: 'required', message: 'Expected exactly one of email and phone' },
  });
}

/** Returns where a signed-in user's codes are sent. */
export function getContact({ id, email, phone }: User): Contact {
  if (email) {
    return { kind: 'email', value: email };
  }
  if (phone) {
    return { kind: 'phone', value: phone };
  }
  throw new UnauthorizedError(`User ${id} is deleted`);
}

function normalizePhone(phone: string, defaultCountry: CountryCode | undefined): string {
  const phoneNumber = parsePhoneNumberFromString(phone, defaultCountry);
  if (!phoneNumber?.isValid()) {
    throw new ValidationError({
      phone: {
        code: 'invalid_phone',
        message: 'Expected a phone number with its country calling code',
      },
    });
  }
  return phoneNumber.number;
}
