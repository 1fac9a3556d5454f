import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactElement } from "react";

import { ServicesContext } from "./hooks/use-services";
import type { Gateways } from "./services/gateways/gateways";
import { createServices } from "./services/services";

export function registerApp(gateways: Gateways): void {
  const services = createServices(gateways);
  const routes = require.context("./app", true, /\.tsx?$/);

  function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  }

  // The root layout hides the splash screen once the fonts and the session are loaded.
  void preventAutoHideAsync();
  registerRootComponent(App);
}
