import { screen } from "@testing-library/react-native";

import { REQUEST_TIMEOUT_MS } from "@/services/api/send-request";

import { invoiceIds } from "../../dev/server/billing/sample-invoices";
import { renderApp } from "../helpers/render-app";
import { actAndFlush, advanceTime } from "../helpers/time";

const url = `/invoice/${invoiceIds.partPaid}`;
const PDF_ROUTE = "GET /invoices/{id}/pdf";

test("Share PDF opens the share sheet with the downloaded invoice", async () => {
  const app = await renderApp({ url });

  await app.press("Share PDF");

  expect(app.gateways.sharing.sharedFiles).toEqual([
    {
      uri: "file:///downloads/invoice-2027-0014.pdf",
      mimeType: "application/pdf",
      title: "Invoice 2027-0014",
    },
  ]);
});

test("a failed download is explained and shares nothing", async () => {
  const app = await renderApp({ url });
  app.server.addFault(PDF_ROUTE, { status: 500, code: "server_error" });

  await app.press("Share PDF");

  expect(screen.getByText("Couldn’t get the PDF")).toBeOnTheScreen();
  expect(app.gateways.sharing.sharedFiles).toEqual([]);
});

test("a retry succeeds after the server rejected the access token", async () => {
  const app = await renderApp({ url });
  app.server.expireAccessTokens();
  await app.press("Share PDF");

  await app.press("Share PDF");

  expect(app.gateways.sharing.sharedFiles).toHaveLength(1);
});

test("a stalled download times out", async () => {
  const app = await renderApp({ url });
  app.server.holdReplies(PDF_ROUTE);
  await app.press("Share PDF");

  await advanceTime(REQUEST_TIMEOUT_MS);

  expect(screen.getByText("Couldn’t get the PDF")).toBeOnTheScreen();
});

test("leaving the screen cancels the download", async () => {
  const app = await renderApp({ url: "/invoices" });
  const releaseReply = app.server.holdReplies(PDF_ROUTE);
  await app.press(/^Invoice 2027-0014/);
  await app.press("Share PDF");

  await app.press("Back");
  await actAndFlush(releaseReply);

  expect(app.gateways.sharing.sharedFiles).toEqual([]);
});

test("Share PDF is disabled offline", async () => {
  const app = await renderApp({ url });

  await app.setOnline(false);

  expect(screen.getByRole("button", { name: "Share PDF" })).toBeDisabled();
});
