import { isIP } from 'node:net';
import { AndFilter, Client, EqualityFilter, ResultCodeError, type Entry, type Filter } from 'ldapts';
import type { Logger } from 'pino';
import { Refusal } from '../platform/errors';
import type { Directory } from './directory';

export interface LdapSettings {
  url: string;
  baseDn: string;
  usernameAttribute: string;
  /** A condition that an account must also meet. */
  filter?: Filter;
  /** Who searches. Without one, the search is anonymous. */
  searcher?: { dn: string; password: string };
  /** The authorities to trust, in PEM, in place of Node's. */
  ca?: string;
  /** For connecting, and for each operation, in milliseconds. */
  timeout: number;
}

// The result codes of a wrong password, and of an account that is locked, disabled or has no password.
const REFUSED_BINDS = new Set([19, 48, 49, 53]);

function connectTo({ url, ca, timeout }: LdapSettings) {
  const { protocol, hostname } = new URL(url);
  const servername = isIP(hostname.replace(/[[\]]/g, '')) ? undefined : hostname;
  const tlsOptions = protocol === 'ldaps:' ? { ca, servername } : undefined;
  return new Client({ url, timeout, connectTimeout: timeout, tlsOptions });
}

/**
 * A directory finds "ana" for "ａｎａ" too, and for any alias of her entry. Each such spelling would get its
 * own count of wrong passwords, and could be someone else's username in the staff list.
 */
function isNamedOnly({ dn: _dn, ...attributes }: Entry, username: string) {
  const names = Object.values(attributes).flat();
  return names.length === 1 && String(names[0]).toLowerCase() === username;
}

async function findAccount(client: Client, settings: LdapSettings, username: string) {
  const { baseDn, usernameAttribute: attribute, filter, searcher } = settings;
  if (searcher) await client.bind(searcher.dn, searcher.password);
  // The username travels as a value and is never parsed as a filter, so no character in it is special.
  const named = new EqualityFilter({ attribute, value: username });
  const { searchEntries } = await client.search(baseDn, {
    filter: filter ? new AndFilter({ filters: [named, filter] }) : named,
    attributes: [attribute],
    sizeLimit: 2,
  });
  const [entry, ...others] = searchEntries;
  return entry && others.length === 0 && isNamedOnly(entry, username) ? entry.dn : undefined;
}

async function canBind(client: Client, dn: string, password: string) {
  try {
    await client.bind(dn, password);
    return true;
  } catch (error) {
    if (error instanceof ResultCodeError && REFUSED_BINDS.has(error.code)) return false;
    throw error;
  }
}

/** Searches for the account, then binds as it. Each check has its own connection, so none goes stale. */
export const createLdapDirectory = (settings: LdapSettings, log: Logger): Directory => ({
  async verify(username, password) {
    // With no password, a bind succeeds as anonymous. Some servers read a password only up to a NUL.
    if (password === '' || password.includes('\0')) return false;
    const client = connectTo(settings);
    try {
      const dn = await findAccount(client, settings, username);
      return dn !== undefined && (await canBind(client, dn, password));
    } catch (error) {
      log.error({ err: error }, 'The directory could not be asked');
      throw new Refusal('directory_unavailable');
    } finally {
      // The answer is known by now, so the goodbye may neither delay nor change it.
      client.unbind().catch(() => undefined);
    }
  },
});
