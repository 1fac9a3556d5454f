import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";

import { getProcessOptions, getServerUrl, PYTHON_PATH, runManagementCommand } from "./backend";

const POLL_INTERVAL_MS = 100;
// The default keep-alive of 5 s can close a pooled connection while Jest is loading modules.
const UVICORN_OPTIONS = ["--log-level", "error", "--timeout-keep-alive", "600"];

export default async function startServer() {
  const port = String(await findFreePort());
  process.env.TEST_SERVER_PORT = port;
  await runManagementCommand("prepare_dev", "--reset");
  const server = spawn(
    PYTHON_PATH,
    ["-m", "uvicorn", "dev.asgi:application", "--port", port, ...UVICORN_OPTIONS],
    { ...getProcessOptions(), stdio: ["ignore", "ignore", "inherit"] },
  );
  process.env.TEST_SERVER_PID = String(server.pid);
  await waitUntilListening(server);
}

async function findFreePort() {
  const listener = createServer().listen(0, "127.0.0.1");
  await once(listener, "listening");
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), "close");
  return port;
}

async function waitUntilListening(server: ChildProcess) {
  while (server.exitCode === null && server.signalCode === null) {
    try {
      await fetch(`${getServerUrl()}/centers`);
      return;
    } catch {
      await sleep(POLL_INTERVAL_MS);
    }
  }
  throw new Error(`uvicorn exited with code ${server.exitCode} before accepting a connection.`);
}
