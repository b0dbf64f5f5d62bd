import { describe, expect, it } from 'vitest';
import { listExamDirectories, readExamDirectory } from '../../src/content/read-content.ts';
import { loadExam } from '../support/items.ts';
import { startSession, submitSession } from '../support/sessions.ts';
import { startTestServer } from '../support/test-server.ts';
import { createLearner } from '../support/users.ts';

const server = await startTestServer();
const directories = await listExamDirectories();

async function takeDiagnostic(directory: string) {
  const source = await readExamDirectory(directory);
  const { examId, exam } = source;
  await loadExam(server, source);
  const learner = await createLearner(server, { examId, isPro: true });
  const diagnostic = await submitSession(
    learner,
    await startSession(learner, 'diagnostic', { examId }),
  );
  return { examId, exam, learner, diagnostic };
}

it('the catalogue has 13 blueprints', () => {
  expect(directories).toHaveLength(13);
});

describe.each(directories)('%s', directory => {
  it('gives 60 diagnostic items and a band for every domain', async () => {
    const { exam, diagnostic } = await takeDiagnostic(directory);

    expect(new Set(diagnostic.itemIds).size).toBe(60);
    expect(diagnostic.result?.domains.map(domain => domain.band)).toEqual(
      exam.domains.map(() => 'likelyPassing'),
    );
  });

  it('gives a full mock that repeats no diagnostic item', async () => {
    const { examId, exam, learner, diagnostic } = await takeDiagnostic(directory);

    const { session } = await startSession(learner, 'mock', { examId });

    expect(session.itemIds.filter(id => !diagnostic.itemIds.includes(id))).toHaveLength(
      exam.mockItemCount,
    );
  });
});
