import type { TutorLanguage } from '../../../src/tutor/tutor.schemas.ts';

const TAGALOG_CONNECTORS: [RegExp, string][] = [
  [/, so (?!that)/g, ', kaya '],
  [/ because (?!of)/g, ' kasi '],
  [/, but /g, ', pero '],
  [/, not /g, ', hindi '],
  [/, and /g, ', at '],
  [/, then /g, ', tapos '],
  [/, while /g, ', habang '],
  [/ such as /g, ' gaya ng '],
  [/ (rather than|instead of) /g, ' imbes na '],
];

function replaceConnectors(englishText: string): string {
  let text = englishText;
  for (const [pattern, connector] of TAGALOG_CONNECTORS) text = text.replace(pattern, connector);
  return text;
}

const englishPhrases = {
  /** Adapts a sentence of the item's rationale or explanations. */
  adaptSentence: (sentence: string): string => sentence,
  stepOpenings: ['Start here: '],
  praise: 'Good news: you got this one right.',
  introduceCorrectAnswer: (answer: string): string => `The answer is ${answer}. Here is why:`,
  introduceWrongAnswer: (answer: string): string =>
    `It's easy to land on ${answer}, so let's find where it breaks down.`,
  introduceChoice: (choice: string): string => `Let's test ${choice} against the question.`,
  introduceConcept: (topic: string): string =>
    `Set the choices aside for a moment. This is really a question about ${topic}, and it builds up like this:`,
  introduceTopic: (topic: string): string =>
    `That falls under ${topic}. The quickest way in is to see how the exam asks about it:`,
  introducePlan: (subject: string): string =>
    `Start with ${subject}, where you have the most points to gain. A routine that works:`,
  contrastAnswer: (answer: string): string => `Compare that with the answer, ${answer}:`,
  concludeAnswer: (answer: string): string => `Put that together and you arrive at ${answer}.`,
  askForTopic: (topics: string): string =>
    `I can help most with a specific topic from your exam. Shall we start with one of these?\n\n${topics}`,
  followUp: "Let's slow it down and take one idea at a time:",
  otherChoices: 'Why the others fall short:',
  missedChoices: 'These belong in the answer too:',
  answerTip: 'Next time, answer in your own words before you read the choices.',
  calculationTip: 'Write the units at every step, and round only at the end.',
  recallCheck: 'Quick check: can you explain it back in one sentence, without looking?',
  planSteps: [
    'Clear your **due reviews** first, while they are about to fade.',
    'Do one **adaptive session** a day, and read every rationale.',
    'Turn each miss into a **flashcard** in your own words.',
    'Sit a timed **mock exam** every week or two.',
  ],
  strategyIntroduction: 'Use the same four moves on every hard question:',
  strategySteps: [
    'Read the **last sentence** first, so you know what is being asked.',
    'Mark words like **first**, **best** and **except**.',
    '**Cross out** the choices that are clearly wrong.',
    'Still stuck? Pick one, **flag it** and move on.',
  ],
  medicalRefusal:
    "I can't give medical advice about you or someone you know. Please talk to a **doctor or pharmacist**, and call emergency services if it feels urgent.\n\nI'm glad to explain how the topic is tested on your exam.",
};

export type Phrases = typeof englishPhrases;

// Each opening has enough Tagalog before any quoted English to pass the server's language check.
const taglishPhrases: Phrases = {
  adaptSentence: replaceConnectors,
  stepOpenings: ['Tandaan mo muna ito: ', 'Tapos, i-connect mo dito: ', 'Isa pa: '],
  praise: 'Good news, tama naman ang sagot mo.',
  introduceCorrectAnswer: answer => `Ang tamang sagot dito ay ${answer}. Ganito kasi yan:`,
  introduceWrongAnswer: answer =>
    `Marami talaga ang nalilito dito, kaya i-check natin yung sagot mo na ${answer}. Ito ang problema:`,
  introduceChoice: choice => `Sige, i-test natin kung pasok ba sa tanong yung ${choice}.`,
  introduceConcept: topic =>
    `Kalimutan muna natin yung choices. Ang tine-test talaga dito ay ${topic}:`,
  introduceTopic: topic =>
    `Pasok yan sa ${topic}. Mas madali itong ma-gets kapag nakita mo kung paano siya tinatanong sa exam:`,
  introducePlan: subject =>
    `Ang unahin mo ay ${subject}, kasi doon ka pinakamaraming points na puwedeng mabawi. Ganito ang routine:`,
  contrastAnswer: answer => `I-compare mo ngayon sa tamang sagot, ${answer}:`,
  concludeAnswer: answer => `Kapag in-apply mo yan sa tanong, ${answer} ang lalabas na sagot.`,
  askForTopic: topics =>
    `Mas matutulungan kita kung specific na topic sa exam mo ang pag-uusapan natin. Alin dito ang gusto mong unahin?\n\n${topics}`,
  followUp: 'Sige, himayin natin nang mas mabagal. Isa-isahin lang natin yung mga idea:',
  otherChoices: 'Bakit hindi yung iba? I-eliminate natin:',
  missedChoices: 'Kasama rin dapat ang mga ito sa sagot mo:',
  answerTip:
    'Sa susunod, sagutin mo muna sa isip bago basahin ang choices, para hindi ka ma-distract.',
  calculationTip: 'Isulat mo ang units sa bawat step, tapos sa dulo ka lang mag-round off.',
  recallCheck: 'Ikaw naman: paano mo ito ie-explain in one sentence?',
  planSteps: [
    'Tapusin mo muna yung **due reviews** bago mo pa sila makalimutan.',
    'Mag-**adaptive session** araw-araw, at basahin ang bawat rationale.',
    'Gawan mo ng **flashcard** ang bawat mali mo.',
    'Mag-**mock exam** nang naka-timer every week or two.',
  ],
  strategyIntroduction: 'Kapag mahirap ang tanong, ito lang ang apat na gagawin mo:',
  strategySteps: [
    'Basahin mo muna yung **last sentence**, para alam mo ang hinahanap.',
    'Bantayan ang mga salitang **first**, **best** at **except**.',
    '**I-cross out** agad yung obvious na mali.',
    'Kapag stuck ka pa rin, pumili ka ng isa, **i-flag** mo, tapos move on.',
  ],
  medicalRefusal:
    'Hindi ako puwedeng magbigay ng medical advice para sa iyo o sa kakilala mo. Magpa-check ka sa **doctor o pharmacist**, at tumawag agad sa emergency services kung urgent.\n\nPuwede kong i-explain kung paano ito tinatanong sa exam.',
};

export const PHRASES: Record<TutorLanguage, Phrases> = {
  en: englishPhrases,
  taglish: taglishPhrases,
};
