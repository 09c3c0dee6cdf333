import { MemoryStorage } from '../../../test/memoryStorage';
import { LocalDatabase } from '../../sync/localDatabase';

let storage: MemoryStorage;
let database: LocalDatabase;

beforeEach(async () => {
  storage = new MemoryStorage();
  database = await LocalDatabase.open(storage);
});

test('changes made in one synchronous block are stored in one batch', async () => {
  const setMany = jest.spyOn(storage, 'setMany');

  database.getCollection('first').set('a', 1);
  database.getCollection('second').set('b', 2);
  await database.flush();

  expect(setMany.mock.calls).toEqual([[{ 'first:a': '1', 'second:b': '2' }]]);
});

test('a batch that the storage refuses sets hasWriteError', async () => {
  storage.isFull = true;
  database.getCollection('items').set('a', 1);

  await expect(database.flush()).rejects.toThrow('full');

  expect(database.status.getState().hasWriteError).toBe(true);
});

test('a refused batch is stored with the next one', async () => {
  const items = database.getCollection('items');
  storage.isFull = true;
  items.set('a', 1);
  await Promise.allSettled([database.flush()]);

  storage.isFull = false;
  items.set('b', 2);
  await database.flush();

  expect(Object.fromEntries(storage.values)).toEqual({
    'items:a': '1',
    'items:b': '2',
  });
});

test('a removal holds when the process ends before removeMany', async () => {
  const items = database.getCollection('items');
  items.set('a', 1);
  await database.flush();
  jest
    .spyOn(storage, 'removeMany')
    .mockRejectedValueOnce(new Error('process killed'));
  items.remove('a');
  await Promise.allSettled([database.flush()]);

  const reopenedItems = (await LocalDatabase.open(storage)).getCollection(
    'items',
  );

  expect(await reopenedItems.read('a')).toBeNull();
  expect(reopenedItems.listIds()).toEqual([]);
});

test('a change after close is not stored', async () => {
  await database.close();

  database.getCollection('items').set('a', 1);
  await database.flush();

  expect(storage.values.size).toBe(0);
});
