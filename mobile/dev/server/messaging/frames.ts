import { countCharacters } from "@/lib/text";
import type { ClientEvent, ServerEvent } from "@/services/socket/socket-events";
import type { Message, MessageSendEvent } from "@/types/api";

import { HttpError } from "../http";
import type { ServerState } from "../state/server-state";
import { addMessage, getAccountCenter, getAttachment, listMessages } from "./thread";

const MAX_TEXT_LENGTH = 4000;

export function isChatEnabled(state: ServerState, accountId: string): boolean {
  return getAccountCenter(state, accountId).features.includes("chat");
}

export function answerEvent(
  state: ServerState,
  accountId: string,
  event: ClientEvent,
): ServerEvent {
  if (event.type === "ping") {
    return { type: "pong" };
  }
  const { clientId } = event;
  try {
    const message = storeMessage(state, accountId, event);
    return { type: "message.ack", clientId, id: message.id, message };
  } catch (error) {
    if (error instanceof HttpError) {
      return { type: "error", clientId, code: error.code, detail: error.message };
    }
    throw error;
  }
}

function storeMessage(state: ServerState, accountId: string, event: MessageSendEvent): Message {
  const { clientId, attachmentUrl } = event;
  const text = event.text.trim();
  if (!isChatEnabled(state, accountId)) {
    throw new HttpError(403, "feature_disabled");
  }
  if (!(text || attachmentUrl) || countCharacters(text) > MAX_TEXT_LENGTH) {
    throw new HttpError(400, "invalid");
  }
  const attachment = attachmentUrl
    ? getAttachment(state, accountId, attachmentUrl).attachment
    : null;
  return (
    listMessages(state, accountId).find((message) => message.clientId === clientId) ??
    addMessage(state, accountId, { clientId, text, attachment })
  );
}
