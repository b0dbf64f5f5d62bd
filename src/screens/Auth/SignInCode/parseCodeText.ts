import { SIGN_IN_CODE_LENGTH } from '../../../../engine/src/index.ts';

/** Returns the code in the input's `text`. A whole pasted code replaces `previousCode`. */
export function parseCodeText(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, '');
  const addedDigits = digits.slice(previousCode.length);
  const code = addedDigits.length >= SIGN_IN_CODE_LENGTH ? addedDigits : digits;
  return code.slice(0, SIGN_IN_CODE_LENGTH);
}
