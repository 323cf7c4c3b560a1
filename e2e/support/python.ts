import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const MAX_OUTPUT_BYTES = 100_000_000;

/** Runs a module of server/ and returns its standard output. Rejects with its error output. */
export async function runPythonModule(moduleName: string, ...args: string[]): Promise<Buffer> {
  const poetryArgs = ['-C', 'server', 'run', 'python', '-m', moduleName, ...args];
  const options = { encoding: 'buffer', maxBuffer: MAX_OUTPUT_BYTES } as const;
  return (await promisify(execFile)('poetry', poetryArgs, options)).stdout;
}
