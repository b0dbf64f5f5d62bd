import type { Band } from '../../../../engine/src/index.ts';
import { buildDomainId, type ExamSource } from '../../../src/content/read-content.ts';
import type { ItemContent } from '../../../src/items/items.schemas.ts';
import type { TutorPrompt } from '../../../src/tutor/tutor-model.ts';
import { readExamSource } from './read-exam-source.ts';
import { PHRASES, type Phrases } from './phrases.ts';
import { composeQuestionReply, formatCorrectAnswer } from './question-replies.ts';
import { findBestMatch, formatBold, formatBullets, formatRationale, formatSteps } from './text.ts';

const MEDICAL_ADVICE_PATTERN =
  /\b((should|can) i (take|stop taking)|my (mom|mother|dad|father|baby|chest)|masakit|iinumin)\b/i;
const STUDY_PLAN_PATTERN = /\b(study first|study plan|unahin|uunahin)\b/i;
const STRATEGY_PATTERN = /\b(hard questions?|strategy|tips?|diskarte)\b/i;
const BANDS_BY_PRIORITY: (Band | null)[] = [
  'wellBelow',
  'borderline',
  null,
  'nearPassing',
  'likelyPassing',
];
const SUGGESTED_SUBJECT_COUNT = 3;

/** Finds an item without a passage that illustrates what `text` asks about. */
function findExample({ examId, exam, items }: ExamSource, text: string): ItemContent | undefined {
  const candidates = items.map(item => item.content).filter(item => item.passage === null);
  const domain = exam.domains.find(({ shortName }) => text.includes(shortName));
  if (domain) return candidates.find(item => item.domainId === buildDomainId(examId, domain.code));
  return findBestMatch(text, candidates, item => `${item.topic} ${item.rationale}`);
}

async function composeStandaloneReply(prompt: TutorPrompt, phrases: Phrases): Promise<string[]> {
  const subjects = BANDS_BY_PRIORITY.flatMap(band =>
    prompt.levels.filter(level => level.band === band),
  ).map(level => formatBold(level.domainName));
  if (STUDY_PLAN_PATTERN.test(prompt.text) && subjects[0]) {
    return [phrases.introducePlan(subjects[0]), formatSteps(phrases.planSteps)];
  }
  if (STRATEGY_PATTERN.test(prompt.text)) {
    return [phrases.strategyIntroduction, formatSteps(phrases.strategySteps)];
  }

  const source = await readExamSource(prompt.exam.id);
  const item = source && findExample(source, prompt.text);
  if (!item)
    return [phrases.askForTopic(formatBullets(subjects.slice(0, SUGGESTED_SUBJECT_COUNT)))];
  return [
    phrases.introduceTopic(formatBold(item.topic)),
    item.stem.replace(/^/gm, '> '),
    phrases.introduceCorrectAnswer(formatCorrectAnswer(item)),
    formatRationale(item.rationale, phrases),
    phrases.recallCheck,
  ];
}

/** Returns a canned reply, in Markdown. */
export async function composeReply(prompt: TutorPrompt): Promise<string> {
  const phrases = PHRASES[prompt.language];
  if (MEDICAL_ADVICE_PATTERN.test(prompt.text)) return phrases.medicalRefusal;
  const paragraphs = prompt.question
    ? composeQuestionReply(prompt, prompt.question, phrases)
    : await composeStandaloneReply(prompt, phrases);
  return paragraphs.join('\n\n');
}
