import type { Config } from "tailwindcss";

import appConfig from "../tailwind.config";

// NativeWind injects native styles only when Metro runs in its project root, and Tailwind reads
// the config of that directory.
export default { ...appConfig, content: ["../src/**/*.{ts,tsx}"] } satisfies Config;
