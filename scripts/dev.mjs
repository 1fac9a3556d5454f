// @ts-check
// Runs the Django server, Celery and Expo until one of them exits.
import { networkInterfaces } from "node:os";

import { concurrently } from "concurrently";

const backendOptions = {
  cwd: "backend",
  env: { DJANGO_SETTINGS_MODULE: "dev.settings", PYTHONUNBUFFERED: "1" },
};

// Expo prints its QR code and addresses only on a terminal.
if (!process.stdout.isTTY) {
  process.env.EXPO_UNSTABLE_HEADLESS = "1";
  for (const network of Object.values(networkInterfaces()).flat()) {
    if (network?.family === "IPv4" && !network.internal) {
      console.log(`Expo Go: exp://${network.address}:8081`);
    }
  }
  console.log("Browser preview: http://localhost:8081");
}

const { result } = concurrently(
  [
    {
      ...backendOptions,
      name: "server",
      command:
        "poetry run uvicorn dev.asgi:application --host 0.0.0.0 --port 8000 " +
        "--reload --reload-dir config --reload-dir dev --reload-dir slopeday",
    },
    {
      ...backendOptions,
      name: "celery",
      command: "poetry run celery --quiet --app config worker --beat",
    },
    // `raw` gives Expo the terminal, for its QR code and keyboard commands.
    { name: "expo", command: "npm start --silent", cwd: "mobile/dev", raw: true },
  ],
  { killOthersOn: ["failure", "success"], prefixColors: ["auto"], successCondition: "first" },
);

// concurrently has already printed which command failed.
await result.catch(() => (process.exitCode = 1));
