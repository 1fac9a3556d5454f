import type { Notification } from "@/types/api";

import { invoiceIds } from "../billing/sample-invoices";
import { bookingIds } from "../lessons/sample-bookings";
import { formatSampleDate, getSampleDate } from "../sample-dates";
import { studentIds } from "../state/accounts";
import { buildNotification, type NotificationFields } from "./inbox";

const SAMPLE_UNREAD_COUNT = 2;

function getSampleTime(dayOffset: number, time: string): string {
  return `${getSampleDate(dayOffset)}T${time}:00+01:00`;
}

export function createSampleNotifications(): Notification[] {
  const samples: (NotificationFields & { createdAt: string })[] = [
    {
      kind: "booking_cancelled",
      title: "Lesson cancelled for Mia",
      body: `Parallel turns on ${formatSampleDate(9)}, 10:00. Lifts closed for wind. 1 credit is back on the card.`,
      studentId: studentIds.mia,
      targetId: bookingIds.miaCancelledByCenter,
      createdAt: getSampleTime(-1, "18:20"),
    },
    {
      kind: "invoice_issued",
      title: "New invoice",
      body: "€68.00 for Theo’s private lesson.",
      targetId: invoiceIds.open,
      createdAt: getSampleTime(-1, "16:05"),
    },
    {
      kind: "payment_received",
      title: "Payment received",
      body: "€100.00 by bank transfer. €63.00 is left to pay.",
      targetId: invoiceIds.partPaid,
      createdAt: getSampleTime(-1, "11:40"),
    },
    {
      kind: "reminder",
      title: "Theo’s lesson is today at 10:00",
      body: `Snow garden, ${formatSampleDate(-2)}, 10:00. Meeting point: Kids’ area, yellow flag`,
      studentId: studentIds.theo,
      targetId: bookingIds.theoUnevaluated,
      createdAt: getSampleTime(-2, "08:00"),
    },
    {
      kind: "evaluation_recorded",
      title: "Mia reached Blue 2",
      body: `See how Parallel turns on ${formatSampleDate(-6)} went.`,
      studentId: studentIds.mia,
      targetId: bookingIds.miaEvaluated,
      createdAt: getSampleTime(-6, "12:25"),
    },
  ];
  return samples.map((sample, index) =>
    buildNotification(String(index + 1), {
      ...sample,
      readAt: index < SAMPLE_UNREAD_COUNT ? null : sample.createdAt,
    }),
  );
}
