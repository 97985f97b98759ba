import providerDomains from 'email-providers/all.json' with { type: 'json' };
import type { UserRow } from '../../db/schema/index.ts';

const PUBLIC_PROVIDER_DOMAINS = new Set(providerDomains);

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
