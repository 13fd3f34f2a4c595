import ipaddr from 'ipaddr.js';

/** False for loopback, private, link-local and every other special range, also when wrapped in IPv6. */
export function isPublicAddress(address: string): boolean {
  const parsed = ipaddr.process(address);
  const isGlobalIpv6 = () => parsed.match(ipaddr.parseCIDR('2000::/3'));
  return parsed.range() === 'unicast' && (parsed.kind() === 'ipv4' || isGlobalIpv6());
}
