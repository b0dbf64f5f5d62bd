import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { itemReports } from '../../src/item-reports/item-reports.table.ts';
import { getItem } from '../support/items.ts';
import { startTestServer } from '../support/test-server.ts';
import { createUser } from '../support/users.ts';

const server = await startTestServer();
const item = await getItem(server);
const user = await createUser(server);

function buildReport() {
  return {
    id: randomUUID(),
    itemId: item.id,
    itemRevision: 1,
    reason: 'typo',
    comment: 'The unit is missing.',
  };
}

function findReports(id: string) {
  return server.database.select().from(itemReports).where(eq(itemReports.id, id));
}

describe('POST /item-reports', () => {
  it('stores a retried report once', async () => {
    const report = buildReport();
    await user.api.post('/item-reports').send(report).expect(204);

    await user.api.post('/item-reports').send(report).expect(204);

    expect(await findReports(report.id)).toMatchObject([report]);
  });

  it("does not overwrite another user's report", async () => {
    const report = buildReport();
    const otherUser = await createUser(server);
    await user.api.post('/item-reports').send(report).expect(204);

    await otherUser.api.post('/item-reports').send({ ...report, comment: 'Replaced' });

    expect(await findReports(report.id)).toMatchObject([{ ...report, userId: user.id }]);
  });

  it('does not find an unknown revision', async () => {
    const response = await user.api
      .post('/item-reports')
      .send({ ...buildReport(), itemRevision: 2 });

    expect(response.status).toBe(404);
  });
});
