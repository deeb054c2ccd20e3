import { clientAddress, visitorAddress } from '../client';

const forwardedFor = (hops) => ({ headers: { 'x-forwarded-for': hops } });

test('entries that a client adds itself do not change its address', () => {
  expect(clientAddress(forwardedFor('192.0.2.1, 192.0.2.2, 203.0.113.9'))).toBe('203.0.113.9');
});

test.each(['2001:db8::1', '2001:db8:0:0:a:b:c:d', '2001:db8::a:b:c:d'])(
  '%s counts as its /64 network',
  (address) => {
    expect(clientAddress(forwardedFor(address))).toBe('2001:db8:0:0::/64');
  },
);

test('the visitor behind Hosting is the entry before its own', () => {
  expect(visitorAddress(forwardedFor('192.0.2.1, 192.0.2.2, 203.0.113.9'))).toBe('192.0.2.2');
});

test('a direct visitor is the client', () => {
  expect(visitorAddress(forwardedFor('203.0.113.9'))).toBe('203.0.113.9');
});
