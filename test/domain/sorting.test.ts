import fc from 'fast-check';
import { createIncrementalSorter, sortNewestFirst } from '../../src/domain/sorting';

test('records sort by instant, not by clock time', () => {
  const [tokyo, losAngeles] = ['2027-03-10T08:00:00+09:00', '2027-03-09T20:00:00-08:00'];
  expect(sortNewestFirst([losAngeles, tokyo], timestamp => timestamp)).toEqual([losAngeles, tokyo]);
});

test('the incremental sorter agrees with a full sort after any sequence of splices', () => {
  const getTimestamp = record => record.timestamp;
  const spliceArbitrary = fc.record({
    start: fc.nat(8),
    deleteCount: fc.constantFrom(0, 0, 1, 1, 2),
    timestamps: fc.array(
      fc.constantFrom(
        '2027-01-01T09:00:00Z',
        '2027-01-01T18:00:00+09:00',
        '2027-01-01T12:00:00Z',
        '2026-06-01T09:00:00Z',
      ),
      { maxLength: 2 },
    ),
  });

  fc.assert(
    fc.property(fc.array(spliceArbitrary, { minLength: 30, maxLength: 60 }), splices => {
      const sortIncrementally = createIncrementalSorter(getTimestamp);
      let records = [];
      let nextId = 0;
      for (const { start, deleteCount, timestamps } of splices) {
        records = records.toSpliced(
          start,
          deleteCount,
          ...timestamps.map(timestamp => ({ id: nextId++, timestamp })),
        );
        expect(sortIncrementally(records)).toEqual(sortNewestFirst(records, getTimestamp));
      }
    }),
  );
});
