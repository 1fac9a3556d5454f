import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { MINUTE_MS } from "@/lib/datetime";

/** Returns epoch milliseconds, updated at each full minute and on return to the foreground. */
export function useNow(): number {
  const [now, setNow] = useState(() => Date.now());

  useEffect(() => {
    const updateNow = () => setNow(Date.now());
    const timeout = setTimeout(updateNow, MINUTE_MS - (now % MINUTE_MS) + 1);
    const subscription = AppState.addEventListener("change", updateNow);
    return () => {
      clearTimeout(timeout);
      subscription.remove();
    };
  }, [now]);

  return now;
}
