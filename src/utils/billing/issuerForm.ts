import type { Issuer, IssuerFields } from '../../types/issuers';

export type IssuerValues = Record<keyof IssuerFields, string>;

function normalizeBankCode(text: string): string {
  return text.replace(/\s/g, '').toUpperCase();
}

/** Returns the server's form of an IBAN, in groups of four, or null for an empty text. */
function formatIban(text: string): string | null {
  const groups = normalizeBankCode(text).match(/.{1,4}/g);
  return groups && groups.join(' ');
}

export function toIssuerValues({ name, address, taxId, iban, bic, footer }: Issuer): IssuerValues {
  return {
    name,
    address,
    taxId: taxId ?? '',
    iban: iban ?? '',
    bic: bic ?? '',
    footer: footer ?? '',
  };
}

export function toIssuerFields(values: IssuerValues): IssuerFields {
  return {
    name: values.name.trim(),
    address: values.address.trim(),
    taxId: values.taxId.trim() || null,
    iban: formatIban(values.iban),
    bic: normalizeBankCode(values.bic) || null,
    footer: values.footer.trim() || null,
  };
}
