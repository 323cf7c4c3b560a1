/** Starts the dev server and Expo, and stops both when either ends or on Ctrl-C. */
import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { setTimeout as delay } from 'node:timers/promises';
import { parseArgs } from 'node:util';

const LOOPBACK_HOST = '127.0.0.1';
const HEALTH_POLL_INTERVAL_MS = 250;
const TEST_LOGINS = 'test-admin, test-teacher, test-student, test-external, test-disabled';

const host = process.env.DEV_HOST || findLanAddress();
const apiUrl = `http://${host}:${process.env.PORT || 8000}`;
const expoPort = process.env.EXPO_PORT || '8081';
const childProcesses: ChildProcess[] = [];
let isStopping = false;

/** Returns the address under which a phone on the same network reaches this machine. */
function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal);
  return lanAddress?.address ?? LOOPBACK_HOST;
}

function startProcess(command: string, args: string[], variables: Record<string, string>): void {
  if (isStopping) return;
  const child = spawn(command, args, { stdio: 'inherit', env: { ...process.env, ...variables } });
  childProcesses.push(child);
  child.on('exit', (exitCode) => stopProcesses(exitCode ?? 1));
  child.on('error', (error) => {
    console.error(`Cannot run ${command}; see the README's prerequisites. (${error.message})`);
    stopProcesses(1);
  });
}

function stopProcesses(exitCode: number): void {
  if (isStopping) return;
  isStopping = true;
  process.exitCode = exitCode;
  childProcesses.forEach((child) => child.kill('SIGTERM'));
}

async function waitForServer(): Promise<void> {
  while (!isStopping) {
    const response = await fetch(`${apiUrl}/health`).catch(() => null);
    if (response?.ok) return;
    await delay(HEALTH_POLL_INTERVAL_MS);
  }
}

function buildEditor(script: 'build' | 'build:pdf'): void {
  execFileSync('npm', ['run', '--silent', script, '--workspace', 'editor'], { stdio: 'inherit' });
}

function startExpo(variables: Record<string, string>): void {
  const hostOption = host === LOOPBACK_HOST ? '--localhost' : '--lan';
  console.log(`Browser preview: http://localhost:${expoPort}`);
  startProcess('expo', ['start', 'dev', '--port', expoPort, hostOption], variables);
}

async function main(): Promise<void> {
  const { values: options } = parseArgs({
    options: { 'without-app': { type: 'boolean' }, 'fake-api': { type: 'boolean' } },
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopProcesses(0));

  if (options['fake-api']) {
    buildEditor('build:pdf');
    startExpo({ EXPO_PUBLIC_FAKE_API: '1' });
    return;
  }
  startProcess('poetry', ['-C', 'server', 'run', 'python', '-m', 'dev'], { PUBLIC_URL: apiUrl });
  buildEditor('build');
  await waitForServer();
  if (isStopping) return;
  console.log(`API:             ${apiUrl}`);
  console.log(`Test logins:     ${TEST_LOGINS} (listed on the sign-in page)`);
  if (!options['without-app']) startExpo({ EXPO_PUBLIC_API_URL: apiUrl });
}

main().catch((error: unknown) => {
  console.error(error);
  stopProcesses(1);
});
