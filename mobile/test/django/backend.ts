import { execFile } from "node:child_process";
import path from "node:path";
import { promisify } from "node:util";

const BACKEND_DIRECTORY = path.join(__dirname, "../../../backend");
const DEFAULT_DATABASE_URL = "mysql://root@127.0.0.1:3306/slopeday";

export const PYTHON_PATH = path.join(BACKEND_DIRECTORY, ".venv/bin/python");

/** Spawn options for a backend process on the tests' own database and Redis keys. */
export function getProcessOptions() {
  const databaseUrl = (process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL).replace(
    /(\?.*)?$/,
    "_app_tests$1",
  );
  const databaseName = path.basename(new URL(databaseUrl).pathname);
  const env = {
    ...process.env,
    // No worker runs, so tasks would accumulate in Redis.
    CELERY_BROKER_URL: "memory://localhost",
    DATABASE_URL: databaseUrl,
    DJANGO_SETTINGS_MODULE: "tests.settings",
    EMAIL_URL: "dummymail://",
    MEDIA_ROOT: path.join(BACKEND_DIRECTORY, "var", databaseName),
    PUBLIC_URL: getServerUrl(),
    REDIS_KEY_PREFIX: databaseName,
  };
  return { cwd: BACKEND_DIRECTORY, env };
}

export function getServerUrl() {
  return `http://127.0.0.1:${process.env.TEST_SERVER_PORT}`;
}

export async function runManagementCommand(...parameters: string[]) {
  const { stdout } = await promisify(execFile)(
    PYTHON_PATH,
    ["manage.py", ...parameters],
    getProcessOptions(),
  );
  return stdout.trim();
}

/** Runs Python in Django's shell, for what staff do in the back office. Resolves to its output. */
export function runPython(code: string) {
  return runManagementCommand("shell", "--no-imports", "--command", code);
}
