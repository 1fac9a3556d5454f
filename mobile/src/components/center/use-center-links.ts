import type { LucideIcon } from "lucide-react-native";
import Mail from "lucide-react-native/icons/mail";
import Phone from "lucide-react-native/icons/phone";

import type { Action } from "@/components/ui/action";
import { showToast } from "@/components/ui/toast";
import { useServices } from "@/hooks/use-services";
import type { Center } from "@/types/api";

export interface ContactAction extends Action {
  icon: LucideIcon;
}

interface CenterLinks {
  /** Null for a center with no phone number. */
  callAction: ContactAction | null;
  emailAction: ContactAction;
}

export function useCenterLinks({ phone, email }: Center): CenterLinks {
  const { links } = useServices().gateways;
  // A tablet may have no app for the link, so the toast gives the number or the address.
  const openLink = (url: string, fallbackMessage: string): void => {
    links.openUrl(url).catch(() => showToast(fallbackMessage, "info"));
  };
  // "(0)" is a national prefix, which is not dialled after a country code.
  const dialString = phone.replace(/\(0\)|[^+\d]/g, "");
  const callAction = {
    label: "Call the center",
    icon: Phone,
    onPress: () => openLink(`tel:${dialString}`, `Call ${phone}`),
  };
  const emailAction = {
    label: "E-mail the center",
    icon: Mail,
    onPress: () => openLink(`mailto:${email}`, `Write to ${email}`),
  };
  return { callAction: dialString ? callAction : null, emailAction };
}
