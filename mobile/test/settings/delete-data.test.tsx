import { screen } from "@testing-library/react-native";

import { renderApp, type TestApp } from "../helpers/render-app";

const url = "/delete-data";

async function requestDeletion(app: TestApp) {
  await app.press("Request deletion");
  await app.press("Send request");
}

test("the confirmation says what is erased, what is kept and when the center answers", async () => {
  const app = await renderApp({ url });

  await app.press("Request deletion");

  expect(screen.getByText(/will be erased.+Invoices are kept.+within 30 days/)).toBeOnTheScreen();
});

test("declining the confirmation sends nothing", async () => {
  const app = await renderApp({ url });
  await app.press("Request deletion");

  await app.press("Keep my data");

  expect(app.server.getRequests("POST /deletion-requests")).toEqual([]);
});

test('a later visit still shows "Request sent", with the answer date', async () => {
  const app = await renderApp({ url });
  await requestDeletion(app);
  await app.restart({ url: "/more" });

  await app.press("Delete my data, Requested");

  expect(screen.getByText("Request sent")).toBeOnTheScreen();
  expect(screen.getByText(/by 7 February 2027/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Request deletion" })).not.toBeOnTheScreen();
});

test("a failed request is explained in the sheet", async () => {
  const app = await renderApp({ url });
  app.server.addFault("POST /deletion-requests", { drop: "request" });

  await requestDeletion(app);

  expect(screen.getByRole("alert")).toHaveTextContent(/No connection/);
});

test("offline, the request is disabled", async () => {
  const app = await renderApp({ url });

  await app.setOnline(false);

  expect(screen.getByRole("button", { name: "Request deletion" })).toBeDisabled();
});
