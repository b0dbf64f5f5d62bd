import { type Answer, gradeAnswer } from '../../../../engine/src/index.ts';
import type { ItemContent } from '../../../src/items/items.schemas.ts';
import {
  describeAnswer,
  describeCorrectAnswer,
} from '../../../src/tutor/prompt/describe-answer.ts';
import type { PromptQuestion, TutorPrompt } from '../../../src/tutor/tutor-model.ts';
import type { TutorIntent } from '../../../src/tutor/tutor.schemas.ts';
import type { Phrases } from './phrases.ts';
import { findBestMatch, formatBold, formatBullets, formatRationale } from './text.ts';

function guessIntent(text: string): TutorIntent | null {
  if (/\b(wrong|mali|mistake)\b/i.test(text)) return 'whyWrong';
  if (/\b(right|correct|tama)\b/i.test(text)) return 'whyRight';
  return /\b(basics?|concept|simula)\b/i.test(text) ? 'firstPrinciples' : null;
}

export function formatCorrectAnswer(item: ItemContent): string {
  return describeCorrectAnswer(item).map(formatBold).join('; ');
}

function formatChoices(choices: ItemContent['choices'], phrases: Phrases): string {
  return formatBullets(
    choices.map(
      choice => `${formatBold(choice.text)}: ${phrases.adaptSentence(choice.explanation)}`,
    ),
  );
}

function listDistractors(item: ItemContent): ItemContent['choices'] {
  return item.choices.filter(choice => !item.correctKeys.includes(choice.key));
}

function explainCorrectAnswer(item: ItemContent, phrases: Phrases): string[] {
  const distractors = listDistractors(item);
  const ending =
    distractors.length > 0
      ? [phrases.otherChoices, formatChoices(distractors, phrases)]
      : [phrases.recallCheck];
  const introduction = phrases.introduceCorrectAnswer(formatCorrectAnswer(item));
  return [introduction, formatRationale(item.rationale, phrases), ...ending];
}

function contrastWithCorrectAnswer(item: ItemContent, phrases: Phrases): string[] {
  const introduction = phrases.contrastAnswer(formatCorrectAnswer(item));
  return [introduction, formatRationale(item.rationale, phrases), phrases.answerTip];
}

function explainWrongAnswer(item: ItemContent, answer: Answer, phrases: Phrases): string[] {
  const answerText = describeAnswer(item, answer).map(formatBold).join('; ');
  const paragraphs = [phrases.introduceWrongAnswer(answerText)];
  if (typeof answer === 'number') {
    const conclusion = phrases.concludeAnswer(formatCorrectAnswer(item));
    return [
      ...paragraphs,
      formatRationale(item.rationale, phrases),
      conclusion,
      phrases.calculationTip,
    ];
  }

  const wrongChoices = listDistractors(item).filter(choice => answer.includes(choice.key));
  paragraphs.push(...wrongChoices.map(choice => phrases.adaptSentence(choice.explanation)));
  const missedChoices = item.choices.filter(
    choice => item.correctKeys.includes(choice.key) && !answer.includes(choice.key),
  );
  if (item.type === 'multi' && missedChoices.length > 0) {
    return [
      ...paragraphs,
      phrases.missedChoices,
      formatChoices(missedChoices, phrases),
      phrases.answerTip,
    ];
  }
  return [...paragraphs, ...contrastWithCorrectAnswer(item, phrases)];
}

function explainStepByStep(item: ItemContent, introduction: string, phrases: Phrases): string[] {
  const conclusion = phrases.concludeAnswer(formatCorrectAnswer(item));
  return [introduction, formatRationale(item.rationale, phrases), conclusion, phrases.recallCheck];
}

/** Returns the paragraphs of a reply that is built from the item's rationale and explanations. */
export function composeQuestionReply(
  prompt: TutorPrompt,
  { item, answer }: PromptQuestion,
  phrases: Phrases,
): string[] {
  const namedChoice = findBestMatch(prompt.text, item.choices, choice => choice.text);
  if (!prompt.intent && namedChoice && !item.correctKeys.includes(namedChoice.key)) {
    const introduction = phrases.introduceChoice(formatBold(namedChoice.text));
    return [
      introduction,
      phrases.adaptSentence(namedChoice.explanation),
      ...contrastWithCorrectAnswer(item, phrases),
    ];
  }

  switch (prompt.intent ?? guessIntent(prompt.text)) {
    case 'whyRight':
      return explainCorrectAnswer(item, phrases);
    case 'whyWrong':
      if (answer === null) return explainCorrectAnswer(item, phrases);
      return gradeAnswer(item, answer)
        ? [phrases.praise, ...explainCorrectAnswer(item, phrases)]
        : explainWrongAnswer(item, answer, phrases);
    case 'firstPrinciples':
      return explainStepByStep(item, phrases.introduceConcept(formatBold(item.topic)), phrases);
    case null:
      return explainStepByStep(item, phrases.followUp, phrases);
  }
}
