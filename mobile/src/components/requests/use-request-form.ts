import { useEffect } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";

import { useServices } from "@/hooks/use-services";
import type { RequestValues } from "@/services/booking/booking-services";

export function useRequestForm(): UseFormReturn<RequestValues> {
  const { booking, stores } = useServices();
  const {
    discipline = "ski",
    preferredDates = [],
    note = "",
  } = booking.requestDraft.getState().values;
  const form = useForm<RequestValues>({
    defaultValues: { discipline, preferredDates, note },
    mode: "onChange",
  });
  const { getValues } = form;

  // An expired session unmounts the form without a question, and returns to it after Sign-in.
  useEffect(
    () => () => {
      const isExpired = stores.session.getState().status === "expired";
      booking.requestDraft.setState({ values: isExpired ? getValues() : {} });
    },
    [booking, stores, getValues],
  );
  return form;
}
