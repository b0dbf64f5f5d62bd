import i18next from 'i18next';

import { parseNumericAnswer, validateBlueprint } from '../../../../engine/src/index.ts';
import type { EditorBlueprint } from '../../../services/api/editorApi';
import type { Schemas } from '../../../services/api/types';
import { createIssueResolver } from '../createIssueResolver';

const PERCENT_PER_UNIT = 100;
/** Drops floating-point noise, such as that of 0.07 * 100. */
const SIGNIFICANT_DIGIT_COUNT = 12;

/** Every figure is the text of a percentage. */
export interface BlueprintValues {
  domains: { id: string; blueprintWeight: string }[];
  passThreshold: string;
  bandCuts: string[];
}

export function formatPercentInput(share: number): string {
  return String(Number((share * PERCENT_PER_UNIT).toPrecision(SIGNIFICANT_DIGIT_COUNT)));
}

/** Text that is not a number gives 0, which validation refuses. */
export function parsePercentInput(text: string): number {
  const percent = parseNumericAnswer(text.replace('%', '')) ?? 0;
  return Number((percent / PERCENT_PER_UNIT).toPrecision(SIGNIFICANT_DIGIT_COUNT));
}

export function convertBlueprintToValues({
  domains,
  passThreshold,
  bandCuts,
}: EditorBlueprint): BlueprintValues {
  return {
    domains: domains.map(({ id, blueprintWeight }) => ({
      id,
      blueprintWeight: formatPercentInput(blueprintWeight),
    })),
    passThreshold: formatPercentInput(passThreshold),
    bandCuts: bandCuts.map(formatPercentInput),
  };
}

export function convertValuesToBlueprint({
  domains,
  passThreshold,
  bandCuts,
}: BlueprintValues): Omit<Schemas['SaveBlueprintRequest'], 'version'> {
  return {
    domains: domains.map(({ id, blueprintWeight }) => ({
      id,
      blueprintWeight: parsePercentInput(blueprintWeight),
    })),
    passThreshold: parsePercentInput(passThreshold),
    bandCuts: bandCuts.map(parsePercentInput),
  };
}

export const validateBlueprintValues = createIssueResolver<BlueprintValues>(values => {
  const t = i18next.getFixedT(null, 'editor', 'blueprintIssue');
  const issues = validateBlueprint(convertValuesToBlueprint(values));
  return issues.map(({ path, code }) => ({ path, message: t(code) }));
});
