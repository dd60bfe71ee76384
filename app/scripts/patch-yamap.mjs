// Runs after every install. React Native's codegen cannot read the union `FigureParams` in
// react-native-yamap-plus 5.5.0, which stops both native builds. Its native side takes a plain map.
import { readFileSync, renameSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const spec = createRequire(import.meta.url).resolve('react-native-yamap-plus/src/spec/NativeSearchModule.ts');
const source = readFileSync(spec, 'utf8');
const patched = source.replace('figure?: FigureParams', 'figure?: Object');

if (patched !== source) {
  // The installed file may be a hard link into a shared store, so it is replaced and not edited.
  writeFileSync(`${spec}.new`, patched);
  renameSync(`${spec}.new`, spec);
}
