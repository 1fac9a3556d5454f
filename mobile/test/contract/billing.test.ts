import { type ApiClient, readData } from "@/services/api/api-client";

import { STUDENT_EMAIL } from "../../dev/server/state/accounts";
import { SERVERS } from "./servers";

function selectById(row: { id: string } | undefined) {
  return { params: { path: { id: row?.id ?? "" } } };
}

async function listInvoices(api: ApiClient) {
  return (await readData(api.GET("/invoices"))).results;
}

describe.each(SERVERS)("$name", ({ signIn }) => {
  async function signInForStudent(firstName: string) {
    const { api, getStudentId } = await signIn();
    const params = { query: { studentId: getStudentId(firstName) } };
    const punchCards = await readData(api.GET("/punchcards", { params }));
    const rentalCards = await readData(api.GET("/rental-cards", { params }));
    return { api, punchCards, rentalCards };
  }

  test("GET /punchcards lists Active cards first", async () => {
    const { punchCards } = await signInForStudent("Anna");

    expect([punchCards.at(0)?.state, punchCards.at(-1)?.state]).toEqual(["Active", "Expired"]);
  });

  test("GET /punchcards marks a card that expires soon", async () => {
    const { punchCards } = await signInForStudent("Theo");

    expect(punchCards[0]).toMatchObject({ state: "Active", expiresSoon: true });
  });

  test("GET /punchcards/{id} equals the list's row", async () => {
    const { api, punchCards } = await signInForStudent("Anna");

    const card = await readData(api.GET("/punchcards/{id}", selectById(punchCards.at(-1))));

    expect(card).toEqual(punchCards.at(-1));
  });

  test("a charge is a negative change in a card's history", async () => {
    const { api, punchCards } = await signInForStudent("Anna");

    const page = await readData(
      api.GET("/punchcards/{id}/transactions", selectById(punchCards.at(-1))),
    );

    expect(page).toMatchObject({ results: [{ kind: "charge", creditsDelta: -1 }], next: null });
  });

  test("GET /invoices has every status", async () => {
    const invoices = await listInvoices((await signIn()).api);

    expect(new Set(invoices.map(({ status }) => status))).toEqual(
      new Set(["Open", "Paid", "Overdue", "Cancelled"]),
    );
  });

  test("a part-paid invoice stays Open and says how to pay the rest", async () => {
    const invoices = await listInvoices((await signIn()).api);

    expect(invoices.find(({ amountCents }) => amountCents === 16300)).toMatchObject({
      status: "Open",
      paidCents: 10000,
      dueCents: 6300,
      payments: [{ isRefund: false, method: "Bank transfer" }],
      paymentDetails: { iban: "AT61 1904 3002 3457 3201", recipient: "Alpenhorn Ski School" },
    });
  });

  test("an invoice's pdfUrl serves a PDF", async () => {
    const { api, credentials, gateways } = await signIn();
    const [invoice] = await listInvoices(api);
    const { uri, headers } = await credentials.getFileSource(invoice?.pdfUrl ?? "");

    const response = await gateways.server.fetch(new Request(uri, { headers }));

    expect(await response.text()).toMatch(/^%PDF-/);
  });

  test.each(["/invoices/{id}", "/invoices/{id}/pdf"] as const)(
    "GET %s is 404 for another account",
    async (path) => {
      const [invoice] = await listInvoices((await signIn()).api);
      const { api } = await signIn({ email: STUDENT_EMAIL });

      await expect(api.GET(path, selectById(invoice))).rejects.toMatchObject({ status: 404 });
    },
  );

  test("GET /invoices is 403 at a center without invoices", async () => {
    const { api } = await signIn({ tenantId: "polderpiste" });

    await expect(api.GET("/invoices")).rejects.toMatchObject({ code: "feature_disabled" });
  });

  test("GET /rental-cards lists ended rentals last", async () => {
    const { rentalCards } = await signInForStudent("Anna");

    expect(rentalCards).toMatchObject([
      { state: "Upcoming", walletAvailable: true },
      { state: "Returned", walletAvailable: false },
    ]);
  });

  test("a save link does not mark the card as saved", async () => {
    const { api, rentalCards } = await signInForStudent("Mia");
    const options = selectById(rentalCards[0]);

    const { saveUrl } = await readData(api.POST("/rental-cards/{id}/wallet-save", options));
    const card = await readData(api.POST("/rental-cards/{id}/wallet-check", options));

    expect(saveUrl).toMatch(/^https?:\/\//);
    expect(card.walletSaved).toBe(false);
  });

  test("a returned rental gets no save link", async () => {
    const { api, rentalCards } = await signInForStudent("Anna");

    const request = api.POST("/rental-cards/{id}/wallet-save", selectById(rentalCards.at(-1)));

    await expect(request).rejects.toMatchObject({ status: 409, code: "invalid_state" });
  });
});
