import { type MemoryApp, type MemoryAppOptions, startMemoryApp } from "./start-memory-app";

interface SceneSetup {
  options: MemoryAppOptions;
  arrange?: (app: MemoryApp) => void;
}

declare global {
  interface Window {
    /** The screenshot harness sets this before the bundle loads. */
    sceneSetup?: SceneSetup;
    /** The harness changes a running scene through this. */
    sceneApp: MemoryApp;
  }
}

export function startScene({ options, arrange }: SceneSetup): MemoryApp {
  window.sceneApp = startMemoryApp(options);
  arrange?.(window.sceneApp);
  return window.sceneApp;
}
