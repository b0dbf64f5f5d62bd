const COLUMN_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** `C7` is row number 7 and column index 2. */
export function parseAddress(address: string): { rowNumber: number; columnIndex: number } {
  const letters = address.replace(/\d+$/, '');
  let columnNumber = 0;
  for (const letter of letters) {
    columnNumber = columnNumber * COLUMN_LETTERS.length + COLUMN_LETTERS.indexOf(letter) + 1;
  }
  return { rowNumber: Number(address.slice(letters.length)), columnIndex: columnNumber - 1 };
}

/** Column index 2 is `C`, and 26 is `AA`. */
export function formatColumnLetters(columnIndex: number): string {
  const letterCount = COLUMN_LETTERS.length;
  const lastLetter = COLUMN_LETTERS.charAt(columnIndex % letterCount);
  if (columnIndex < letterCount) return lastLetter;
  return formatColumnLetters(Math.floor(columnIndex / letterCount) - 1) + lastLetter;
}
