import * as v from 'valibot';
import { DNS_NAME_MAX_LENGTH } from '../constants/limits';
import { ipv4Schema } from '../types/primitives';
import type { DnsServer } from '../types/vpn';

export type DnsForm = Record<keyof DnsServer, string>;
type DnsFormErrors = Partial<DnsForm>;

interface DnsFormResult {
  /** Null when `errors` has an entry. */
  server: DnsServer | null;
  errors: DnsFormErrors;
}

const TUNNEL_ADDRESSES = ['192.0.2.1', '192.0.2.2'];

/** Zero-width and text direction characters, which pasted text can carry. */
const INVISIBLE_PATTERN = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** The digit zero of Arabic, Persian, Devanagari and Bengali number keyboards. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6];

/** Returns any other character unchanged. */
function toAsciiDigit(character: string): string {
  const offsets = ZERO_CODE_POINTS.map(zero => character.charCodeAt(0) - zero);
  return String(offsets.find(offset => offset >= 0 && offset <= 9) ?? character);
}

/** Some number keyboards have no dot, and East Asian keyboards type full-width characters. */
function normalizeAddress(text: string): string {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_PATTERN, '')
    .replace(/\D/g, toAsciiDigit)
    .replace(/\s*[.,。\u066b]\s*/g, '.')
    .trim();
}

/** True until the fourth number begins. */
export function isIncompleteAddress(text: string): boolean {
  return /^(\d+\.){0,2}(\d+\.?)?$/.test(normalizeAddress(text));
}

function findSyntaxError(address: string): string | undefined {
  const octets = address.split('.');
  if (v.is(ipv4Schema, address)) {
    return undefined;
  }
  if (/^[\d.]+[:#]\d+$/.test(address)) {
    return 'Leave out the port. Port 53 is always used.';
  }
  if (/[a-z:]/i.test(address)) {
    return 'Use an IPv4 address, not a name or an IPv6 address.';
  }
  if (octets.length !== 4 || !octets.every(octet => /^\d+$/.test(octet))) {
    return 'Enter four numbers with dots between them.';
  }
  if (octets.some(octet => Number(octet) > 255)) {
    return 'Each number must be from 0 to 255.';
  }
  return 'Remove the leading zeros.';
}

function findReservedRangeError(address: string): string | undefined {
  const firstOctet = Number(address.split('.')[0]);
  if (firstOctet === 0) {
    return 'An address that starts with 0 isn’t a server.';
  }
  if (firstOctet === 127) {
    return 'That is a loopback address: it points at this phone.';
  }
  if (address === '255.255.255.255') {
    return 'That is the broadcast address, not a server.';
  }
  if (firstOctet >= 240) {
    return 'That address is reserved, so no server can have it.';
  }
  if (firstOctet >= 224) {
    return 'That is a multicast address, not a server.';
  }
  return TUNNEL_ADDRESSES.includes(address) ? 'Net Optimizer itself uses that address.' : undefined;
}

function findAddressError(address: string): string | undefined {
  return findSyntaxError(address) ?? findReservedRangeError(address);
}

function findSecondaryError(secondary: string, primary: string): string | undefined {
  const duplicateError = 'Same as the primary address. Change it or leave it empty.';
  return findAddressError(secondary) ?? (secondary === primary ? duplicateError : undefined);
}

export function isSameName(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase();
}

function findNameError(name: string, otherNames: string[]): string | undefined {
  if (name.replace(INVISIBLE_PATTERN, '').trim() === '') {
    return 'Enter a name.';
  }
  if (Array.from(name).length > DNS_NAME_MAX_LENGTH) {
    return `Use ${DNS_NAME_MAX_LENGTH} characters or fewer.`;
  }
  const isDuplicate = otherNames.some(other => isSameName(other, name));
  return isDuplicate ? 'Another server has this name.' : undefined;
}

export function validateDnsForm(form: DnsForm, otherNames: string[]): DnsFormResult {
  const name = form.name.normalize('NFC').replace(/\s+/g, ' ').trim();
  const primary = normalizeAddress(form.primary);
  const secondary = normalizeAddress(form.secondary) || null;
  const errors: DnsFormErrors = {
    name: findNameError(name, otherNames),
    primary: primary === '' ? 'Enter the primary address.' : findAddressError(primary),
    secondary: secondary === null ? undefined : findSecondaryError(secondary, primary),
  };
  const isValid = Object.values(errors).every(error => error === undefined);
  return { server: isValid ? { name, primary, secondary } : null, errors };
}
