import fc from 'fast-check';

import { createMemoryStorage } from '../../../test/createMemoryStorage';
import { openStateStorage } from './stateStorage';

const FORMAT = { splitDepths: { cards: 2 }, migrations: [] };

async function createStorageWith(tree) {
  const storage = createMemoryStorage();
  const stateStorage = await openStateStorage(storage, FORMAT);
  await stateStorage.saveTree(tree);
  return { storage, stateStorage };
}

async function readTree(storage, format = FORMAT) {
  return (await openStateStorage(storage, format)).initialTree;
}

it('loads the last of any sequence of saved trees', async () => {
  const key = fc.constantFrom('a', 'b', 'a/b', '0', '%');
  const { value } = fc.letrec(getArbitrary => ({
    value: fc.oneof(
      { maxDepth: 4 },
      fc.constantFrom(null, '', '{}', 0, true),
      fc.array(getArbitrary('value'), { maxLength: 3 }),
      fc.dictionary(key, getArbitrary('value'), { noNullPrototype: true }),
    ),
  }));
  const property = fc.asyncProperty(value, value, async (firstValue, secondValue) => {
    const { storage, stateStorage } = await createStorageWith({ cards: firstValue });

    await stateStorage.saveTree({ cards: secondValue });

    expect(await readTree(storage)).toEqual({ cards: secondValue });
  });

  await fc.assert(property, { seed: 1, numRuns: 500 });
});

it('writes a change and a removal in one call, and no unchanged row', async () => {
  const unchangedCard = { front: 'Lithium' };
  const { storage, stateStorage } = await createStorageWith({
    cards: { a: unchangedCard, b: 1, c: 1 },
  });
  const setMany = jest.spyOn(storage, 'setMany');

  await stateStorage.saveTree({ cards: { a: unchangedCard, b: 2 } });

  expect(setMany.mock.calls).toEqual([[{ 'cards/b': '2', 'cards/c': '' }]]);
});

it('keeps a removal when the process ends before its tombstone is deleted', async () => {
  const { storage, stateStorage } = await createStorageWith({ cards: { a: 1, b: 1 } });
  jest.spyOn(storage, 'removeMany').mockResolvedValue();

  await stateStorage.saveTree({ cards: { a: 1 } });

  expect(await readTree(storage)).toEqual({ cards: { a: 1 } });
});

it('includes the changes of a failed write in the next one', async () => {
  const { storage, stateStorage } = await createStorageWith({ cards: {} });
  jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('Disk full'));
  await stateStorage.saveTree({ cards: { a: 1 } }).catch(() => undefined);

  await stateStorage.saveTree({ cards: { a: 1, b: 1 } });

  expect(await readTree(storage)).toEqual({ cards: { a: 1, b: 1 } });
});

describe('format versions', () => {
  const NEXT_FORMAT = {
    splitDepths: { flashcards: 1 },
    migrations: [({ cards }) => ({ flashcards: cards })],
  };

  it('migrates an earlier version once', async () => {
    const { storage } = await createStorageWith({ cards: { a: { front: 'Lithium' } } });
    await openStateStorage(storage, NEXT_FORMAT);

    expect(await readTree(storage, NEXT_FORMAT)).toEqual({
      flashcards: { a: { front: 'Lithium' } },
    });
  });

  it('refuses a later version', async () => {
    const storage = createMemoryStorage();
    await openStateStorage(storage, NEXT_FORMAT);

    await expect(readTree(storage)).rejects.toThrow('Stored formatVersion 2 is newer than 1');
  });
});
