import { router } from "expo-router";

export function openLesson(bookingId: string): void {
  router.navigate({ pathname: "/lesson/[id]", params: { id: bookingId } });
}
