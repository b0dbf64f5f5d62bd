import type { Phrases } from './phrases.ts';

const KEYWORD_PATTERN = /\p{L}{4,}/gu;
const STOP_WORDS = new Set(
  `about answer bakit basics between difference does explain from have mali natin paano please right
  sagot should tama teach tell that this what when which with wrong yung`.split(/\s+/),
);

const sentenceSegmenter = new Intl.Segmenter('en', { granularity: 'sentence' });

export function formatBold(text: string): string {
  return `**${text
    .replaceAll('**', '')
    .replace(/(?<=\p{L})\.$/u, '')
    .trim()}**`;
}

export function formatBullets(lines: string[]): string {
  return lines.map(line => `- ${line}`).join('\n');
}

export function formatSteps(steps: string[]): string {
  return steps.map((step, index) => `${index + 1}. ${step}`).join('\n');
}

/** Numbers the sentences of `rationale`, unless it is one sentence or has its own layout. */
export function formatRationale(rationale: string, phrases: Phrases): string {
  const text = phrases.adaptSentence(rationale);
  const sentences = Array.from(sentenceSegmenter.segment(text), part => part.segment.trim());
  if (sentences.length === 1 || text.includes('\n')) return text;
  return formatSteps(
    sentences.map((sentence, index) => (phrases.stepOpenings[index] ?? '') + sentence),
  );
}

function listKeywords(text: string): string[] {
  const words = text.toLowerCase().match(KEYWORD_PATTERN) ?? [];
  return words.filter(word => !STOP_WORDS.has(word));
}

/** Returns the candidate whose text has the most keywords of `query`, if any has one. */
export function findBestMatch<Candidate>(
  query: string,
  candidates: Candidate[],
  getText: (candidate: Candidate) => string,
): Candidate | undefined {
  const keywords = listKeywords(query);
  let bestCandidate: Candidate | undefined;
  let bestMatchCount = 0;
  for (const candidate of candidates) {
    const candidateKeywords = new Set(listKeywords(getText(candidate)));
    const matchCount = keywords.filter(keyword => candidateKeywords.has(keyword)).length;
    if (matchCount > bestMatchCount) {
      bestCandidate = candidate;
      bestMatchCount = matchCount;
    }
  }
  return bestCandidate;
}
