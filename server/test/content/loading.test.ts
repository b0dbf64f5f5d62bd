import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { ExamsService } from '../../src/exams/exams.service.ts';
import { domains, exams } from '../../src/exams/exams.table.ts';
import { ItemsRepository } from '../../src/items/items.repository.ts';
import { buildExamSource, buildItemContent, EXAM_ID } from '../support/fixture-content.ts';
import { getItem, listItems, loadExam, saveItem, saveItems } from '../support/items.ts';
import { NOW } from '../support/test-clock.ts';
import { startTestServer, type TestServer } from '../support/test-server.ts';

const FIRST_EXTERNAL_ID = 'nursing-a-001';
const FIRST_CONTENT = buildItemContent({ stem: 'Question nursing-a-001' });

let server: TestServer;

beforeEach(async () => {
  server = await startTestServer();
});

function getExam() {
  return server.app.get(ExamsService).getExam(EXAM_ID);
}

describe('loading content', () => {
  it('changes nothing when the files are the same', async () => {
    const expectedExam = await getExam();

    const changedItemCount = await loadExam(server, buildExamSource());

    expect(changedItemCount).toBe(0);
    expect(await getExam()).toEqual(expectedExam);
  });

  it('stores each item once when two processes load at once', async () => {
    const source = buildExamSource({ code: 'NEW' }, 2);

    await Promise.all([loadExam(server, source), loadExam(server, source)]);

    expect(await listItems(server, 'new')).toHaveLength(6);
  });

  it('applies a changed blueprint', async () => {
    await loadExam(server, buildExamSource({ passThreshold: 0.7 }));

    expect(await getExam()).toMatchObject({ passThreshold: 0.7 });
  });

  it('retires the items that the files no longer hold', async () => {
    await loadExam(server, buildExamSource({}, 49));

    expect(await getExam()).toMatchObject({ publishedItemCount: 147 });
  });

  it('refuses to remove a domain', async () => {
    const source = buildExamSource({ domains: buildExamSource().exam.domains.slice(1) });

    await expect(loadExam(server, source)).rejects.toThrow('domain A cannot be removed');
  });

  it("keeps an editor's revision", async () => {
    await saveItem(server, {
      externalId: FIRST_EXTERNAL_ID,
      content: buildItemContent({ stem: 'Edited' }),
    });

    await loadExam(server, buildExamSource());

    expect(await getItem(server)).toMatchObject({ stem: 'Edited', revision: 2 });
  });

  it('keeps an item retired that an editor retired', async () => {
    await saveItem(server, {
      externalId: FIRST_EXTERNAL_ID,
      content: FIRST_CONTENT,
      status: 'retired',
    });

    await loadExam(server, buildExamSource());

    expect(await listItems(server)).toHaveLength(149);
  });

  it('keeps an item that an editor created', async () => {
    await saveItem(server);

    await loadExam(server, buildExamSource());

    expect(await listItems(server)).toHaveLength(151);
  });

  it("keeps an editor's blueprint while it updates the exam's text", async () => {
    await server.database.update(exams).set({ passThreshold: 0.8, blueprintEditedAt: NOW });
    await server.database
      .update(domains)
      .set({ blueprintWeight: 0.4 })
      .where(eq(domains.sectionCode, 'P1'));

    await loadExam(server, buildExamSource({ tagline: 'New tagline' }));

    expect(await getExam()).toMatchObject({
      tagline: 'New tagline',
      passThreshold: 0.8,
      thresholdBasis: 'estimate',
      domains: [{ blueprintWeight: 0.4 }, { blueprintWeight: 0.4 }, { blueprintWeight: 0.2 }],
    });
  });
});

describe('saving items', () => {
  it('leaves the earlier revision as it was', async () => {
    const { id } = await saveItem(server, { externalId: FIRST_EXTERNAL_ID });

    expect(
      await server.app.get(ItemsRepository).findRevisions([{ id, revision: 1 }]),
    ).toMatchObject([FIRST_CONTENT]);
  });

  it('creates no revision for a change of status', async () => {
    const item = await saveItem(server, {
      externalId: FIRST_EXTERNAL_ID,
      content: FIRST_CONTENT,
      status: 'retired',
    });

    expect(item).toMatchObject({ revision: 1, outcome: 'updated' });
  });

  it('stores a new item without a status as a draft', async () => {
    await saveItem(server, { status: undefined });

    expect(await listItems(server)).toHaveLength(150);
  });

  it('preserves text exactly', async () => {
    const text = 'At 08:00, give 1:1000; "stat"\nNiño, 5 µg \\ {x} 🩺';
    const content = buildItemContent({ stem: text, passage: { id: 'passage-1', title: '', text } });

    await saveItem(server, { externalId: FIRST_EXTERNAL_ID, content });

    expect(await getItem(server)).toMatchObject(content);
  });

  it('stores a batch that spans several statements', async () => {
    await saveItems(server, buildExamSource({}, 700).items);

    expect(await listItems(server)).toHaveLength(2100);
  });
});
