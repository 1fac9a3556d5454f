import MessageCircle from "lucide-react-native/icons/message-circle";

import { openTab } from "@/components/navigation/open-tab";
import { useCenter, useFeature } from "@/hooks/use-me";

import { type ContactAction, useCenterLinks } from "./use-center-links";

const MESSAGE_ACTION: ContactAction = {
  label: "Message the center",
  icon: MessageCircle,
  onPress: () => openTab("/messages"),
};

/** Props for a button that messages the center, or calls it when chat is switched off. */
export function useContactCenter(): ContactAction {
  const { callAction, emailAction } = useCenterLinks(useCenter());
  return useFeature("chat") ? MESSAGE_ACTION : (callAction ?? emailAction);
}
