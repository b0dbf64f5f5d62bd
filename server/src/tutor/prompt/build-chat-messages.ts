import { type Band, gradeAnswer } from '../../../../engine/src/index.ts';
import type { PromptQuestion, TutorPrompt } from '../tutor-model.ts';
import { describeAnswer, describeCorrectAnswer } from './describe-answer.ts';
import {
  INTENT_INSTRUCTIONS,
  LANGUAGE_INSTRUCTIONS,
  LANGUAGE_RETRY_INSTRUCTION,
  TUTOR_INSTRUCTIONS,
} from './instructions.ts';

interface ChatMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

const LEVEL_DESCRIPTIONS: Record<Band, string> = {
  wellBelow: 'well below passing',
  borderline: 'borderline',
  nearPassing: 'near passing',
  likelyPassing: 'likely passing',
};

/** Leaves out the choice keys, so that the model cannot name a choice by its letter. */
function describeQuestion({ item, answer }: PromptQuestion): object {
  return {
    type: item.type,
    topic: item.topic,
    passage: item.passage && { title: item.passage.title, text: item.passage.text },
    stem: item.stem,
    choices: item.choices.map(({ text, explanation }) => ({ text, explanation })),
    correctAnswer: describeCorrectAnswer(item),
    tolerance: item.tolerance,
    rationale: item.rationale,
    learnerAnswer: answer === null ? 'not answered' : describeAnswer(item, answer),
    isLearnerCorrect: answer === null ? null : gradeAnswer(item, answer),
  };
}

function buildSystemMessage(prompt: TutorPrompt): string {
  const studyContext = {
    exam: prompt.exam.name,
    subjects: prompt.levels.map(({ domainName, band }) => ({
      name: domainName,
      learnerLevel: band ? LEVEL_DESCRIPTIONS[band] : 'unknown',
    })),
    question: prompt.question && describeQuestion(prompt.question),
  };
  const sections = [
    TUTOR_INSTRUCTIONS,
    `# Study context (JSON)\n${JSON.stringify(studyContext)}`,
    `# Language\n${LANGUAGE_INSTRUCTIONS[prompt.language]}`,
  ];
  if (prompt.isLanguageRetry) sections.push(LANGUAGE_RETRY_INSTRUCTION);
  if (prompt.intent) sections.push(`# This reply\n${INTENT_INSTRUCTIONS[prompt.intent]}`);
  return sections.join('\n\n');
}

/** Text that the learner typed appears only in `user` messages, never among the instructions. */
export function buildChatMessages(prompt: TutorPrompt): ChatMessage[] {
  const history = prompt.history.map(({ role, text }): ChatMessage => ({
    role: role === 'tutor' ? 'assistant' : 'user',
    content: text,
  }));
  return [
    { role: 'system', content: buildSystemMessage(prompt) },
    ...history,
    { role: 'user', content: prompt.text },
  ];
}
