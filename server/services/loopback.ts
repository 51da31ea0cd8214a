import { BlockList, isIPv6 } from 'node:net';

const addresses = new BlockList();
addresses.addSubnet('127.0.0.0', 8);
addresses.addAddress('::1', 'ipv6');

/** Takes a name or an address, bare or as a URL has it. Nothing is looked up. */
export const isLoopback = (host: string): boolean => {
  const bare = host.replace(/^\[(.*)\]$/, '$1').toLowerCase();
  return (
    bare === 'localhost' ||
    addresses.check(bare, isIPv6(bare) ? 'ipv6' : 'ipv4')
  );
};
