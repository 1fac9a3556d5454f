import { randomUUID } from "expo-crypto";

export type IdempotentSender = <Result>(
  body: unknown,
  send: (idempotencyKey: string) => Promise<Result>,
) => Promise<Result>;

/**
 * An equal `body` keeps its key until it succeeds, so a retry after a lost response returns the
 * first result instead of writing twice. The server stores no key for a request that it refused.
 */
export function createIdempotentSender(): IdempotentSender {
  const keysByBody = new Map<string, string>();
  return async (body, send) => {
    const bodyText = JSON.stringify(body);
    const key = keysByBody.get(bodyText) ?? randomUUID();
    keysByBody.set(bodyText, key);
    const result = await send(key);
    keysByBody.delete(bodyText);
    return result;
  };
}
