import { createServerGateway } from "@/services/gateways/expo/server";

import { createFakeGateways } from "../../dev/gateways/fake-gateways";
import { getServerUrl } from "./backend";
import { createHostedPageBrowser } from "./hosted-page";

/** A fake device that reaches Django while its network is online, and signs in as `email`. */
export function createDjangoGateways(email: string) {
  const server = createServerGateway(getServerUrl());
  const gateways = createFakeGateways({
    server: {
      ...server,
      fetch: (request): Promise<Response> =>
        gateways.network.isOnline()
          ? server.fetch(request)
          : Promise.reject(new TypeError("The network is offline.")),
    },
    signInBrowser: createHostedPageBrowser(email),
  });
  return gateways;
}
