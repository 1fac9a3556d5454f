import { router } from "expo-router";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import LogOut from "lucide-react-native/icons/log-out";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";

import { Card } from "@/components/ui/card";
import { SectionLabel } from "@/components/ui/section-label";
import { useDeletionRequest } from "@/hooks/use-deletion-request";
import { useCenter } from "@/hooks/use-me";
import { useServices } from "@/hooks/use-services";

import { MenuRow } from "./menu-row";
import { SignOutRow } from "./sign-out-row";

export function AccountSection(): ReactElement {
  const { session } = useServices();
  const center = useCenter();
  const deletionRequest = useDeletionRequest().data;
  return (
    <>
      <SectionLabel title="Account" />
      <Card variant="rows">
        <SignOutRow
          icon={ArrowLeftRight}
          title="Change center"
          message={`This signs you out of ${center.name} and stops its reminders on this phone. Your bookings stay as they are.`}
          onConfirmed={() => void session.changeCenter()}
        />
        <SignOutRow
          icon={LogOut}
          title="Sign out"
          message="This removes your saved details and reminders from this phone. Your bookings stay as they are."
          onConfirmed={() => void session.signOut()}
        />
        <MenuRow
          icon={Trash}
          tone="danger"
          title="Delete my data"
          value={deletionRequest ? "Requested" : undefined}
          onPress={() => router.navigate("/delete-data")}
        />
      </Card>
    </>
  );
}
