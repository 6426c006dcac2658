import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { constants } from 'node:os';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';

const TOOL_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  // Stops the download of React Native DevTools.
  EXPO_UNSTABLE_HEADLESS: '1',
  METADATA_SERVER_DETECTION: 'none',
};

const runningProcesses = new Set();
let isStopping = false;

/** Each child has its own process group, so it gets one signal from here and none from Ctrl-C. */
function spawnProcess([command, ...args], { env, output }) {
  const child = spawn(command, args, {
    detached: true,
    env: { ...process.env, ...TOOL_ENVIRONMENT, ...env },
    stdio: ['ignore', output, output],
  });
  runningProcesses.add(child);
  child.once('exit', () => runningProcesses.delete(child));
  return child;
}

/** Stops every child, waits until each has exited, and exits with `exitCode`. */
async function shutDown(exitCode, message) {
  if (isStopping) return;
  isStopping = true;
  if (message) console.error(message);
  const exits = [...runningProcesses].map((child) => {
    process.kill(-child.pid, 'SIGINT');
    return once(child, 'exit');
  });
  await Promise.all(exits);
  process.exit(exitCode);
}

/** Runs `commandLine` on this terminal, and resolves to whether it succeeded. */
export async function runCommand(commandLine, env) {
  if (isStopping) return false;
  const [exitCode] = await once(spawnProcess(commandLine, { env, output: 'inherit' }), 'exit');
  return exitCode === 0;
}

/**
 * Starts a server and resolves once it prints `readyPattern`. Its output goes to `<name>.log`, and
 * the lines that match `echoPattern` to the terminal too. If it exits, everything shuts down.
 */
export function startServer({ name, commandLine, readyPattern, echoPattern }) {
  const logFile = `${name}.log`;
  const log = createWriteStream(logFile);
  const child = spawnProcess(commandLine, { output: 'pipe' });
  child.once('close', () => shutDown(1, `The ${name} process exited. See ${logFile}.`));
  return new Promise((resolve) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (styledLine) => {
        const line = stripVTControlCharacters(styledLine);
        log.write(`${line}\n`);
        if (echoPattern.test(line) && !isStopping) console.log(line);
        if (readyPattern.test(line)) resolve();
      });
    }
  });
}

/** Runs `main`, which resolves to an exit code. An error or a signal also stops every child. */
export function runCli(main) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => shutDown(128 + constants.signals[signal], '\nStopping…'));
  }
  main().then(shutDown, (error) => shutDown(1, error.message));
}
