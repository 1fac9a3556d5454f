import { execFileSync } from "node:child_process";
import path from "node:path";
import { cssToReactNativeRuntime } from "react-native-css-interop/css-to-rn";

/** Compiles the app's Tailwind classes to native style rules, as Metro does for a phone. */
export function compileNativeStyles(platform: string) {
  const css = execFileSync(
    "npx",
    ["tailwindcss", "--input", "src/theme/global.css", "--no-autoprefixer"],
    {
      cwd: path.join(__dirname, "../.."),
      env: { ...process.env, NATIVEWIND_OS: platform },
      stdio: "pipe",
    },
  );
  return cssToReactNativeRuntime(css.toString(), { inlineRem: 16 });
}
