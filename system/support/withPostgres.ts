// Runs a command beside a PostgreSQL of its own, whose address it gets in TEST_DATABASE_URL.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startCluster } from '../../server/src/testing/cluster';

const [command, ...args] = process.argv.slice(2);
const cluster = await startCluster({ fsync: 'off', max_connections: 300 });
const child = spawn(command, args, {
  stdio: 'inherit',
  env: { ...process.env, TEST_DATABASE_URL: cluster.url },
});
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => child.kill(signal));
const [code] = await once(child, 'exit');
await cluster.stop();
process.exitCode = code ?? 1;
