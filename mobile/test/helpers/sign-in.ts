import { readData } from "@/services/api/api-client";
import type { Gateways } from "@/services/gateways/gateways";
import { createServices } from "@/services/services";
import { signIn } from "@/services/session/sign-in";

import { DEFAULT_TENANT_ID } from "../../dev/server/state/accounts";

/** Runs the app's own sign-in with no UI, and resolves to its services. */
export async function createSignedInServices(gateways: Gateways, tenantId = DEFAULT_TENANT_ID) {
  const services = createServices(gateways);
  await services.session.restoreSession();
  const centers = await readData(services.publicApi.GET("/centers"));
  const center = centers.find((candidate) => candidate.tenantId === tenantId);
  if (!center) {
    throw new Error(`No center has tenantId "${tenantId}".`);
  }
  services.stores.center.setState({ center });
  await signIn(services, center);
  return services;
}
