import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  blueprintSchema,
  type SaveBlueprintRequest,
} from '../../src/editor/blueprints/blueprints.schemas.ts';
import { buildExamSource } from '../support/fixture-content.ts';
import { loadExam } from '../support/items.ts';
import { getSession, startSession, submitSession } from '../support/sessions.ts';
import { startTestServer } from '../support/test-server.ts';
import { createLearner, createUser } from '../support/users.ts';

const server = await startTestServer();
const editor = await createUser(server, { isEditor: true });

/** Creates an exam and reads its blueprint, as an editor who opens the form. */
async function openBlueprint() {
  const source = buildExamSource({ code: randomUUID() }, 15);
  await loadExam(server, source);
  const { examId } = source;
  const path = `/exams/${examId}/blueprint`;
  const blueprint = blueprintSchema.parse((await editor.api.get(path)).body);
  const saveChanges = (changes: Partial<SaveBlueprintRequest>) =>
    editor.api.put(path).send({ ...blueprint, ...changes });
  const saveWeights = (weights: number[]) =>
    saveChanges({
      domains: weights.map((blueprintWeight, index) => ({
        id: blueprint.domains[index]?.id ?? '',
        blueprintWeight,
      })),
    });
  const readExam = async () => (await editor.api.get(`/exams/${examId}`)).body;
  return { examId, blueprint, readExam, saveChanges, saveWeights };
}

describe('/exams/:id/blueprint', () => {
  it('gives the published count of each domain', async () => {
    const { blueprint } = await openBlueprint();

    expect(blueprint.domains.map(domain => domain.publishedItemCount)).toEqual([15, 15, 15]);
  });

  it('serves the saved weights', async () => {
    const { readExam, saveWeights } = await openBlueprint();
    await readExam();

    await saveWeights([0.1, 0.2, 0.7]).expect(200);

    expect((await readExam()).domains).toMatchObject([
      { blueprintWeight: 0.1 },
      { blueprintWeight: 0.2 },
      { blueprintWeight: 0.7 },
    ]);
  });

  it('labels a figure as official again when the edit is undone', async () => {
    const { blueprint, readExam, saveChanges } = await openBlueprint();
    const { body } = await saveChanges({ passThreshold: 0.7 });

    await saveChanges({ version: body.version, passThreshold: blueprint.passThreshold });

    expect(await readExam()).toMatchObject({ thresholdBasis: 'official' });
  });

  it('labels only the edited figure as an estimate', async () => {
    const { readExam, saveChanges } = await openBlueprint();

    await saveChanges({ passThreshold: 0.7 });

    expect(await readExam()).toMatchObject({ thresholdBasis: 'estimate', weightBasis: 'official' });
  });

  it.each([
    ['weights that total 90%', [0.5, 0.3, 0.1]],
    ['a missing domain', [0.5, 0.5]],
  ])('refuses %s', async (_title, weights) => {
    const { saveWeights } = await openBlueprint();

    expect(await saveWeights(weights)).toMatchObject({
      status: 422,
      body: { issues: [{ path: 'domains' }] },
    });
  });

  it('refuses band cuts that do not ascend', async () => {
    const { saveChanges } = await openBlueprint();

    const response = await saveChanges({ bandCuts: [0.6, 0.6, 0.8] });

    expect(response.body.issues).toMatchObject([{ path: 'bandCuts.1', code: 'cuts_must_ascend' }]);
  });

  it('refuses a pass threshold above the top band cut', async () => {
    const { saveChanges } = await openBlueprint();

    const response = await saveChanges({ passThreshold: 0.9 });

    expect(response.body.issues).toMatchObject([{ code: 'top_cut_below_threshold' }]);
  });

  it('refuses a save that is based on an older blueprint', async () => {
    const { saveChanges } = await openBlueprint();
    await saveChanges({ passThreshold: 0.7 });

    expect(await saveChanges({ passThreshold: 0.8 })).toHaveProperty('status', 409);
  });

  it('leaves the band of an earlier mock unchanged', async () => {
    const { examId, saveChanges } = await openBlueprint();
    const learner = await createLearner(server, { examId, isPro: true });
    const mock = await submitSession(learner, await startSession(learner, 'mock', { examId }), 15);

    await saveChanges({ passThreshold: 0.25, bandCuts: [0.1, 0.2, 0.3] }).expect(200);

    expect((await getSession(learner, mock.id)).session.band).toBe('wellBelow');
  });
});
