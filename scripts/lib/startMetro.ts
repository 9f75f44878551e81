import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';

/** Serves `dev/` to development builds and to the browser. */
export function startMetro(port: number, isLan: boolean, stdio: StdioOptions): ChildProcess {
  const metro = spawn(
    'expo',
    ['start', 'dev', '--dev-client', `--port=${port}`, isLan ? '--lan' : '--localhost'],
    { stdio },
  );
  process.on('exit', () => metro.kill());
  return metro;
}
