import { showToast } from "@/components/ui/toast";
import { useBasket } from "@/hooks/use-basket";
import { type BookingLine, MAX_BASKET_SIZE } from "@/services/booking/basket";

export function useAddToBasket(): (line: BookingLine) => void {
  const basket = useBasket();
  return (line) => {
    if (!basket.addLine(line))
      showToast(`You can book up to ${MAX_BASKET_SIZE} lessons at once`, "warning");
  };
}
