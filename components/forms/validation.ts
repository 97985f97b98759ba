import { t } from 'i18next';

import { countCharacters, countVisibleCharacters } from '@/utils/text';

// Each function returns the error message, or undefined for a valid value.

/** A member of the generated `limits`. */
export interface TextLimits {
  minLength?: number;
  maxLength?: number;
}

interface ListLimits {
  minItems?: number;
  maxItems?: number;
}

function formatLimit(limit: number): { limit: string } {
  return { limit: limit.toLocaleString('en') };
}

export function validateText(
  text: string,
  { minLength = 0, maxLength = Infinity }: TextLimits,
): string | undefined {
  const length = countCharacters(text);
  if (length === 0 && minLength === 1) return t('common:validation.required');
  if (countVisibleCharacters(text) < minLength) {
    return t('common:validation.minLength', formatLimit(minLength));
  }
  if (length > maxLength) return t('common:validation.maxLength', formatLimit(maxLength));
  return undefined;
}

export function validateList(
  items: readonly unknown[],
  { minItems = 0, maxItems = Infinity }: ListLimits,
): string | undefined {
  if (items.length < minItems) return t('common:validation.minItems', formatLimit(minItems));
  if (items.length > maxItems) return t('common:validation.maxItems', formatLimit(maxItems));
  return undefined;
}

/** Catches typing slips before a request. The server applies the full rule. */
export function validateEmail(email: string): string | undefined {
  return /\S[@＠]\S+\.\S/.test(email) ? undefined : t('common:validation.email');
}
