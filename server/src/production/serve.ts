import { isIPv6 } from 'node:net';
import { createLdapDirectory } from '../outside/ldap';
import { createPortal } from '../outside/portal';
import { createPush } from '../outside/push';
import { realClock } from '../platform/clock';
import { openPostgres } from '../platform/database/postgres';
import { listen } from '../platform/http/listen';
import { pages } from '../platform/http/pages';
import { createLog } from '../platform/log';
import { stopOnSignal } from '../platform/shutdown';
import { createService } from '../server';
import { readConfiguration } from './configuration';
import { loadEnvironment } from './environment';
import { logRequests } from './requestLog';

export async function serve({ apiOnly }: { apiOnly?: boolean }) {
  const { settings, ldap, portal, push, host, ...configuration } = readConfiguration(loadEnvironment());
  const log = createLog(configuration.logLevel);
  const service = createService({
    settings,
    db: await openPostgres(configuration.databaseUrl, 'production', log),
    clock: realClock,
    log,
    directory: createLdapDirectory(ldap, log),
    portal: createPortal(portal.url, portal.token),
    push: createPush(push.url, push.token),
  });

  const { server, port } = await listen(configuration.port, host);
  server.on('request', logRequests(log));
  service.attach(server, { extras: apiOnly ? [] : [pages()] });
  stopOnSignal(async () => {
    log.info('Stopping');
    await service.stop();
    log.info('Stopped');
  });
  log.info({ url: `http://${isIPv6(host) ? `[${host}]` : host}:${port}` }, 'Listening');
}
