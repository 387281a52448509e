import { type KeyImportResult, RECOVERY_CODE_CHARACTER_COUNT } from '@hearthfile/backup';

/** Returns why a recovery code was not accepted, or undefined if it was. */
export function describeKeyImport(result: KeyImportResult): string | undefined {
  switch (result.status) {
    case 'imported':
      return undefined;
    case 'tooShort':
    case 'tooLong':
      return `The code has ${RECOVERY_CODE_CHARACTER_COUNT} letters and numbers. This has ${result.characterCount}.`;
    case 'invalidCharacter':
      return `A recovery code never has “${result.character}” in it.`;
    case 'invalidLastCharacter':
      return 'Check the last character. It should be 0 or G.';
    case 'wrongKey':
      return 'This code doesn’t open this backup. Check it for a typo.';
  }
}
