import { expect, test } from 'vitest';

import { listGridRows } from './gridRows';

const buildItems = (days) => days.map((day) => ({ day }));

test('each month starts with a heading and a new row', () => {
  const items = buildItems(['2027-01-08', '2027-01-08', '2027-01-02', '2026-12-31']);

  const rowShapes = listGridRows(items, 2).map((row) => [row.type, row.items.length]);

  expect(rowShapes).toEqual([
    ['heading', 3],
    ['tiles', 2],
    ['tiles', 1],
    ['heading', 1],
    ['tiles', 1],
  ]);
});

test('a month has one heading when travel has put its days out of order', () => {
  const rows = listGridRows(buildItems(['2026-12-31', '2027-01-01', '2026-12-31']), 3);
  expect(rows.filter(({ type }) => type === 'heading')).toHaveLength(2);
});
