import { AUTHORED_DIFFICULTY } from '../../../../engine/src/index.ts';
import type { ItemInput } from '../../content/item-writer.service.ts';
import type { ItemContent } from '../../items/items.schemas.ts';

/** One example of each item type. */
export function buildTemplateItems(domainId: string): ItemInput[] {
  const defaults = {
    domainId,
    topic: 'Example',
    passage: null,
    choices: [],
    correctKeys: [],
    numericAnswer: null,
    tolerance: null,
    unit: null,
    difficulty: AUTHORED_DIFFICULTY.easy,
  };
  const examples: ItemContent[] = [
    {
      ...defaults,
      type: 'single',
      stem: 'Which fraction equals 0.50?',
      choices: [
        { key: 'A', text: '1/5', explanation: 'This is 0.20.' },
        { key: 'B', text: '1/2', explanation: '1 divided by 2 is 0.50.' },
        { key: 'C', text: '1/20', explanation: 'This is 0.05.' },
      ],
      correctKeys: ['B'],
      rationale: '0.50 is 50 hundredths, which reduces to one half.',
    },
    {
      ...defaults,
      type: 'multi',
      stem: 'Which of these are units of mass?',
      choices: [
        { key: 'A', text: 'Gram', explanation: 'It measures mass.' },
        { key: 'B', text: 'Liter', explanation: 'It measures volume.' },
        { key: 'C', text: 'Kilogram', explanation: 'It is 1,000 grams.' },
      ],
      correctKeys: ['A', 'C'],
      rationale: 'Metric units of mass are based on the gram.',
    },
    {
      ...defaults,
      type: 'numeric',
      stem: 'How many liters is 2,500 mL?',
      numericAnswer: 2.5,
      tolerance: 0,
      unit: 'L',
      rationale: 'A liter is 1,000 mL, so 2,500 ÷ 1,000 = 2.5 L.',
    },
  ];
  return examples.map(content => ({ externalId: `example-${content.type}`, content }));
}
