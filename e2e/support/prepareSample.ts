import { scratchFolder } from '../../server/src/testing/processes';
import { launchDemo } from './demo';

/** Loads the sample university once. Each test then starts from a copy of its folder. */
export default async function prepareSample() {
  const folder = scratchFolder('sample');
  await (await launchDemo(folder.path)).stop();
  process.env.E2E_SAMPLE_FOLDER = folder.path;
  return folder.remove;
}
