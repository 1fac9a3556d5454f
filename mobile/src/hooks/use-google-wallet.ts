import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useEffect } from "react";

import { readData } from "@/services/api/api-client";
import { queryRoots } from "@/services/cache/query-roots";
import type { RentalCard } from "@/types/api";

import { useIsForeground } from "./use-is-foreground";
import { useInvalidate } from "./use-refresh";
import { useServices } from "./use-services";

/** Google reports a save after an undocumented delay. */
const SAVE_CHECK_DELAYS_MS = [0, 2000, 5000, 10_000, 30_000];

/** The mutation opens Google's save screen. While mounted, this keeps `walletSaved` current. */
export function useGoogleWallet(card: RentalCard): UseMutationResult<void, Error, void> {
  const { api, gateways } = useServices();
  const invalidate = useInvalidate();
  const isForeground = useIsForeground();
  const params = { path: { id: card.id } };

  const openSaveScreen = useMutation({
    mutationFn: async () => {
      const { saveUrl } = await readData(api.POST("/rental-cards/{id}/wallet-save", { params }));
      await gateways.links.openUrl(saveUrl);
    },
  });
  // Not a query, because a failure at Google would then show the offline banner.
  const { mutate: checkSavedState } = useMutation({
    mutationFn: () => readData(api.POST("/rental-cards/{id}/wallet-check", { params })),
    onSuccess: async ({ walletSaved }) => {
      if (walletSaved !== card.walletSaved) await invalidate(queryRoots.rentalCards);
    },
  });

  const isAwaitingSave = openSaveScreen.isSuccess && !card.walletSaved;
  useEffect(() => {
    if (!isForeground) return;
    const delays = isAwaitingSave ? SAVE_CHECK_DELAYS_MS : [0];
    const timers = delays.map((delay) => setTimeout(() => checkSavedState(), delay));
    return () => timers.forEach((timer) => clearTimeout(timer));
  }, [isForeground, isAwaitingSave, checkSavedState]);

  return openSaveScreen;
}
