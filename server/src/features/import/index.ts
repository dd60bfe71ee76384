import { importRoutes } from '@university-staff/core/import';
import type { Feature } from '../../platform/context';
import { handle } from '../../platform/http/endpoint';
import { importFiles } from './importFiles';
import { receiveFiles } from './upload';

export { readPaths } from './disk';
export type { ImportFile } from './files';
export type { ImportOptions } from './importFiles';
export { describeOutcome } from './outcome';
export { WEEKDAY_NAMES } from './wording/records';
export { importFiles };

export const termImport: Feature = ({ db, clock, settings: { timeZone } }) => {
  // Imports wait here for their turn, where they hold neither parsed rows nor a database connection.
  let latest: Promise<unknown> = Promise.resolve();
  return {
    endpoints: [
      handle(importRoutes.run, async ({ query, request, response }) => {
        const files = await receiveFiles(request, response);
        const report = latest.then(() => importFiles({ db, clock, timeZone }, files, query));
        latest = report.catch(() => undefined);
        return report;
      }),
    ],
  };
};
