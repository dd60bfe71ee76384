import { fileURLToPath } from 'node:url';

// This file is one folder below server/, as is the bundle, so the same paths serve both.
const fromRoot = (path: string) => fileURLToPath(new URL(`../../${path}`, import.meta.url));

export const paths = {
  manifest: fromRoot('package.json'),
  migrations: fromRoot('server/migrations'),
  demoPage: fromRoot('server/demo-page'),
  fonts: fromRoot('app/assets/fonts'),
  workbookReader: fromRoot('server/workers/readWorkbook.mjs'),
  webApp: fromRoot('app/dist'),
  console: fromRoot('console/dist'),
};
