import { screen, userEvent } from "@testing-library/react-native";
import { type Href, router } from "expo-router";
import { renderRouter } from "expo-router/testing-library";
import path from "node:path";

import { ServicesContext } from "@/hooks/use-services";
import { createServices, type Services } from "@/services/services";
import { durations } from "@/theme/motion";

import { GUARDIAN_EMAIL } from "../../dev/server/state/accounts";
import { type MemoryApp, type MemoryAppOptions, startMemoryApp } from "../../dev/start-memory-app";
import { resetDevice, setAppState } from "./device";
import { actAndFlush, advanceTime, flushUpdates, NOW } from "./time";

export const APP_DIRECTORY = path.join(__dirname, "../../src/app");

/** The interval of the cache persister's throttle. */
export const CACHE_WRITE_DELAY_MS = 1000;

interface RenderOptions extends Partial<MemoryAppOptions> {
  url?: string;
  now?: Date;
  /** Changes the server or the device before the app starts. */
  arrange?: (app: MemoryApp) => unknown;
}

export type TestApp = Awaited<ReturnType<typeof renderApp>>;

/** Starts the services on the in-memory server, with fake timers and no React tree. */
export async function startServices({
  signedInAs = GUARDIAN_EMAIL,
  tenantId,
  now = NOW,
  arrange,
}: Omit<RenderOptions, "url"> = {}) {
  jest.useFakeTimers({ now });
  await resetDevice();
  const memoryApp = startMemoryApp({ signedInAs, tenantId });
  await arrange?.(memoryApp);
  return { ...memoryApp, services: createServices(memoryApp.gateways) };
}

/** Renders the whole app at `url`, by default signed in as the guardian at Alpenhorn. */
export async function renderApp({ url = "/", ...options }: RenderOptions = {}) {
  const { server, gateways, services } = await startServices(options);

  async function mountApp(services: Services, initialUrl: string) {
    renderRouter(APP_DIRECTORY, {
      initialUrl,
      wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
    });
    await flushUpdates();
  }

  const user = userEvent.setup();
  const app = {
    server,
    gateways,
    services,
    user,
    /** Presses the element with this role and accessible name, and waits for the result. */
    async press(name: string | RegExp, role = "button") {
      await user.press(await screen.findByRole(role, { name }));
      await flushUpdates();
    },
    /** Presses a button that closes its sheet, and waits for the exit animation. */
    async pressAndDismiss(name: string | RegExp) {
      await app.press(name);
      await advanceTime(durations.base);
    },
    selectStudent: (firstName: string) => app.press(new RegExp(`^${firstName},`), "radio"),
    navigate: (href: string) => actAndFlush(() => router.navigate(href as Href)),
    setOnline: (isOnline: boolean) => actAndFlush(() => gateways.network.setOnline(isOnline)),
    async returnToForeground() {
      await actAndFlush(() => setAppState("background"));
      await actAndFlush(() => setAppState("active"));
    },
    /** Ends the process and launches again. Storage, the fakes and the server remain. */
    async restart({ url = "/", arrange }: Pick<RenderOptions, "url" | "arrange"> = {}) {
      await advanceTime(CACHE_WRITE_DELAY_MS);
      screen.unmount();
      jest.useFakeTimers({ now: Date.now() });
      await arrange?.({ server, gateways });
      app.services = createServices(gateways);
      await mountApp(app.services, url);
    },
  };
  await mountApp(services, url);
  return app;
}
