// An endpoint names the addresses that the import fetches. These rules keep one on the internet
// from pointing it at services inside the council's network.
import { lookup } from 'node:dns/promises';
import ipaddr from 'ipaddr.js';
import { FetchFailed } from './FetchFailed.js';

/** From the outside in. An endpoint may name addresses in its own zone and in those before it. */
const ZONES = ['public', 'private', 'loopback'];

// Any other range, such as the link-local one, is never fetched.
const ZONE_OF_RANGE = {
  unicast: 'public',
  private: 'private',
  uniqueLocal: 'private',
  carrierGradeNat: 'private',
  loopback: 'loopback',
};

const zoneOf = (address) => ZONE_OF_RANGE[ipaddr.process(address).range()];

/** A name with several addresses gets no more trust than the most public of them. */
export const outermostZone = (addresses) =>
  ZONES.find((zone) => addresses.map(zoneOf).includes(zone)) ?? 'public';

export const mayReach = (endpointZone, address) =>
  ZONES.slice(0, ZONES.indexOf(endpointZone) + 1).includes(zoneOf(address));

/** The IP addresses behind an http or https address. */
export async function resolveAddresses(url) {
  if (!/^https?:\/\//i.test(url) || !URL.canParse(url)) {
    throw new FetchFailed(url, 'is not an address that starts with https:// or http://');
  }
  const host = new URL(url).hostname.replace(/^\[|\]$/g, '');
  return (await lookup(host, { all: true })).map(({ address }) => address);
}

export async function resolveAllowedAddresses(url, endpointZone) {
  const addresses = await resolveAddresses(url);
  const allowed = addresses.filter((address) => mayReach(endpointZone, address));
  if (allowed.length === 0) {
    throw new FetchFailed(url, 'leads to an internal address, which this endpoint may not name');
  }
  return allowed;
}

/** A link as an absolute address. One that makes no sense is left for the fetch to refuse. */
export const absoluteUrl = (link, base) => URL.parse(link, base)?.href ?? link;
