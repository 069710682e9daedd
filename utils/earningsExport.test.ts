import { ensureByteOrderMark } from './earningsExport';

it('restores a byte order mark that decoding dropped', () => {
  expect(ensureByteOrderMark('Date')).toBe('\uFEFFDate');
});

it('adds no second byte order mark', () => {
  expect(ensureByteOrderMark('\uFEFFDate')).toBe('\uFEFFDate');
});
