import type { OperationRequestBodyContent, SuccessResponseJSON } from "openapi-typescript-helpers";

import type { Account, Center, Feature, paths, Student } from "@/types/api";

import { authenticateRequest } from "./authentication";
import { HttpError, requireRow } from "./http";
import type { ServerState } from "./state/server-state";

type Method = "get" | "post" | "put" | "patch" | "delete";

export interface PublicContext<Body = unknown> {
  state: ServerState;
  /** The value of the path's `{id}` segment. */
  id: string;
  query: URLSearchParams;
  headers: Headers;
  /** Parsed JSON, or the fields of a form. */
  body: Body;
}

export interface AccountContext<Body = unknown> extends PublicContext<Body> {
  account: Account;
  center: Center;
  /** Answers 404 for another account's student. Defaults to the `studentId` query parameter. */
  getStudent: (studentId?: string | null) => Student;
}

export interface Route {
  /** As in "POST /bookings/{id}/cancel". */
  name: string;
  handle: (context: PublicContext) => Promise<Response> | Response;
}

interface RouteOptions {
  /** The center needs any one of these. */
  features?: Feature[];
  /** Defaults to 200, or to 204 when the handler returns nothing. */
  status?: number;
}

type Operation<Path extends keyof paths, Verb extends Method> = NonNullable<paths[Path][Verb]>;
type Reply<Json> = ([Json] extends [undefined] ? void : Json) | Response;
type Handler<Schema extends Record<string, unknown>> = (
  context: AccountContext<NonNullable<OperationRequestBodyContent<Schema>>>,
) => Reply<SuccessResponseJSON<Schema>> | Promise<Reply<SuccessResponseJSON<Schema>>>;

/** A route that needs a signed-in account. The generated schema types its body and its reply. */
export function defineRoute<Path extends keyof paths, Verb extends Method>(
  method: Verb,
  path: Path,
  handler: Handler<Operation<Path, Verb>>,
  { features, status = 200 }: RouteOptions = {},
): Route {
  return {
    name: `${method.toUpperCase()} ${path}`,
    async handle(publicContext) {
      const context = createAccountContext(publicContext);
      if (features && !features.some((feature) => context.center.features.includes(feature))) {
        throw new HttpError(403, "feature_disabled");
      }
      // The body is not validated here: the app's typed client built it.
      const reply = await handler(context as Parameters<typeof handler>[0]);
      if (reply instanceof Response) {
        return reply;
      }
      return reply === undefined
        ? new Response(null, { status: 204 })
        : Response.json(reply, { status });
    },
  };
}

function createAccountContext(context: PublicContext): AccountContext {
  const { state, headers, query } = context;
  const account = authenticateRequest(state, headers);
  return {
    ...context,
    account,
    center: requireRow(state.centers.find(({ id }) => id === account.centerId)),
    getStudent: (studentId = query.get("studentId")) =>
      requireRow(
        state.students.find(({ id, accountId }) => id === studentId && accountId === account.id),
      ),
  };
}

export function findRoute(
  routes: Route[],
  method: string,
  pathname: string,
): { route: Route; id: string } | undefined {
  for (const route of routes) {
    const pattern = new RegExp(`^${route.name.replace(/\{\w+\}/g, "([^/]+)")}$`);
    const match = pattern.exec(`${method} ${pathname}`);
    if (match) {
      return { route, id: match[1] ?? "" };
    }
  }
  return undefined;
}
