import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** The subject of per-address rate limits. An IPv6 client controls its whole /64 network. */
export function getClientAddress({ ip }: Pick<FastifyRequest, 'ip'>): string {
  if (!ipaddr.IPv6.isValid(ip)) return ip;
  const address = ipaddr.IPv6.parse(ip);
  return address.isIPv4MappedAddress()
    ? address.toIPv4Address().toString()
    : address.parts.slice(0, 4).join(':');
}
