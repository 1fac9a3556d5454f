import type { ReactElement } from "react";

import { SlotSearch } from "@/components/booking/slot-search";
import { RequestList } from "@/components/requests/request-list";
import { useActiveStudent } from "@/hooks/use-active-student";
import { useFeature } from "@/hooks/use-me";

export default function BookRoute(): ReactElement {
  const student = useActiveStudent();
  const canBook = useFeature("booking");
  return canBook ? (
    <SlotSearch />
  ) : (
    <RequestList key={student.id} student={student} screenType="tab" />
  );
}
