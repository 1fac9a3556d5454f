import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";

import { parseJson } from "../parse-json";

/** The outbox holds the only copy of its messages, so a new version must convert the old ones. */
const OUTBOX_VERSION = 1;

const storedPhotoSchema = z.object({ fileKey: z.string(), width: z.number(), height: z.number() });

const draftSchema = z.object({ text: z.string(), photo: storedPhotoSchema.nullable() });

const queuedMessageSchema = draftSchema.extend({
  clientId: z.string(),
  localState: z.enum(["queued", "failed"]),
  /** Why a failed message failed, in the user's words. */
  failureReason: z.string().nullable(),
});

const outboxSchema = z.object({
  version: z.literal(OUTBOX_VERSION),
  draft: draftSchema,
  /** Oldest first. */
  messages: z.array(queuedMessageSchema),
});

export type StoredPhoto = z.infer<typeof storedPhotoSchema>;
export type Draft = z.infer<typeof draftSchema>;
export type QueuedMessage = z.infer<typeof queuedMessageSchema>;
export type OutboxState = z.infer<typeof outboxSchema>;

export const EMPTY_OUTBOX: OutboxState = {
  version: OUTBOX_VERSION,
  draft: { text: "", photo: null },
  messages: [],
};

export async function readOutbox(accountId: string): Promise<OutboxState> {
  const text = await AsyncStorage.getItem(getStorageKey(accountId));
  return parseJson(text, outboxSchema) ?? EMPTY_OUTBOX;
}

/** One row holds the draft and the queue, so a crash finds a message in exactly one of them. */
export function writeOutbox(accountId: string, state: OutboxState): Promise<void> {
  return AsyncStorage.setItem(getStorageKey(accountId), JSON.stringify(state));
}

export function deleteOutbox(accountId: string): Promise<void> {
  return AsyncStorage.removeItem(getStorageKey(accountId));
}

function getStorageKey(accountId: string): string {
  return `outbox:${accountId}`;
}
