import { useEffect, useState } from 'react';

const REVEAL_INTERVAL_MS = 60;
/** The share of the hidden text that one step reveals. */
const REVEAL_SHARE = 0.35;

/** Cuts `markdown` before the word at `length`, and closes bold text that the cut leaves open. */
export function truncateMarkdown(markdown: string, length: number): string {
  const text = markdown.slice(0, markdown.lastIndexOf(' ', length) + 1).trimEnd();
  const boldMarkerCount = text.split('**').length - 1;
  return boldMarkerCount % 2 === 0 ? text : `${text}**`;
}

/** Reveals streamed Markdown a few words at a time, since it arrives in bursts. */
export function useRevealedText(streamedText: string): string {
  const [revealedLength, setRevealedLength] = useState(0);
  const hiddenLength = streamedText.length - revealedLength;

  useEffect(() => {
    if (hiddenLength <= 0) {
      return undefined;
    }
    const stepLength = Math.ceil(hiddenLength * REVEAL_SHARE);
    const timer = setTimeout(
      () => setRevealedLength(length => length + stepLength),
      REVEAL_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, [hiddenLength]);

  return truncateMarkdown(streamedText, revealedLength);
}
