import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

export interface ReleaseServer {
  url: string;
  pid: number;
  /** Resolves once the process has exited. */
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** The same flags as `npm run server`. */
const NODE_FLAGS = ['--max-old-space-size=1024'];
const ENTRY_PATH = path.join(__dirname, '../../server/dist/main.js');
const LISTENING_PATTERN = /listening on (http[^"]+)/;

/** Runs the compiled release entry as its own process, on a free loopback port. */
export async function startReleaseServer(environment: NodeJS.ProcessEnv): Promise<ReleaseServer> {
  const child = spawn(process.execPath, [...NODE_FLAGS, ENTRY_PATH], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      NODE_ENV: 'production',
      HOST: '127.0.0.1',
      LOG_LEVEL: 'info',
      ...environment,
    },
  });
  const exit = once(child, 'exit');

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      const address = LISTENING_PATTERN.exec(line)?.[1];
      if (address) resolve(address);
    });
    void exit.then(([code]) =>
      reject(new Error(`The server exited with code ${code} before listening`)),
    );
  });

  return {
    url,
    pid: Number(child.pid),
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exit;
    },
  };
}
