import { hasTaglishOpening, isOpeningComplete } from './taglish.ts';
import type { TutorModel, TutorPrompt } from './tutor-model.ts';

export interface GeneratedReply {
  text: string;
  isTruncated: boolean;
}

/**
 * Passes the reply to `onText` as it arrives, and throws unless it is finished and has text.
 * The opening of a Taglish reply is buffered: if it is not in Taglish, the reply is regenerated once.
 */
export async function generateReply(
  model: TutorModel,
  prompt: TutorPrompt,
  onText?: (text: string) => void,
): Promise<GeneratedReply> {
  let isLanguageAccepted = prompt.language === 'en' || prompt.isLanguageRetry;
  let isLanguageRejected = false;
  let text = '';
  let sentLength = 0;

  for await (const chunk of model.streamReply(prompt)) {
    const isFinished = chunk.type === 'finish';
    if (!isFinished) text = (text + chunk.text).trimStart();
    if (isFinished && text === '') throw new Error('The model finished without text');

    if (!isLanguageAccepted) {
      if (!isFinished && !isOpeningComplete(text)) continue;
      isLanguageRejected = !hasTaglishOpening(text);
      if (isLanguageRejected) break;
      isLanguageAccepted = true;
    }

    if (text.length > sentLength) onText?.(text.slice(sentLength));
    sentLength = text.length;
    if (isFinished) return { text, isTruncated: chunk.isTruncated };
  }

  if (!isLanguageRejected) throw new Error('The model stream ended without a finish reason');
  return generateReply(model, { ...prompt, isLanguageRetry: true }, onText);
}
