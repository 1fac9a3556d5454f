import { render, screen, userEvent, waitFor } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/testing-library";

import { ServicesContext } from "@/hooks/use-services";
import { createServices } from "@/services/services";

import { GUARDIAN_EMAIL } from "../../dev/server/state/accounts";
import { createDjangoGateways } from "../django/django-gateways";
import { resetDevice } from "../helpers/device";
import { APP_DIRECTORY } from "../helpers/render-app";
import { createSignedInServices } from "../helpers/sign-in";

interface RenderOptions {
  url?: string;
  email?: string;
  tenantId?: string;
  /** With false, the app starts as a fresh installation and the hosted page signs in `email`. */
  isSignedIn?: boolean;
}

/** Renders the whole app against Django, with real timers: query it with `findBy`. */
export async function renderWithDjango({
  url = "/",
  email = GUARDIAN_EMAIL,
  tenantId,
  isSignedIn = true,
}: RenderOptions = {}) {
  await resetDevice();
  // Real responses arrive at any time, so their updates cannot be wrapped in act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  const gateways = createDjangoGateways(email);
  const services = isSignedIn
    ? await createSignedInServices(gateways, tenantId)
    : createServices(gateways);
  // renderRouter would force fake timers.
  render(
    <ServicesContext value={services}>
      <ExpoRoot context={getMockContext(APP_DIRECTORY)} location={url} />
    </ServicesContext>,
  );
  const user = userEvent.setup();

  /** Waits until the element with this role and accessible name is enabled, and presses it. */
  async function press(name: string | RegExp, role = "button") {
    await waitFor(() => expect(screen.getByRole(role, { name })).toBeEnabled());
    await user.press(screen.getByRole(role, { name }));
  }

  return { gateways, services, user, press };
}
