import { createInterface } from 'node:readline';
import bcrypt from 'bcryptjs';
import { SetupError } from '../platform/errors';

const MIN_LENGTH = 12;

/** Asks twice on a terminal, without echo, or else takes the first line of standard input. */
export async function readNewPassword() {
  const terminal = Boolean(process.stdin.isTTY);
  // It has no output, so nothing that is typed is shown.
  const input = createInterface({ input: process.stdin, terminal, historySize: 0 });
  const lines = input[Symbol.asyncIterator]();
  async function ask(prompt: string) {
    if (terminal) process.stderr.write(prompt);
    const line = await lines.next();
    if (terminal) process.stderr.write('\n');
    if (line.done) throw new SetupError('No password was given.');
    return line.value;
  }

  try {
    const password = await ask('Password: ');
    if ([...password].length < MIN_LENGTH) {
      throw new SetupError(`The password needs at least ${MIN_LENGTH} characters.`);
    }
    if (bcrypt.truncates(password)) {
      throw new SetupError('The password is longer than 72 bytes, and bcrypt would ignore the rest.');
    }
    if (terminal && password !== (await ask('Again: '))) throw new SetupError('The passwords differ.');
    return password;
  } finally {
    input.close();
  }
}
