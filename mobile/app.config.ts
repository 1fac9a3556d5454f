import type { ConfigContext, ExpoConfig } from "expo/config";

/** Adds the server's address to app.json. A release build has no default for it. */
export default function createAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiBaseUrl = process.env.API_BASE_URL;
  if (!apiBaseUrl?.startsWith("https://")) {
    throw new Error(`API_BASE_URL must be an https:// URL, but is ${apiBaseUrl || "not set"}.`);
  }
  return { ...config, extra: { ...config.extra, apiBaseUrl: apiBaseUrl.replace(/\/+$/, "") } };
}
