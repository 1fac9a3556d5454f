import { HttpError } from "../http";
import type { AccountContext } from "../route";

/** Calls `create` once per `Idempotency-Key`. A repeat returns the first result. */
export function runIdempotently<Result>(
  { state, account, headers, body }: AccountContext,
  create: () => Result,
): Result {
  const key = headers.get("Idempotency-Key");
  if (key === null) return create();

  const accountKey = `${account.id}:${key}`;
  const bodyText = JSON.stringify(body);
  const record = state.booking.idempotencyKeys.get(accountKey) ?? { bodyText, result: create() };
  if (record.bodyText !== bodyText) throw new HttpError(409, "idempotency_key_reused");
  state.booking.idempotencyKeys.set(accountKey, record);
  return record.result as Result;
}
