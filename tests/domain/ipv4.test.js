import { parseIpv4, parsePort } from '@domain/ipv4';

test.each([' 192.168.1.50 ', '192.168.001.050', '192,168,1,50', '192. 168. 1. 50'])(
  'parseIpv4 reads "%s" as 192.168.1.50',
  (text) => {
    expect(parseIpv4(text)).toBe('192.168.1.50');
  },
);

test.each([
  '',
  '300.1.1.1',
  '1.2.3',
  '1.2.3.4.5',
  '1.2.3.',
  '1.2.3.4:80',
  'router.local',
  '1.2.3.0004',
])('parseIpv4 rejects "%s"', (text) => {
  expect(parseIpv4(text)).toBeNull();
});

test.each([
  ['1', 1],
  [' 8080 ', 8080],
  ['65535', 65_535],
  ['0', null],
  ['65536', null],
  ['80.5', null],
  ['', null],
])('parsePort reads "%s" as %s', (text, expected) => {
  expect(parsePort(text)).toBe(expected);
});
