import { createPublicApiClient, readData } from "@/services/api/api-client";
import { createAuthHeaders } from "@/services/session/credentials";

import { GUARDIAN_EMAIL } from "../../dev/server/state/accounts";
import { SERVERS } from "./servers";

describe.each(SERVERS)("$name", ({ createGateways, signIn }) => {
  const createClient = () => createPublicApiClient(createGateways(GUARDIAN_EMAIL).server);

  test("GET /centers lists the centers by name with no sign-in", async () => {
    const centers = await readData(createClient().GET("/centers"));

    expect(centers).toMatchObject([
      { tenantId: "alpenhorn", name: "Alpenhorn Ski School", cancelWindowHours: 24 },
      { tenantId: "cedar-ridge", timezone: "America/Denver" },
      { tenantId: "polderpiste", features: expect.not.arrayContaining(["invoices"]) },
      { tenantId: "yukimori", currency: "JPY", currencyExponent: 0, utcOffsetMinutes: 540 },
    ]);
  });

  test("GET /me returns the account and its center", async () => {
    const { me } = await signIn();

    expect(me).toMatchObject({
      account: { email: GUARDIAN_EMAIL, status: "active", centerId: me.center.id },
      center: { tenantId: "alpenhorn" },
    });
  });

  test("GET /me lists the account's students, self first", async () => {
    const { me } = await signIn();

    expect(me.students).toMatchObject([
      { firstName: "Anna", levelCode: "red-1", levelName: "Red 1", isSelf: true },
      { firstName: "Mia", levelCode: "blue-2", levelName: "Blue 2", isSelf: false },
      { firstName: "Theo", levelCode: "green-1", levelName: "Green 1", isSelf: false },
    ]);
  });

  test("GET /me lists the center's levels in ascending order", async () => {
    const { me } = await signIn();

    expect(me.levels.map(({ code }) => code).join(" ")).toBe(
      "green-1 green-2 blue-1 blue-2 red-1 red-2 black-1",
    );
  });

  test("a request with no token is 401", async () => {
    const request = createClient().GET("/me");

    await expect(request).rejects.toMatchObject({ status: 401, code: "not_authenticated" });
  });

  test("an X-Center-Id that is not the token's center is 403", async () => {
    const { credentials, publicApi } = await signIn();
    const headers = createAuthHeaders(await credentials.getAccessToken(), "999");

    const request = publicApi.GET("/me", { headers });

    await expect(request).rejects.toMatchObject({ status: 403, code: "wrong_center" });
  });
});
