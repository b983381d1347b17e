import { domainToASCII, domainToUnicode } from 'node:url';

/** RFC 5322's dot-atom. Quoted and non-ASCII local parts are left out, because relays reject them. */
const LOCAL_PART_PATTERN = /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*$/;
const ASCII_DOMAIN_PATTERN =
  /^([a-z\d]([a-z\d-]{0,61}[a-z\d])?\.)+([a-z]{2,63}|xn--[a-z\d-]{1,59})$/;
/** `domainToASCII` reads a URL's host, so it would decode, drop or stop at these characters. */
const URL_SYNTAX_PATTERN = /[\s%/\\?#]/;

function splitAddress(address: string): { localPart: string; domain: string } {
  const [localPart = '', ...domainParts] = address.split('@');
  return { localPart, domain: domainParts.join('@') };
}

export function isEmailAddress(text: string): boolean {
  const { localPart, domain } = splitAddress(text);
  return (
    LOCAL_PART_PATTERN.test(localPart) &&
    !URL_SYNTAX_PATTERN.test(domain) &&
    ASCII_DOMAIN_PATTERN.test(domainToASCII(domain))
  );
}

/**
 * Returns the one spelling that is stored for a mailbox: lowercase, with the domain in Unicode.
 * Text that is not an email address is returned unchanged.
 */
export function normalizeEmailAddress(text: string): string {
  if (!isEmailAddress(text)) {
    return text;
  }
  const { localPart, domain } = splitAddress(text);
  return `${localPart.toLowerCase()}@${domainToUnicode(domain)}`;
}
