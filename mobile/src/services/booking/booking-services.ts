import { createStore, type StoreApi } from "zustand";

import type { LessonRequestInput } from "@/types/api";

import type { CoreServices } from "../core-services";
import { type Basket, createBasket } from "./basket";

export type RequestValues = Required<Omit<LessonRequestInput, "studentId">>;

/** Unsent input. It outlives the screens, so it survives an expired session. */
export interface BookingServices {
  basket: Basket;
  /** The initial values of the next request form. */
  requestDraft: StoreApi<{ values: Partial<RequestValues> }>;
}

export function createBookingServices({ session }: CoreServices): BookingServices {
  const basket = createBasket();
  const requestDraft = createStore(() => ({ values: {} }));
  session.onErase(() => {
    basket.clearLines();
    requestDraft.setState({ values: {} });
  });
  return { basket, requestDraft };
}
