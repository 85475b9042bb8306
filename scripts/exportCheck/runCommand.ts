import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const execFileAsync = promisify(execFile);

/** Returns the standard output of `command`, and rejects if it fails. */
export async function runCommand(
  command: string,
  args: string[],
  environment: Record<string, string> = {}
): Promise<string> {
  const { stdout } = await execFileAsync(command, args, {
    env: { ...process.env, ...environment },
    maxBuffer: Infinity,
  });
  return stdout;
}
