import type { ReactElement } from "react";

import { openLesson } from "@/components/lessons/open-lesson";
import { openTab } from "@/components/navigation/open-tab";
import { Button } from "@/components/ui/button";
import { Sheet, type SheetProps } from "@/components/ui/sheet";
import type { SheetControl } from "@/components/ui/use-sheet";
import type { Checkout } from "@/hooks/use-checkout";
import { useRouteAvailable } from "@/hooks/use-me";
import { useRequestPushPermission } from "@/hooks/use-push-permission";
import type { Booking } from "@/types/api";

import { BookedSummary } from "./booked-summary";
import { openBookings } from "./open-bookings";

interface CheckoutSheetProps extends Pick<SheetProps, "title" | "footer" | "children"> {
  sheet: SheetControl;
  checkout: Checkout;
}

function BookedActions({
  bookings,
  sheet,
}: {
  bookings: Booking[];
  sheet: SheetControl;
}): ReactElement {
  const hasLessonsTab = useRouteAvailable("lessons");
  const onlyBooking = bookings.length === 1 ? bookings[0] : undefined;

  const viewBookings = () => {
    if (onlyBooking) openLesson(onlyBooking.id);
    else if (hasLessonsTab) openTab("/lessons");
    else openBookings("bookings");
  };

  return (
    <>
      <Button
        label={onlyBooking ? "View lesson" : "View lessons"}
        onPress={() => sheet.closeSheet(viewBookings)}
      />
      <Button
        variant="outline"
        label="Book another"
        onPress={() => sheet.closeSheet(() => openTab("/book"))}
      />
    </>
  );
}

/** The frame of the confirm sheet and the basket review. It turns into "Booked" on success. */
export function CheckoutSheet({
  sheet,
  checkout,
  title,
  footer,
  children,
}: CheckoutSheetProps): ReactElement {
  const requestPushPermission = useRequestPushPermission();
  const { bookings } = checkout;

  const handleClosed = () => {
    if (bookings) requestPushPermission();
    checkout.resetResult();
    sheet.props.onClosed();
  };

  return (
    <Sheet
      {...sheet.props}
      title={bookings ? undefined : title}
      dismissible={!checkout.isBooking}
      onClosed={handleClosed}
      footer={bookings ? <BookedActions bookings={bookings} sheet={sheet} /> : footer}
    >
      {bookings ? <BookedSummary bookings={bookings} /> : children}
    </Sheet>
  );
}
