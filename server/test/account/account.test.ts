import { eq, getTableName, sql } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { AccountRepository } from '../../src/account/account.repository.ts';
import { accountExportSchema } from '../../src/account/account.schemas.ts';
import { AccountDeletionService } from '../../src/account/account-deletion.service.ts';
import { EXPORTED_TABLES } from '../../src/account/exported-tables.ts';
import { authTokens } from '../../src/auth/auth.table.ts';
import { UsersRepository } from '../../src/users/users.repository.ts';
import { answerItems, WRONG_ANSWER } from '../support/attempts.ts';
import { buildGrade, postGrades, saveFlashcard } from '../support/flashcards.ts';
import { getItem } from '../support/items.ts';
import { NOW } from '../support/test-clock.ts';
import { startTestServer } from '../support/test-server.ts';
import { createLearner, createUser, type TestUser } from '../support/users.ts';

const server = await startTestServer();
const item = await getItem(server);

async function createLearnerWithHistory() {
  const learner = await createLearner(server);
  await answerItems(learner, [item]);
  await postGrades(learner, [buildGrade(await saveFlashcard(learner, { front: 'Niño, "5 µg"' }))]);
  const receipt = {
    transactionId: `token-${learner.enrollmentId}`,
    accountId: learner.id,
    planId: 'pro_monthly',
    isExpired: false,
  };
  await learner.api
    .post('/purchases')
    .send({ store: 'playStore', receipt: JSON.stringify(receipt) })
    .expect(200);
  return { ...learner, purchaseToken: receipt.transactionId };
}

function getExport(user: TestUser) {
  return user.api.get('/me/export').expect(200);
}

async function listTablesWithColumn(columnPattern: string) {
  const { rows } = await server.database.execute<{ name: string }>(sql`
    select distinct table_name as name from information_schema.columns
    where table_schema = 'public' and column_name like ${columnPattern}`);
  return rows.map(({ name }) => name);
}

/** Searches every column of every table. */
async function listTablesContaining(text: string) {
  const searches = (await listTablesWithColumn('%')).map(
    name =>
      sql`select ${name} as name from ${sql.identifier(name)} entry where strpos(entry::text, ${text}) > 0`,
  );
  const { rows } = await server.database.execute(sql.join(searches, sql` union `));
  return new Set(rows.map(({ name }) => name));
}

async function runPurgeJob() {
  await server.database.execute('delete from jobs');
  await server.app.get(AccountDeletionService).purgeDeletedAccounts();
}

describe('GET /me/export', () => {
  it('covers every table with a user id', async () => {
    const exportedNames = Object.values(EXPORTED_TABLES).map(({ table }) => getTableName(table));

    expect(new Set(exportedNames)).toEqual(new Set(await listTablesWithColumn('%user_id')));
  });

  it("holds the learner's data", async () => {
    const learner = await createLearnerWithHistory();

    const { body } = await getExport(learner);

    expect(accountExportSchema.parse(body)).toMatchObject({
      exportedAt: NOW,
      user: { email: learner.email },
      attempts: [{ itemId: item.id, answer: ['A'], isCorrect: true }],
      flashcards: [{ front: 'Niño, "5 µg"' }],
      purchases: [{ store: 'playStore', planId: 'pro_monthly' }],
    });
  });

  it('gives a review card its due date', async () => {
    const learner = await createLearner(server);
    await answerItems(learner, [item], { answer: WRONG_ANSWER });

    const { body } = await getExport(learner);

    expect(body.reviewCards).toMatchObject([
      { cardId: item.id, dueAt: '2027-01-12T19:30:24.533Z' },
    ]);
  });

  it('holds no token hash', async () => {
    const user = await createUser(server);
    const [token] = await server.database
      .select()
      .from(authTokens)
      .where(eq(authTokens.userId, user.id));

    expect((await getExport(user)).text).not.toContain(token?.tokenHash);
  });

  it('holds no purchase token', async () => {
    const learner = await createLearnerWithHistory();

    expect((await getExport(learner)).text).not.toContain(learner.purchaseToken);
  });

  it("holds none of another user's rows", async () => {
    await createLearnerWithHistory();

    const { body } = await getExport(await createUser(server));

    expect(Object.values(body).filter(Array.isArray).flat()).toEqual([body.signIns[0]]);
  });

  it('holds each of 300 attempts with one timestamp once', async () => {
    const learner = await createLearner(server);
    await Promise.all(Array.from({ length: 3 }, () => answerItems(learner, Array(100).fill(item))));

    const { body } = await getExport(learner);

    expect(body.attempts).toHaveLength(300);
  });

  it('fails instead of ending with a partial document', async () => {
    const learner = await createLearnerWithHistory();
    vi.spyOn(server.app.get(AccountRepository), 'listCardStates').mockRejectedValueOnce(
      new Error('Query failed'),
    );

    await expect(getExport(learner)).rejects.toBeInstanceOf(Error);
  });
});

describe('DELETE /me', () => {
  it('revokes access at once', async () => {
    const user = await createUser(server);

    await user.api.delete('/me').expect(204);

    expect(await user.api.get('/me/export')).toHaveProperty('status', 401);
  });

  it('frees the address for a new account', async () => {
    const user = await createUser(server);
    await user.api.delete('/me').expect(204);

    const newUser = await server.app.get(UsersRepository).findOrCreateUser(user.email, NOW);

    expect(newUser.id).not.toBe(user.id);
  });

  it.each(['id', 'email'] as const)(
    "leaves the user's %s in no table after the purge",
    async field => {
      const learner = await createLearnerWithHistory();
      await learner.api.delete('/me').expect(204);

      await runPurgeJob();

      expect(await listTablesContaining(learner[field])).toEqual(new Set());
    },
  );

  it("leaves another user's rows after the purge", async () => {
    const learner = await createLearnerWithHistory();
    await (await createUser(server)).api.delete('/me').expect(204);

    await runPurgeJob();

    expect(await listTablesContaining(learner.id)).toContain('attempts');
  });
});
