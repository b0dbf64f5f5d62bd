const OPENING_WORD_COUNT = 30;
const MIN_FUNCTION_WORD_SHARE = 0.1;
// Numbers and symbols are not words, so a calculation does not dilute the share.
const WORD_PATTERN = /\p{L}+(?:['’-]\p{L}+)*/gu;

// "at", "may" and "para" are left out: they also occur in English exam text.
const TAGALOG_FUNCTION_WORDS = new Set(
  `ako ang ano ay ba bago bakit bawat dahil dapat daw din dito doon ganito habang hindi huwag ibig
  isang ito itong iyan iyon ka kang kapag kasi kaya kaysa ko kung lahat lang mas mga mo mong muna na
  naman nang nasa natin nating ng nga ni nila nito niya pa paano pag pala pero po puwede pwede rin
  sa si sila silang siya tapos tayo wala walang yan yun yung`.split(/\s+/),
);

function listWords(text: string): string[] {
  return text.match(WORD_PATTERN) ?? [];
}

function isFunctionWord(word: string): boolean {
  // "Na" is sodium; the Tagalog "na" never starts a sentence.
  return word !== 'Na' && TAGALOG_FUNCTION_WORDS.has(word.toLowerCase());
}

/** Whether more text can no longer change the result of `hasTaglishOpening`. */
export function isOpeningComplete(text: string): boolean {
  return listWords(text).length > OPENING_WORD_COUNT;
}

export function hasTaglishOpening(text: string): boolean {
  const words = listWords(text).slice(0, OPENING_WORD_COUNT);
  return words.filter(isFunctionWord).length / words.length >= MIN_FUNCTION_WORD_SHARE;
}
