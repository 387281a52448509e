import { base32crockford } from '@scure/base';
import { chunk } from 'es-toolkit';

/** A 256-bit key at 5 bits per character, without separators. */
export const RECOVERY_CODE_CHARACTER_COUNT = 52;

const GROUP_CHARACTER_COUNT = 4;
/** White space, dashes, the minus sign, and the invisible format characters of pasted text. */
const SEPARATOR_PATTERN = /[\s\p{Pd}\u2212\p{Cf}]/gu;
/** The alphabet omits I, L, O and U, but the decoder reads I and L as 1, and O as 0. */
const INVALID_CHARACTER_PATTERN = /[^0-9A-TV-Za-tv-z]/u;
/** The last character holds one key bit and four zero bits, so it is 0 or G. */
const VALID_ENDING_PATTERN = /[0OG]$/i;

export type RecoveryCodeResult =
  | { status: 'valid'; keyBytes: Uint8Array }
  | { status: 'tooShort' | 'tooLong'; characterCount: number }
  | { status: 'invalidCharacter' | 'invalidLastCharacter'; character: string };

export function formatRecoveryCode(keyBytes: Uint8Array): string {
  return chunk([...base32crockford.encode(keyBytes)], GROUP_CHARACTER_COUNT)
    .map((group) => group.join(''))
    .join('-');
}

/** The code has no checksum: the caller detects a mistyped key by comparing its keyId. */
export function parseRecoveryCode(text: string): RecoveryCodeResult {
  // NFKC converts the full-width characters of CJK keyboards to ASCII.
  const code = text.normalize('NFKC').replace(SEPARATOR_PATTERN, '');

  const invalidCharacter = INVALID_CHARACTER_PATTERN.exec(code)?.[0];
  if (invalidCharacter) return { status: 'invalidCharacter', character: invalidCharacter };

  const characterCount = code.length;
  if (characterCount < RECOVERY_CODE_CHARACTER_COUNT) return { status: 'tooShort', characterCount };
  if (characterCount > RECOVERY_CODE_CHARACTER_COUNT) return { status: 'tooLong', characterCount };

  if (!VALID_ENDING_PATTERN.test(code)) {
    return { status: 'invalidLastCharacter', character: code.slice(-1) };
  }
  return { status: 'valid', keyBytes: base32crockford.decode(code) };
}
