import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import { isServerUnavailable } from "@/services/api/api-error";
import { queryRoots } from "@/services/cache/query-roots";

import { usePushPermissionStatus } from "./use-push-permission";
import { useInvalidate } from "./use-refresh";
import { useIsRelayed } from "./use-reminders";
import { useServices } from "./use-services";

/** The server holds this device's push token only while it may display notifications. */
export function usePushTokenSync(): void {
  const { api, gateways } = useServices();
  const invalidate = useInvalidate();
  const status = usePushPermissionStatus();
  const isRelayed = useIsRelayed();
  const isGranted = status === "granted";
  const isRevoked = isRelayed && status !== null && !isGranted;

  const { mutate: sendToken } = useMutation({
    scope: { id: "push-token" },
    mutationFn: (pushToken: string | null) => api.PUT("/me/push-token", { body: { pushToken } }),
    retry: (_failureCount, error) => isServerUnavailable(error),
    // The token decides whether the phone or the relay displays reminders.
    onSuccess: () => invalidate(queryRoots.reminders),
  });

  useEffect(() => {
    if (isGranted) {
      void gateways.push.getToken().then((token) => token && sendToken(token));
    }
  }, [isGranted, gateways, sendToken]);

  useEffect(() => {
    if (isRevoked) {
      sendToken(null);
    }
  }, [isRevoked, sendToken]);
}
