import { type Href, Redirect, router, useFocusEffect, useUnstableGlobalHref } from "expo-router";
import { type ReactElement, useCallback, useEffect, useState } from "react";

import { useSelectedCenter } from "@/hooks/use-centers";
import { useServices } from "@/hooks/use-services";

/** Leaves a signed-in route. After an expiry, saves its URL for `ReturnRedirect`. */
export function SignInRedirect(): ReactElement {
  const { stores } = useServices();
  const center = useSelectedCenter();
  // Only the first value: the URL becomes /sign-in while this is still mounted.
  const [url] = useState(useUnstableGlobalHref());
  useEffect(() => {
    const isExpired = stores.session.getState().status === "expired";
    stores.returnUrl.setState({ url: isExpired ? url : null });
  }, [stores, url]);
  return <Redirect href={center ? "/sign-in" : "/centers"} />;
}

/** Leaves Sign-in for the saved URL, with Home beneath it, or else for Home. */
export function ReturnRedirect(): null {
  const { returnUrl } = useServices().stores;
  // The router produced this URL, so it is a valid Href.
  const [href] = useState((returnUrl.getState().url ?? "/") as Href);
  useFocusEffect(
    useCallback(() => {
      returnUrl.setState({ url: null });
      // replace would mount a second Home when a link opens Sign-in over a running session.
      router.dismissTo(href, { withAnchor: true });
    }, [href, returnUrl]),
  );
  return null;
}
