import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { inboxPageSchema } from '../../src/editor/inbox/inbox.schemas.ts';
import { tutorReports } from '../../src/tutor/tutor.table.ts';
import { EXAM_ID } from '../support/fixture-content.ts';
import { NOW } from '../support/test-clock.ts';
import { startTestServer } from '../support/test-server.ts';
import { createUser } from '../support/users.ts';
import { createItem, readItem, updateItem } from './support.ts';

const server = await startTestServer();
const editor = await createUser(server, { isEditor: true });
const learner = await createUser(server);

async function reportNewItem() {
  const item = await createItem(editor);
  const report = {
    id: randomUUID(),
    itemId: item.id,
    itemRevision: 1,
    reason: 'typo',
    comment: 'No unit',
  };
  await learner.api.post('/item-reports').send(report).expect(204);
  return { item, reportId: report.id };
}

async function listReports(query: object) {
  const response = await editor.api.get('/editor/reports').query(query).expect(200);
  return inboxPageSchema.parse(response.body).reports;
}

describe('/editor/reports', () => {
  it('shows the stem that was reported, after an edit', async () => {
    const { item } = await reportNewItem();

    await updateItem(editor, item, { stem: 'Edited' });

    expect(await listReports({ kind: 'item', itemId: item.id })).toMatchObject([
      { text: 'What treats acute hypocalcemia?', comment: 'No unit', isItemEdited: true },
    ]);
  });

  it('does not identify the learner', async () => {
    await reportNewItem();

    const response = await editor.api.get('/editor/reports').query({ kind: 'item' }).expect(200);

    expect(response.text).not.toContain(learner.id);
  });

  it('counts an open report on its item', async () => {
    const { item } = await reportNewItem();

    expect(await readItem(editor, item.id)).toHaveProperty('openReportCount', 1);
  });

  it.each([
    [false, 0],
    [true, 1],
  ])('lists a resolved report under isResolved=%s %i times', async (isResolved, expectedCount) => {
    const { item, reportId } = await reportNewItem();

    await editor.api
      .patch(`/editor/reports/${reportId}`)
      .send({ kind: 'item', isResolved: true })
      .expect(204);

    expect(await listReports({ kind: 'item', itemId: item.id, isResolved })).toHaveLength(
      expectedCount,
    );
  });

  it('lists a reported tutor reply', async () => {
    await server.database.insert(tutorReports).values({
      userId: learner.id,
      examId: EXAM_ID,
      replyText: 'Give potassium.',
      reason: 'harmful',
      comment: '',
      createdAt: NOW,
    });

    expect(await listReports({ kind: 'tutor' })).toMatchObject([
      { text: 'Give potassium.', reason: 'harmful' },
    ]);
  });

  it('does not find an unknown report', async () => {
    const response = await editor.api
      .patch(`/editor/reports/${randomUUID()}`)
      .send({ kind: 'tutor', isResolved: true });

    expect(response.status).toBe(404);
  });
});
