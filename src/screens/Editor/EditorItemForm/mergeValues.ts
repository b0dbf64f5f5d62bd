import type { ItemValues } from './itemValues';

/** The fields of a part depend on each other, so a merge takes them from one editor. */
const PARTS = [
  { name: 'stem', fields: ['stem'] },
  {
    name: 'answer',
    fields: ['type', 'choices', 'correctKeys', 'numericAnswer', 'tolerance', 'unit'],
  },
  { name: 'rationale', fields: ['rationale'] },
  { name: 'passage', fields: ['hasPassage', 'passage'] },
  { name: 'domainId', fields: ['domainId'] },
  { name: 'topic', fields: ['topic'] },
  { name: 'difficulty', fields: ['difficulty'] },
  { name: 'status', fields: ['status'] },
] as const;

export type ItemPart = (typeof PARTS)[number];

export function listChangedParts(baseValues: ItemValues, values: ItemValues): ItemPart[] {
  return PARTS.filter(({ fields }) =>
    fields.some(field => JSON.stringify(baseValues[field]) !== JSON.stringify(values[field])),
  );
}

/** Returns `latestValues` with the parts that `ownValues` changed since `baseValues`. */
export function mergeValues(
  baseValues: ItemValues,
  ownValues: ItemValues,
  latestValues: ItemValues,
): ItemValues {
  const ownFields = listChangedParts(baseValues, ownValues).flatMap(part => [...part.fields]);
  return {
    ...latestValues,
    ...Object.fromEntries(ownFields.map(field => [field, ownValues[field]])),
  };
}
