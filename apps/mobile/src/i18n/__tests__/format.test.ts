import { formatAge } from '../format';

const now = new Date('2027-03-20T12:00').getTime();

test.each([
  ['2027-03-20T12:05', 'Just now'],
  ['2027-03-20T11:59:30', 'Just now'],
  ['2027-03-20T11:01', '59m ago'],
  ['2027-03-19T12:30', '23h ago'],
  ['2027-03-17T06:00', '3d ago'],
  ['2027-03-01T12:00', 'Mar 1'],
  ['2026-12-31T12:00', 'Dec 31, 2026'],
])('%s reads "%s" at noon on 20 March 2027', (time, text) => {
  expect(formatAge(new Date(time).getTime(), now)).toBe(text);
});
