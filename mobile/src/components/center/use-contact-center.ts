import type { LucideIcon } from "lucide-react-native";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Phone from "lucide-react-native/icons/phone";

import { showToast } from "@/components/ui/toast";
import { useCenter, useFeature } from "@/hooks/use-me";
import { useServices } from "@/hooks/use-services";
import type { Center } from "@/types/api";

import { openTab } from "../navigation/open-tab";

interface ContactAction {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
}

/** Props for a button that messages the center, or calls it when chat is switched off. */
export function useContactCenter(): ContactAction {
  const { callCenter } = useCenterLinks(useCenter());
  return useFeature("chat")
    ? { label: "Message the center", icon: MessageCircle, onPress: () => openTab("/messages") }
    : { label: "Call the center", icon: Phone, onPress: callCenter };
}

export function useCenterLinks({ phone, email }: Center): {
  callCenter: () => void;
  emailCenter: () => void;
} {
  const { links } = useServices().gateways;
  // A tablet may have no app for the link, so the toast gives the number or the address.
  const openLink = (url: string, fallbackMessage: string): void => {
    links.openUrl(url).catch(() => showToast(fallbackMessage, "info"));
  };
  return {
    callCenter: () => openLink(`tel:${phone.replace(/\(0\)|[^+\d]/g, "")}`, `Call ${phone}`),
    emailCenter: () => openLink(`mailto:${email}`, `Write to ${email}`),
  };
}
