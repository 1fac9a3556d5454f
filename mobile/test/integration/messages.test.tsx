import { screen } from "@testing-library/react-native";

import { runPython } from "../django/backend";
import { typeMessage } from "../messages/render-messages";
import { renderWithDjango } from "./render-with-django";

function sendStaffReply(email: string, text: string) {
  return runPython(`
from slopeday.accounts.models import Account
from slopeday.messaging.services import mark_read_by_staff, send_staff_message

account = Account.objects.get(center__tenant_id="alpenhorn", email="${email}")
reply = send_staff_message(account=account, sender=account.center.staff_users.first(), text="${text}")
mark_read_by_staff(account=account, up_to_sequence=reply.sequence)
`);
}

test("a message queued in airplane mode is sent within 10 seconds of reconnecting", async () => {
  const app = await renderWithDjango({ url: "/messages", email: "koval@example.com" });
  await screen.findByText("No messages yet");
  app.gateways.network.setOnline(false);
  typeMessage("We’ll come by at ten.");
  await app.press("Send");
  expect(await screen.findByText("Queued")).toBeOnTheScreen();

  app.gateways.network.setOnline(true);

  expect(await screen.findByText(/· Sent$/, {}, { timeout: 10_000 })).toBeOnTheScreen();
});

test("a staff reply and the read state appear unprompted", async () => {
  await renderWithDjango({ url: "/messages", email: "nowak@example.com" });
  await screen.findByText(/· Sent$/);

  await sendStaffReply("nowak@example.com", "Next week is fine.");

  expect(await screen.findByText("Next week is fine.")).toBeOnTheScreen();
  expect(await screen.findByText(/· Read$/)).toBeOnTheScreen();
});
