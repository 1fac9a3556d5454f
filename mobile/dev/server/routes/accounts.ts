import { defineRoute, type Route } from "../route";
import { LEVELS } from "../state/centers";

export const accountsRoutes: Route[] = [
  { name: "GET /centers", handle: ({ state }) => Response.json(state.centers) },

  defineRoute("get", "/me", ({ state, account, center }) => ({
    account,
    center,
    students: state.students.filter(({ accountId }) => accountId === account.id),
    levels: LEVELS,
  })),
];
