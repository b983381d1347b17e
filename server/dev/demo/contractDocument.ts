import { formatDate } from '../../src/common/dates.js';
import type { Config } from '../../src/config.js';
import type { DemoDocument } from './files.js';
import type { DemoTenancy } from './tenancies.js';

type AgreementTerms = Pick<DemoTenancy, 'section' | 'property'> & {
  number: string;
  tenantName: string;
  startDate: string;
  endDate: string;
  signingDate: string;
  rent: string;
};

function listClauses(config: Config, terms: AgreementTerms): [heading: string, text: string][] {
  const { section, property, tenantName, startDate, endDate, rent } = terms;
  const purpose = section === 'office' ? 'its business' : 'private purposes';
  return [
    [
      'Parties',
      `${config.OPERATOR_NAME}, ${config.OPERATOR_ADDRESS} (the Landlord), and ${tenantName} (the Tenant).`,
    ],
    [
      'Property',
      `The Landlord lets ${property.label}, with an area of ${Number(property.area)} m². ${property.description}`,
    ],
    [
      'Term',
      `The tenancy begins on ${formatDate(startDate)} and ends on ${formatDate(endDate)}. Either party may end it earlier with three months’ written notice.`,
    ],
    [
      'Rent',
      `The rent is ${config.CURRENCY} ${rent} a month, payable by the due date of each invoice. Utilities are invoiced by consumption.`,
    ],
    [
      'Deposit',
      'The Tenant pays a deposit of two months’ rent before the handover. It is returned within 30 days of the end of the tenancy, less any amounts owed.',
    ],
    [
      'Use',
      `The Tenant uses the property only for ${purpose}, follows the house rules, and neither alters nor sublets it without the Landlord’s written consent.`,
    ],
    [
      'Repairs',
      'The Landlord maintains the building and its installations. The Tenant reports defects without delay, and pays for damage beyond fair wear and tear.',
    ],
    [
      'Access',
      'The Landlord may enter for inspections and repairs with 48 hours’ notice, and at any time in an emergency.',
    ],
    [
      'Return',
      'On the last day the Tenant returns the property clean and empty, with all keys and access cards. Both parties sign a record of its condition.',
    ],
  ];
}

export function composeAgreement(config: Config, terms: AgreementTerms): DemoDocument {
  const clauses = listClauses(config, terms).flatMap(([heading, text], index) => [
    `${index + 1}. ${heading.toUpperCase()}`,
    text,
  ]);
  return {
    title: `${terms.section === 'office' ? 'Office lease' : 'Tenancy agreement'} ${terms.number}`,
    paragraphs: [
      ...clauses,
      `Signed in two copies on ${formatDate(terms.signingDate)}.`,
      `For the Landlord: ${config.OPERATOR_NAME}`,
      `For the Tenant: ${terms.tenantName}`,
    ],
  };
}
