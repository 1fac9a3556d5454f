import type { ConfigContext, ExpoConfig } from "expo/config";
import { AndroidConfig, withAndroidManifest } from "expo/config-plugins";

/** The app is in English, but Android would mirror it on a phone set to Arabic or Hebrew. */
function withLeftToRightLayout(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$["android:supportsRtl"] = "false";
    return manifestConfig;
  });
}

/** Adds the server's address to app.json. A release build has no default for it. */
export default function createAppConfig({ config }: ConfigContext): ExpoConfig {
  const apiBaseUrl = process.env.API_BASE_URL;
  if (!apiBaseUrl?.startsWith("https://")) {
    throw new Error(`API_BASE_URL must be an https:// URL, but is ${apiBaseUrl || "not set"}.`);
  }
  const extra = { ...config.extra, apiBaseUrl: apiBaseUrl.replace(/\/+$/, "") };
  // app.json sets the required `name` and `slug`.
  return withLeftToRightLayout({ ...config, extra } as ExpoConfig);
}
