import { connect } from 'node:net';

import { findChromium, findExecutable } from '../../scripts/findExecutable.mjs';

const MIN_NODE_VERSION = '20.19';

export function assertEmulatorToolsInstalled() {
  if (process.versions.node.localeCompare(MIN_NODE_VERSION, 'en', { numeric: true }) < 0) {
    throw new Error(
      `Node.js ${process.versions.node} is too old. Install ${MIN_NODE_VERSION} or later.`,
    );
  }
  if (!findExecutable('java')) {
    throw new Error('Java is not on PATH. The Firestore emulator needs Java 17 or later.');
  }
  if (!findExecutable('firebase')) {
    throw new Error('The Firebase CLI is not on PATH. Run: npm install --global firebase-tools@14');
  }
}

export function assertChromiumInstalled() {
  if (!findChromium()) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
}

function isPortInUse(port) {
  return new Promise((resolve) => {
    const socket = connect(port, 'localhost');
    socket.once('error', () => resolve(false));
    socket.once('connect', () => {
      socket.destroy();
      resolve(true);
    });
  });
}

export async function assertPortsFree(ports) {
  for (const port of ports) {
    if (await isPortInUse(port)) {
      throw new Error(
        `Port ${port} is in use. Stop the program that listens on it, then try again.`,
      );
    }
  }
}
