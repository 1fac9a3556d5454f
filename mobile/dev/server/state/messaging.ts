import { HOUR_MS, MINUTE_MS, toOffsetDateTime } from "@/lib/datetime";
import { createEmitter, type Emitter } from "@/lib/emitter";
import type { ServerEvent } from "@/services/socket/socket-events";
import type { Attachment, AttachmentKind, Message } from "@/types/api";

import { SAMPLE_PHOTO } from "../../gateways/sample-photo";
import { ALPENHORN_UTC_OFFSET_MINUTES } from "../local-time";
import { accountIds } from "./accounts";

export interface StoredAttachment {
  accountId: string;
  attachment: Attachment;
  /** Null for a file from staff, which is served as the sample photo. */
  content: Blob | null;
}

export interface MessagingState {
  /** Oldest first. */
  messages: Message[];
  attachments: StoredAttachment[];
  /** What the open sockets forward. */
  events: Emitter<{ accountId: string; event: ServerEvent }>;
}

export function createMessagingState(): MessagingState {
  const photo = buildAttachment("1", "photo");
  const samples: [ageMs: number, fields: Partial<Message>][] = [
    [73 * HOUR_MS, { text: "Hello! Does Theo need his own helmet?" }],
    [
      72 * HOUR_MS,
      {
        fromStaff: true,
        text: "We lend helmets free of charge. Come ten minutes early and we’ll fit one.",
      },
    ],
    [20 * MINUTE_MS, { text: "Mia left a blue glove at the gondola. Has anyone handed it in?" }],
    [
      2 * MINUTE_MS,
      {
        fromStaff: true,
        text: "Found it! It’s at the front desk. And here is today’s view.",
        attachment: photo,
        readAt: null,
      },
    ],
    [MINUTE_MS, { fromStaff: true, text: "We’re open from 8:30 to 17:00.", readAt: null }],
  ];
  return {
    messages: samples.map(([ageMs, fields], index) => {
      const sentAt = toOffsetDateTime(Date.now() - ageMs, ALPENHORN_UTC_OFFSET_MINUTES);
      return buildMessage({ sequence: index + 1, sentAt, readAt: sentAt, ...fields });
    }),
    attachments: [{ accountId: accountIds.guardian, attachment: photo, content: null }],
    events: createEmitter(),
  };
}

export function buildMessage(
  fields: Pick<Message, "sequence" | "sentAt"> & Partial<Message>,
): Message {
  return {
    id: String(fields.sequence),
    accountId: accountIds.guardian,
    clientId: fields.fromStaff ? null : `client-${fields.sequence}`,
    fromStaff: false,
    senderName: fields.fromStaff ? "Marta" : "",
    text: "",
    attachment: null,
    attachmentUrl: fields.attachment?.url ?? null,
    readAt: null,
    ...fields,
  };
}

export function buildAttachment(id: string, kind: AttachmentKind): Attachment {
  const isPhoto = kind === "photo";
  return {
    url: `/attachments/${id}`,
    kind,
    contentType: isPhoto ? "image/jpeg" : "video/mp4",
    fileName: isPhoto ? `photo-${id}.jpg` : `video-${id}.mp4`,
    width: isPhoto ? SAMPLE_PHOTO.width : null,
    height: isPhoto ? SAMPLE_PHOTO.height : null,
  };
}
