import { extractPdfText } from './pdf.js';
import { requestAs } from './testServer.js';

export const ISSUER_FIELDS = {
  name: 'Linden School',
  address: '2 School Lane',
  iban: 'DE89 3704 0044 0532 0130 00',
};
export const OTHER_IBAN = 'GB82 WEST 1234 5698 7654 32';

export function putIssuer(user, fields = {}, app?) {
  return requestAs(user, app)
    .put('/issuers/school')
    .send({ ...ISSUER_FIELDS, ...fields });
}

export function putAccount(manager, accountId, fields = {}) {
  return requestAs(manager)
    .put(`/billing-accounts/${accountId}`)
    .send({ name: 'Mia Novak', externalId: accountId.slice(0, 8), ...fields });
}

export async function downloadPdf(user, path) {
  const response = await requestAs(user).get(path).expect('Content-Type', 'application/pdf');
  return response.body;
}

export async function downloadText(user, path) {
  return extractPdfText(await downloadPdf(user, path));
}

export function getReceiptPath(accountId, payment) {
  return `/billing-accounts/${accountId}/payments/${payment.id}/receipt`;
}

export function getStatementPath(accountId, year = 2027) {
  return `/billing-accounts/${accountId}/statement?year=${year}`;
}
