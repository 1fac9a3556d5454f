import { fireEvent, screen } from "@testing-library/react-native";

import { THREAD_QUERY_KEY, type ThreadPages } from "@/services/messaging/thread-pages";

import { buildMessage } from "../../dev/server/state/messaging";
import { actAndFlush, advanceTime } from "../helpers/time";
import { renderMessages } from "./render-messages";

const SENT_AT = "2027-01-08T08:00:00+01:00";

async function renderThread(messageCount: number) {
  const app = await renderMessages({
    arrange: ({ server }) => {
      server.state.messaging.messages = Array.from({ length: messageCount }, (_, index) =>
        buildMessage({ sequence: index + 1, sentAt: SENT_AT, text: `Note ${index + 1}` }),
      );
    },
  });
  await advanceTime(1000);
  return app;
}

async function measureOpening(messageCount: number) {
  const app = await renderThread(messageCount);
  const thread = app.services.queryClient.getQueryData<ThreadPages>(THREAD_QUERY_KEY);
  const cost = {
    requestCount: app.server.getRequests("GET /messages").length,
    loadedCount: thread?.pages.flatMap(({ results }) => results).length,
    mountedCount: screen.getAllByText(/^Note \d+$/).length,
  };
  screen.unmount();
  return cost;
}

function scrollToOffset(y: number) {
  return actAndFlush(() =>
    fireEvent.scroll(screen.getByTestId("thread"), {
      nativeEvent: {
        contentOffset: { x: 0, y },
        contentSize: { width: 400, height: 4000 },
        layoutMeasurement: { width: 400, height: 1600 },
      },
    }),
  );
}

async function scrollToStart() {
  await scrollToOffset(2400);
  await scrollToOffset(0);
}

test("a thread of 5,000 messages loads and mounts no more than one of 50", async () => {
  const shortThreadCost = await measureOpening(50);

  expect(await measureOpening(5000)).toEqual(shortThreadCost);
});

test("a long thread opens at its newest message", async () => {
  await renderThread(5000);

  expect(screen.getByText("Note 5000")).toBeOnTheScreen();
  expect(screen.queryByText("Note 4951")).not.toBeOnTheScreen();
});

test("scrolling to the start loads the older messages", async () => {
  await renderThread(60);

  await scrollToStart();

  expect(screen.getByText("Note 10")).toBeOnTheScreen();
});

test("a reply stays unread while the user reads older messages", async () => {
  const app = await renderThread(50);
  await scrollToStart();

  await actAndFlush(() => app.server.sockets.sendStaffMessage("See you soon"));

  expect(screen.getByRole("button", { name: "Go to the latest message" })).toBeOnTheScreen();
  expect(app.getLastStoredMessage()?.readAt).toBeNull();
});
