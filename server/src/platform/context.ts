import type { Logger } from 'pino';
import type { Directory } from '../outside/directory';
import type { Portal } from '../outside/portal';
import type { Push } from '../outside/push';
import type { Clock } from './clock';
import type { Database } from './database/types';
import type { Endpoint } from './http/endpoint';
import type { Job } from './jobs';
import type { Settings } from './settings';

/** All that a feature may reach. */
export interface Context {
  settings: Settings;
  db: Database;
  clock: Clock;
  log: Logger;
  directory: Directory;
  portal: Portal;
  push: Push;
  /** Aborted when the process starts to stop, so that waits end early. */
  stopping: AbortSignal;
}

export type Feature = (context: Context) => {
  endpoints: Endpoint[];
  /** Work that falls due with time. The server runs each every few seconds, and when the demo's clock moves. */
  jobs?: Job[];
};
