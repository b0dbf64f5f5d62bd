import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { getItem } from '../support/items.ts';
import { getProgress } from '../support/progress.ts';
import { NOW } from '../support/test-clock.ts';
import { startTestServer } from '../support/test-server.ts';
import { createUser, type TestUser } from '../support/users.ts';

const server = await startTestServer();
const { id: itemId } = await getItem(server);

function saveBookmark(user: TestUser, isBookmarked: boolean, updatedAt = NOW) {
  return user.api.put(`/bookmarks/${itemId}`).send({ isBookmarked, updatedAt }).expect(204);
}

describe('PUT /bookmarks/:itemId', () => {
  it('syncs a bookmark with its exam', async () => {
    const user = await createUser(server);

    await saveBookmark(user, true);

    expect((await getProgress(user)).bookmarks).toEqual([
      { itemId, examId: 'nursing', updatedAt: NOW },
    ]);
  });

  it.each([
    ['syncs a later removal', '2027-01-10T13:00:00Z', [itemId]],
    ['ignores an earlier removal', '2027-01-10T11:00:00Z', []],
  ])('%s', async (_description, updatedAt, expectedIds) => {
    const user = await createUser(server);
    await saveBookmark(user, true);

    await saveBookmark(user, false, updatedAt);

    expect((await getProgress(user)).deletedBookmarkItemIds).toEqual(expectedIds);
  });

  it("does not change another user's bookmark", async () => {
    const user = await createUser(server);
    await saveBookmark(user, true);

    await saveBookmark(await createUser(server), false);

    expect((await getProgress(user)).bookmarks).toHaveLength(1);
  });

  it('does not find an unknown item', async () => {
    const user = await createUser(server);

    const response = await user.api
      .put(`/bookmarks/${randomUUID()}`)
      .send({ isBookmarked: true, updatedAt: NOW });

    expect(response.status).toBe(404);
  });
});
