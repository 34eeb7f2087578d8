import { expect, it } from 'vitest';
import { getNetworkKey } from '../clientKey';

it.each([
  ['192.0.2.1', '192.0.2.1'],
  ['::ffff:192.0.2.1', '192.0.2.1'],
  ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2::/64'],
  ['2001:0DB8:0001:0002::9', '2001:db8:1:2::/64'],
  ['2001:db8::1', '2001:db8::/64'],
  ['fe80::1%eth0', 'fe80::/64'],
  ['unknown', 'unknown'],
  [undefined, ''],
])('getNetworkKey(%j) is %j', (ipAddress, expectedKey) => {
  expect(getNetworkKey(ipAddress)).toBe(expectedKey);
});
