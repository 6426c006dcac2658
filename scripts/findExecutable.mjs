import { existsSync } from 'node:fs';
import path from 'node:path';

/** Returns the path of the first of `executableNames` on PATH, or undefined. */
export function findExecutable(...executableNames) {
  const directories = process.env.PATH.split(path.delimiter);
  return executableNames
    .flatMap((executableName) =>
      directories.map((directory) => path.join(directory, executableName)),
    )
    .find((candidate) => existsSync(candidate));
}

export function findChromium() {
  return (
    process.env.CHROMIUM_PATH ?? findExecutable('chromium', 'chromium-browser', 'google-chrome')
  );
}
