import { compare, validate } from 'compare-versions';

export const SERVER_VERSION = '1.0.0';
export const OLDEST_SUPPORTED_SERVER = '1.0.0';

/** Compares number by number, so 1.10.0 is later than 1.9.0. What is no version is too old. */
export function isAtLeast(version, minimum) {
  return validate(version) && validate(minimum) && compare(version, minimum, '>=');
}
