import type { ReactElement } from "react";
import { View } from "react-native";

import { CenterLogo } from "@/components/center/center-logo";
import { ContactCard } from "@/components/center/contact-card";
import { useContactCenter } from "@/components/center/use-contact-center";
import { DataScreen } from "@/components/query/data-screen";
import { Button } from "@/components/ui/button";
import { GradientCard } from "@/components/ui/gradient-card";
import { SectionLabel } from "@/components/ui/section-label";
import { Text } from "@/components/ui/text";
import { useCenter } from "@/hooks/use-me";

export function Contact(): ReactElement {
  const center = useCenter();
  const contactAction = useContactCenter();
  return (
    <DataScreen title="Contact" footer={<Button {...contactAction} />}>
      <GradientCard brandColor={center.brandColor} mountains="small">
        <View className="self-start rounded-[15px] bg-white p-0.5">
          <CenterLogo center={center} size={48} />
        </View>
        <View className="mt-4 gap-0.5">
          <Text role="heading" variant="heading">
            {center.name}
          </Text>
          <Text>{center.town}</Text>
        </View>
      </GradientCard>
      <SectionLabel title="Get in touch" />
      <ContactCard center={center} />
    </DataScreen>
  );
}
