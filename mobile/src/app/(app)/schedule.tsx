import type { ReactElement } from "react";
import { DataScreen } from "@/components/query/data-screen";
import { FamilySchedule } from "@/components/schedule/family-schedule";

export default function ScheduleRoute(): ReactElement {
  return (
    <DataScreen title="Family schedule">
      <FamilySchedule />
    </DataScreen>
  );
}
