import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import express from 'express';
import { FilterParser } from 'ldapts';
import { z } from 'zod';
import { readWith } from './environment';

const MIN_SECRET_LENGTH = 32;
const MIN_SECRET_VARIETY = 10;
const EXAMPLE_WORDS = /change.?me|example|password|secret/i;
const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

export const Secret = z
  .string()
  .refine(
    (text) =>
      text.length >= MIN_SECRET_LENGTH &&
      new Set(text).size >= MIN_SECRET_VARIETY &&
      !EXAMPLE_WORDS.test(text),
    `is weak: it needs ${MIN_SECRET_LENGTH} or more random characters, as from "openssl rand -hex 32"`,
  );

export function numberFrom(min: number, max: number, { whole = true } = {}) {
  const message = `must be a ${whole ? 'whole ' : ''}number from ${min} to ${max}`;
  return z.coerce
    .number(message)
    .refine((value) => value >= min && value <= max && (!whole || Number.isInteger(value)), message);
}

/** Passwords and tokens travel to these addresses, so only loopback may go without TLS. */
export const secureUrl = (scheme: 'http' | 'ldap') =>
  readWith(
    `must start with ${scheme}s://, or with ${scheme}:// on loopback, and hold no password`,
    (text) => {
      const { protocol, hostname, username, password } = new URL(text);
      const isSecure = protocol === `${scheme}s:` || (protocol === `${scheme}:` && LOOPBACK.test(hostname));
      return isSecure && hostname && !username && !password ? text.trim().replace(/\/+$/, '') : undefined;
    },
  );

export const Origins = readWith(
  'must list origins such as https://portal.example.edu, between commas',
  (text) => {
    const urls = text.split(',').map((item) => new URL(item));
    const isOrigin = ({ href, origin }: URL) => /^https?:\/\/[^*]+$/.test(origin) && href === `${origin}/`;
    return urls.every(isOrigin) ? urls.map(({ origin }) => origin) : undefined;
  },
);

export const TrustedProxies = readWith(
  'must be the number of proxies in front, or their addresses between commas',
  (text) => {
    const trusted = /^\d+$/.test(text) ? Number(text) : text;
    // Express throws on what it cannot read. That includes "true", which would let callers name any address.
    express().set('trust proxy', trusted);
    return trusted;
  },
);

export const LdapFilter = readWith('must be a filter such as (objectClass=person)', (text) =>
  FilterParser.parseString(text),
);

export const CertificateFile = readWith('must name a readable file of PEM certificates', (path) => {
  const pem = readFileSync(path, 'utf8');
  return new X509Certificate(pem) && pem;
});
