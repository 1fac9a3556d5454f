import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { openLesson } from "@/components/lessons/open-lesson";
import { useActiveStudent } from "@/hooks/use-active-student";
import { useBasket, useBasketLines } from "@/hooks/use-basket";
import { type BookingLine, findLine } from "@/services/booking/basket";
import type { ListedSlot } from "@/types/api";

import { Basket } from "./basket";
import { BookingSheet } from "./booking-sheet";
import { openBookings } from "./open-bookings";
import { SlotList } from "./slot-list";
import { SlotRow } from "./slot-row";
import { useAddToBasket } from "./use-add-to-basket";

/** A tap on a free slot opens its sheet, or toggles it in the basket once that has a line. */
export function SlotSearch(): ReactElement {
  const student = useActiveStudent();
  const basket = useBasket();
  const basketLines = useBasketLines();
  const addToBasket = useAddToBasket();
  const [selectedLine, setSelectedLine] = useState<BookingLine | null>(null);
  const [barHeight, setBarHeight] = useState(0);
  const isCollecting = basketLines.length > 0;

  const renderSlot = (slot: ListedSlot) => {
    const { bookingId, waitlistState, freeSeatCount } = slot;
    const line = { studentId: student.id, slot };
    if (bookingId) return <SlotRow slot={slot} onPress={() => openLesson(bookingId)} />;
    if (findLine(basketLines, line))
      return <SlotRow slot={slot} checked onPress={() => basket.removeLines([line])} />;
    if (waitlistState === "Waiting")
      return <SlotRow slot={slot} onPress={() => openBookings("waitlist")} />;
    if (isCollecting && (freeSeatCount > 0 || waitlistState === "Offered")) {
      return <SlotRow slot={slot} checked={false} onPress={() => addToBasket(line)} />;
    }
    return <SlotRow slot={slot} onPress={() => setSelectedLine(line)} />;
  };

  return (
    <View className="flex-1">
      <SlotList renderSlot={renderSlot} bottomInset={isCollecting ? barHeight : 0} />
      <Basket lines={basketLines} onBarHeightChange={setBarHeight} />
      {selectedLine && <BookingSheet line={selectedLine} onClosed={() => setSelectedLine(null)} />}
    </View>
  );
}
