import { AVATAR_HUES, type Hue } from '@/ui/theme';

/** Returns the first letter or digit of the first and last words of `name`, in any script. */
export function getInitials(name: string): string {
  const [firstInitial = '', ...otherInitials] = name
    .normalize('NFC')
    .split(/\s+/)
    .flatMap((word) => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? []);
  return (firstInitial + (otherInitials.at(-1) ?? '')).toUpperCase();
}

export function getAvatarHue(id: string): Hue {
  const checksum = Array.from(id).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_HUES[checksum % AVATAR_HUES.length] ?? 'mint';
}
