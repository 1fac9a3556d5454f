import type { Error as ErrorBody } from "@/types/api";

const DEFAULT_PAGE_SIZE = 20;

/** Thrown by a handler to answer with an error. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorBody["code"],
  ) {
    super(`The in-memory server answered ${status} ${code}.`);
  }

  toResponse(): Response {
    return Response.json({ code: this.code, detail: this.message }, { status: this.status });
  }
}

/** Answers 404 when `row` is undefined. */
export function requireRow<Row>(row: Row | undefined): Row {
  if (row === undefined) {
    throw new HttpError(404, "not_found");
  }
  return row;
}

/** The cursor is the index of the page's first row. */
export function getPage<Row>(
  rows: Row[],
  query: URLSearchParams,
): { results: Row[]; next: string | null } {
  const startIndex = Number(query.get("cursor"));
  if (Number.isNaN(startIndex)) {
    throw new HttpError(400, "invalid");
  }
  const endIndex = startIndex + Number(query.get("limit") ?? DEFAULT_PAGE_SIZE);
  return {
    results: rows.slice(startIndex, endIndex),
    next: endIndex < rows.length ? String(endIndex) : null,
  };
}
