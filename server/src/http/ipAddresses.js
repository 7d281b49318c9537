import ipaddr from 'ipaddr.js';

const IPV6_NETWORK_PART_COUNT = 4;

/** Returns the rate-limit key of `ipAddress`. One IPv6 subscriber controls a whole /64. */
export function getNetworkKey(ipAddress) {
  // A trusted proxy can forward a value that is no address, such as "unknown".
  if (!ipaddr.isValid(ipAddress)) return String(ipAddress);

  const address = ipaddr.process(ipAddress);
  return address.kind() === 'ipv4'
    ? address.toString()
    : address.parts.slice(0, IPV6_NETWORK_PART_COUNT).join(':');
}
