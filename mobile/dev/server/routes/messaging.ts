import type { Feature, Message, MessagePage } from "@/types/api";

import { createPhotoPart } from "../../gateways/blobs";
import { SAMPLE_PHOTO } from "../../gateways/sample-photo";
import { HttpError } from "../http";
import {
  addAttachment,
  getAttachment,
  getUnreadCount,
  listMessages,
  markMessagesRead,
} from "../messaging/thread";
import { defineRoute, type Route } from "../route";

const DEFAULT_PAGE_SIZE = 50;
const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
const JPEG_SIGNATURE = [0xff, 0xd8];

const features: Feature[] = ["chat"];

export const messagingRoutes: Route[] = [
  defineRoute(
    "get",
    "/messages",
    ({ state, account, query }) => getMessagePage(listMessages(state, account.id), query),
    { features },
  ),
  defineRoute(
    "get",
    "/messages/unread",
    ({ state, account }) => ({ unreadCount: getUnreadCount(state, account.id) }),
    { features },
  ),
  defineRoute(
    "post",
    "/messages/read",
    ({ state, account, body }) => {
      markMessagesRead(state, account.id, { fromStaff: true, ...body });
      return { unreadCount: getUnreadCount(state, account.id) };
    },
    { features },
  ),
  defineRoute(
    "post",
    "/attachments",
    async ({ state, account, body }) =>
      addAttachment(state, account.id, "photo", await validatePhoto(body.file)),
    { features, status: 201 },
  ),
  defineRoute(
    "get",
    "/attachments/{id}",
    async ({ state, account, id }) => {
      const { attachment, content } = getAttachment(state, account.id, `/attachments/${id}`);
      const body = content ?? (await createPhotoPart(attachment.fileName, SAMPLE_PHOTO.uri));
      return new Response(body, { headers: { "Content-Type": attachment.contentType } });
    },
    { features },
  ),
];

/** The cursor counts from the oldest message, so a new message does not shift the pages. */
function getMessagePage(messages: Message[], query: URLSearchParams): MessagePage {
  const endIndex = Number(query.get("cursor") ?? messages.length);
  const startIndex = Math.max(endIndex - Number(query.get("limit") ?? DEFAULT_PAGE_SIZE), 0);
  return {
    results: messages.slice(startIndex, endIndex).reverse(),
    next: startIndex > 0 ? String(startIndex) : null,
  };
}

async function validatePhoto(file: unknown): Promise<Blob> {
  if (!(file instanceof Blob)) {
    throw new HttpError(400, "invalid");
  }
  if (file.size > MAX_PHOTO_BYTES) {
    throw new HttpError(413, "too_large");
  }
  const bytes = new Uint8Array(await file.arrayBuffer());
  if (JPEG_SIGNATURE.some((byte, index) => bytes[index] !== byte)) {
    throw new HttpError(400, "unsupported_media");
  }
  return file;
}
