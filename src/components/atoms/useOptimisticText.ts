import { useState } from 'react';

/**
 * Returns the text to display and a function that records an edit. A sheet's portal delivers
 * `value` late, and a stale `value` would move the caret and drop keystrokes.
 */
export function useOptimisticText(
  value: string | undefined,
): [string | undefined, (text: string) => void] {
  const [pendingTexts, setPendingTexts] = useState<string[]>([]);
  const [previousValue, setPreviousValue] = useState(value);

  if (value !== previousValue) {
    const acknowledgedIndex = pendingTexts.findIndex(text => text === value);
    setPreviousValue(value);
    setPendingTexts(acknowledgedIndex === -1 ? [] : pendingTexts.slice(acknowledgedIndex + 1));
  } else if (pendingTexts.length > 0 && pendingTexts.at(-1) === value) {
    setPendingTexts([]);
  }

  return [pendingTexts.at(-1) ?? value, text => setPendingTexts(texts => [...texts, text])];
}
