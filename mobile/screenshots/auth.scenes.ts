import { defineScenes, type SceneContext } from "./define-scenes";
import { disconnectNetwork, pressButton } from "./steps";

const picker = { route: "/", signedInAs: null };
const signIn = { ...picker, tenantId: "alpenhorn" };

const pressSignIn = ({ page }: SceneContext) => pressButton(page, "Sign in");

defineScenes({
  centers: { ...picker, readyText: "Polderpiste" },
  "centers-loading": { ...picker, arrange: ({ server }) => server.holdReplies("GET /centers") },
  "centers-no-match": {
    ...picker,
    act: ({ page }) => page.getByLabel("Search by name or town").fill("Zermatt"),
    readyText: "No centers match",
  },
  "centers-offline": {
    ...picker,
    arrange: disconnectNetwork,
    readyText: "Retry",
  },
  "sign-in": { ...signIn, readyText: "Change center" },
  "sign-in-inactive": {
    ...signIn,
    arrange: ({ gateways }) => gateways.signInBrowser.setEmail("inactive@example.com"),
    act: pressSignIn,
    readyText: "No active account at this center",
  },
  "sign-in-offline": {
    ...signIn,
    tenantId: "cedar-ridge",
    arrange: disconnectNetwork,
    readyText: "Reconnect to sign in",
  },
  "sign-in-expired": {
    route: "/",
    tenantId: "yukimori",
    arrange: ({ server }) => server.expireSessions(),
    readyText: "Please sign in again",
  },
});
