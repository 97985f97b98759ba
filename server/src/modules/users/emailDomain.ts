import providerDomains from 'email-providers/all.json' with { type: 'json' };
import type { UserRow } from '../../db/schema/index.ts';

/** Universities that `email-providers` lists as public providers. */
const INSTITUTION_DOMAINS = [
  'live.mdx.ac.uk',
  'live.vu.edu.au',
  'mail.bcu.ac.uk',
  'nus.edu.sg',
  'unican.es',
];

/** Public providers and forwarding services that `email-providers` omits. */
const ADDITIONAL_PROVIDER_DOMAINS = [
  'disroot.org',
  'duck.com',
  'fastmail.com',
  'kakao.com',
  'keemail.me',
  'mailfence.com',
  'mozmail.com',
  'passmail.net',
  'posteo.de',
  'posteo.net',
  'riseup.net',
  'simplelogin.com',
  'startmail.com',
  'tuta.com',
  'tuta.io',
  'tutamail.com',
  'tutanota.com',
  'tutanota.de',
  'zohomail.com',
  'zohomail.eu',
  'zohomail.in',
];

const PUBLIC_PROVIDER_DOMAINS = new Set([
  ...providerDomains.filter((domain) => !INSTITUTION_DOMAINS.includes(domain)),
  ...ADDITIONAL_PROVIDER_DOMAINS,
]);

/** Returns the domain that `email` can show as a badge, or null for a public mail provider. */
export function getBadgeDomain(email: string): string | null {
  const domain = email.slice(email.lastIndexOf('@') + 1);
  return domain === '' || PUBLIC_PROVIDER_DOMAINS.has(domain) ? null : domain;
}

/** Returns the value of `users.emailDomain` once the address of `user` becomes `newEmail`. */
export function recomputeEmailDomain(
  user: Pick<UserRow, 'emailDomain'>,
  newEmail: string,
): string | null {
  return user.emailDomain === null ? null : getBadgeDomain(newEmail);
}
