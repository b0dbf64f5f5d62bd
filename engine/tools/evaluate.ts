import { readFileSync, statSync } from 'node:fs';

import { parseExamResponses } from './evaluation/examResponses.ts';
import { type Accuracy, evaluateForecast } from './evaluation/forecastEvaluation.ts';
import { evaluateRecall } from './evaluation/recallEvaluation.ts';
import { isReviewLog, parseReviewLog } from './evaluation/reviewLog.ts';
import { InputError, parseTable, type Table } from './evaluation/table.ts';
import { roundNumber, toPercent } from './format.ts';

const USAGE = 'usage: npm run evaluate:engine -- <file.csv> [pass mark between 0 and 1]';

function parsePassMark(text: string | undefined): number | null {
  if (text === undefined) {
    return null;
  }
  const passMark = Number(text);
  if (passMark > 0 && passMark < 1) {
    return passMark;
  }
  throw new InputError(`the pass mark must be between 0 and 1, received ${text}`);
}

function formatAccuracy({ rmse, bias, coverage }: Accuracy): Record<string, number> {
  return {
    'RMSE (points)': roundNumber(rmse * 100, 2),
    'bias (points)': roundNumber(bias * 100, 2),
    '80% interval coverage (%)': toPercent(coverage),
  };
}

function printForecastEvaluation(table: Table, passMark: number | null): void {
  const responses = parseExamResponses(table);
  const { candidates, itemDomains, unansweredCount } = responses;
  const { passThreshold, sampleCount, diagnostic, adaptive } = evaluateForecast(
    responses,
    passMark,
  );
  console.log(`${candidates.length} candidates, ${itemDomains.length} items`);
  console.log(`Domains: ${[...new Set(itemDomains)].join(', ')}`);
  console.log(`Unanswered cells, counted as wrong: ${unansweredCount}`);
  console.log(`Pass mark ${toPercent(passThreshold)}%, ${sampleCount} answers per prediction`);
  console.table({
    'diagnostic sample, forecast': formatAccuracy(diagnostic.forecast),
    'diagnostic sample, percent correct': formatAccuracy(diagnostic.percentCorrect),
    'adaptive sample, forecast': formatAccuracy(adaptive.forecast),
    'adaptive sample, percent correct': formatAccuracy(adaptive.percentCorrect),
  });
}

function printRecallEvaluation(table: Table): void {
  const evaluation = evaluateRecall(parseReviewLog(table));
  console.log(`${table.rows.length} reviews, ${evaluation.predictionCount} predicted`);
  console.log(`Final base stability: ${roundNumber(evaluation.baseStabilityDays, 1)} days`);
  console.table({
    'fitted base stability': { 'log loss': roundNumber(evaluation.fittedLogLoss, 3) },
    'default base stability': { 'log loss': roundNumber(evaluation.defaultLogLoss, 3) },
    'percent correct so far': { 'log loss': roundNumber(evaluation.percentCorrectLogLoss, 3) },
  });
}

function evaluateFile(filePath: string | undefined, passMark: number | null): void {
  if (filePath === undefined) {
    throw new InputError(USAGE);
  }
  if (!statSync(filePath, { throwIfNoEntry: false })?.isFile()) {
    throw new InputError(`${filePath} is not a file`);
  }
  const table = parseTable(readFileSync(filePath));
  if (isReviewLog(table)) {
    printRecallEvaluation(table);
  } else {
    printForecastEvaluation(table, passMark);
  }
}

try {
  evaluateFile(process.argv[2], parsePassMark(process.argv[3]));
} catch (error) {
  if (!(error instanceof InputError)) {
    throw error;
  }
  console.error(error.message);
  process.exitCode = 1;
}
