import { mapHistory } from '../../src/features/workItems/detail/api/historyMappers';

function createUpdate(overrides) {
  return { id: 2, revisedBy: { id: 'maya' }, revisedDate: '9999-01-01T00:00:00Z', ...overrides };
}

function mapUpdate(overrides) {
  return mapHistory([createUpdate(overrides)], 'Storefront')[0];
}

const STATE_CHANGE = { 'System.State': { oldValue: 'New', newValue: 'Active' } };
const HYPERLINK = { rel: 'Hyperlink', url: 'https://a.example' };

test('lists the newest update first, and the first one as the creation', () => {
  const updates = [1, 2].map(id => createUpdate({ id, fields: STATE_CHANGE }));

  expect(mapHistory(updates, 'Storefront').map(entry => entry.changes)).toEqual([
    [{ kind: 'field', referenceName: 'System.State', oldValue: 'New', newValue: 'Active' }],
    [{ kind: 'created' }],
  ]);
});

test('omits an update that changed only internal fields', () => {
  const fields = {
    'System.Rev': { newValue: 2 },
    'Microsoft.VSTS.Common.StackRank': { newValue: 1000 },
    'WEF_0A_Kanban.Column': { newValue: 'Doing' },
  };

  expect(mapUpdate({ fields })).toBeUndefined();
});

test('dates an update by its changed date', () => {
  const fields = { ...STATE_CHANGE, 'System.ChangedDate': { newValue: '2026-03-04T05:06:07Z' } };

  expect(mapUpdate({ fields }).changedDate).toBe('2026-03-04T05:06:07Z');
});

test('gives no date to a link change whose revised date is in the year 9999', () => {
  expect(mapUpdate({ relations: { added: [HYPERLINK] } }).changedDate).toBeUndefined();
});

test('reports a lower comment count as a deleted comment', () => {
  const fields = { 'System.CommentCount': { oldValue: 2, newValue: 1 } };

  expect(mapUpdate({ fields }).changes).toEqual([{ kind: 'comment', action: 'removed' }]);
});
