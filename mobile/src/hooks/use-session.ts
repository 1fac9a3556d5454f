import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useStore } from "zustand";

import { signIn } from "@/services/session/sign-in";
import type { SessionState } from "@/stores/stores";
import type { Center } from "@/types/api";

import { useServices } from "./use-services";

export function useSessionStatus(): SessionState["status"] {
  return useStore(useServices().stores.session, (state) => state.status);
}

/** True once the stored session is loaded. A storage failure is thrown to the error screen. */
export function useSessionRestored(): boolean {
  const { session } = useServices();
  const [result, setResult] = useState<{ error?: unknown } | null>(null);
  useEffect(() => {
    session.restoreSession().then(
      () => setResult({}),
      (error: unknown) => setResult({ error }),
    );
  }, [session]);
  if (result?.error) {
    throw result.error;
  }
  return result !== null;
}

export function useSignIn(center: Center): UseMutationResult<void, Error, void> {
  const services = useServices();
  return useMutation({ mutationFn: () => signIn(services, center) });
}
