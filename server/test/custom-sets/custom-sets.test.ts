import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buildCustomSet, saveCustomSet } from '../support/custom-sets.ts';
import { getProgress } from '../support/progress.ts';
import { NOW } from '../support/test-clock.ts';
import { startTestServer } from '../support/test-server.ts';
import { createUser, grantPro } from '../support/users.ts';

const server = await startTestServer();

describe('custom sets', () => {
  it('syncs a saved set', async () => {
    const user = await createUser(server);

    const id = await saveCustomSet(user);

    expect((await getProgress(user)).customSets).toEqual([{ id, ...buildCustomSet() }]);
  });

  it.each([
    [10, false, 204],
    [11, false, 403],
    [50, true, 204],
    [51, true, 422],
    [4, true, 422],
  ])('answers a count of %i with isPro %s with %i', async (count, isPro, expectedStatus) => {
    const user = await createUser(server, { isPro });

    const response = await user.api
      .put(`/custom-sets/${randomUUID()}`)
      .send(buildCustomSet({ count }));

    expect(response.status).toBe(expectedStatus);
  });

  it.each([
    [30, 204],
    [31, 403],
  ])(
    'after Pro lapses answers a change from 30 to %i items with %i',
    async (count, expectedStatus) => {
      const user = await createUser(server, { isPro: true });
      const id = await saveCustomSet(user, { count: 30 });
      await grantPro(server, user.id, NOW);

      const response = await user.api
        .put(`/custom-sets/${id}`)
        .send(buildCustomSet({ name: 'Renamed', count }));

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('stores a set of 30 items that was built with Pro and arrives after Pro lapsed', async () => {
    const user = await createUser(server, { isPro: true });
    await grantPro(server, user.id, NOW);

    const id = await saveCustomSet(user, { count: 30, updatedAt: '2027-01-10T11:00:00.000Z' });

    expect((await getProgress(user)).customSets).toMatchObject([{ id, count: 30 }]);
  });

  it('keeps a set deleted when a late edit arrives', async () => {
    const user = await createUser(server);
    const id = await saveCustomSet(user);
    await user.api.delete(`/custom-sets/${id}`).expect(204);

    await saveCustomSet(user, { updatedAt: '2027-02-01T00:00:00Z' }, id);

    expect(await getProgress(user)).toMatchObject({ customSets: [], deletedCustomSetIds: [id] });
  });

  it.each(['put', 'delete'] as const)("does not %s another user's set", async method => {
    const id = await saveCustomSet(await createUser(server));
    const otherUser = await createUser(server);

    expect(await otherUser.api[method](`/custom-sets/${id}`).send(buildCustomSet())).toHaveProperty(
      'status',
      404,
    );
  });
});
