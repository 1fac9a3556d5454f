import { defineScenes } from "./define-scenes";

defineScenes({
  "home-offline": {
    route: "/",
    act: async ({ page, changeApp }) => {
      await page.getByRole("radio", { name: "Mia" }).click();
      await changeApp(({ gateways }) => gateways.network.setOnline(false));
    },
    readyText: "Offline, updated",
  },
  "no-students": {
    route: "/",
    arrange: ({ server }) => server.state.students.forEach((student) => (student.accountId = "0")),
    readyText: "No students yet",
  },
  "nothing-cached": {
    route: "/",
    arrange: ({ gateways }) => gateways.network.setOnline(false),
    readyText: "Retry",
  },
  "not-found": { route: "/no/such/page", readyText: "Page not found" },
});
