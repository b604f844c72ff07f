// Every parameter is a canonical dotted IPv4 address; see parseIpv4.

const MAX_ADDRESS = 2 ** 32 - 1;
const LOOPBACK_OCTET = 127;
const FIRST_MULTICAST_OCTET = 224;

function toInteger(address) {
  return address.split('.').reduce((total, octet) => total * 256 + Number(octet), 0);
}

function countAddresses(mask) {
  return MAX_ADDRESS - toInteger(mask) + 1;
}

/** True for the contiguous masks /1 to /30, whose subnets have room for a host and a gateway. */
export function isUsableMask(mask) {
  return /^1{1,30}0+$/.test(toInteger(mask).toString(2).padStart(32, '0'));
}

export function isSameSubnet(firstAddress, secondAddress, mask) {
  return ((toInteger(firstAddress) ^ toInteger(secondAddress)) & toInteger(mask)) === 0;
}

/** False for a subnet's network and broadcast addresses, and for loopback and multicast ones. */
export function isHostAddress(address, mask) {
  const firstOctet = Number(address.split('.')[0]);
  if (firstOctet === 0 || firstOctet === LOOPBACK_OCTET) return false;
  if (firstOctet >= FIRST_MULTICAST_OCTET) return false;
  const hostNumber = toInteger(address) % countAddresses(mask);
  return hostNumber !== 0 && hostNumber !== countAddresses(mask) - 1;
}
