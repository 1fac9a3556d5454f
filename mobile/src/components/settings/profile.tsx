import Mail from "lucide-react-native/icons/mail";
import Phone from "lucide-react-native/icons/phone";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useContactCenter } from "@/components/center/use-contact-center";
import { DataScreen } from "@/components/query/data-screen";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { SectionLabel } from "@/components/ui/section-label";
import { Text } from "@/components/ui/text";
import { useMe } from "@/hooks/use-me";
import { joinDetails } from "@/lib/text";

import { Footnote } from "./footnote";
import { MenuRow } from "./menu-row";

export function Profile(): ReactElement {
  const { account, center, students } = useMe();
  const contactAction = useContactCenter();
  return (
    <DataScreen title="Profile">
      <View className="items-center gap-0.5 pt-2">
        <Avatar name={account.name} size={72} />
        <Text role="heading" variant="heading" className="mt-2 text-center">
          {account.name}
        </Text>
        <Text tone="muted" className="text-center">
          {center.name}
        </Text>
      </View>
      <SectionLabel title="Your details" />
      <Card variant="rows">
        <MenuRow icon={Mail} tone="info" title={account.email} subtitle="E-mail" />
        {account.phone !== "" && (
          <MenuRow icon={Phone} tone="success" title={account.phone} subtitle="Phone" />
        )}
      </Card>
      {students.length > 0 && (
        <>
          <SectionLabel title="Students" />
          <Card variant="rows">
            {students.map(({ id, firstName, birthYear, levelName, isSelf }, index) => (
              <ListRow
                key={id}
                title={firstName}
                subtitle={joinDetails([
                  isSelf && "You",
                  levelName,
                  birthYear !== null && `Born ${birthYear}`,
                ])}
                leading={<Avatar name={firstName} colorIndex={index} size={40} />}
              />
            ))}
          </Card>
        </>
      )}
      <Footnote>The center looks after these details. Let them know if anything changes.</Footnote>
      <Button variant="outline" className="mt-4" {...contactAction} />
    </DataScreen>
  );
}
