import {formatRelativeDate, formatSize} from '../format';

const NOW = new Date(2027, 0, 8, 12, 0);

it.each([
    ['Just now', new Date(2027, 0, 8, 11, 59, 30)],
    ['2 min ago', new Date(2027, 0, 8, 11, 58)],
    ['3 h ago', new Date(2027, 0, 8, 8, 30)],
    ['Yesterday', new Date(2027, 0, 7, 23, 0)],
])('formats a recent date as "%s"', (expected, date) => {
    expect(formatRelativeDate(date.toISOString(), NOW)).toBe(expected);
});

it('formats a date from a clock that runs ahead as "Just now"', () => {
    expect(formatRelativeDate(new Date(2027, 0, 9).toISOString(), NOW)).toBe('Just now');
});

it('includes the year of a date in another year', () => {
    expect(formatRelativeDate(new Date(2026, 5, 1).toISOString(), NOW)).toContain('2026');
});

it.each([
    [1, '1 byte'],
    [1023, '1023 bytes'],
    [11674, '11.4 KB'],
    [2097152, '2 MB'],
])('formats %i bytes as "%s"', (byteCount, expected) => {
    expect(formatSize(byteCount)).toBe(expected);
});
