import { buildList } from '../../../../test/support/buildPlace';
import { listsCache } from '../listsCache';

const list = buildList({ placeIds: ['a', 'b', 'c'] });

describe.each([
  [{ type: 'addPlaceToList', placeId: 'd' }, ['a', 'b', 'c', 'd']],
  [{ type: 'removePlaceFromList', placeId: 'b' }, ['a', 'c']],
  [{ type: 'movePlaceInList', placeId: 'a', index: 1 }, ['b', 'a', 'c']],
  [{ type: 'movePlaceInList', placeId: 'unlisted', index: 0 }, ['a', 'b', 'c']],
  [{ type: 'deletePlace', placeId: 'c' }, ['a', 'b']],
  [{ type: 'createList', newId: list.id }, ['a', 'b', 'c']],
])('the write %j', (fields, expectedPlaceIds) => {
  const applyWrite = lists => listsCache.applyWrite(lists, { listId: list.id, ...fields });

  it(`leaves the places ${expectedPlaceIds}`, () => {
    expect(applyWrite([list])).toEqual([{ ...list, placeIds: expectedPlaceIds }]);
  });

  it('is idempotent', () => {
    expect(applyWrite(applyWrite([list]))).toEqual(applyWrite([list]));
  });
});
