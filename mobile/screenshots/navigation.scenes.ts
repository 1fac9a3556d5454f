import { defineScenes, type Scene } from "./define-scenes";
import { disconnectNetwork, selectRadio } from "./steps";

const addThreeStudents: Scene["arrange"] = ({ server: { state } }) => {
  const child = { accountId: "1", birthYear: 2018, levelCode: "green-2", levelName: "Green 2" };
  for (const firstName of ["Paula", "Jakob", "Valentina"]) {
    state.students.push({ ...child, id: state.createId(), firstName, isSelf: false });
  }
};

defineScenes({
  "one-student": { route: "/", tenantId: "yukimori", readyText: "Next lesson" },
  "six-students": {
    route: "/",
    arrange: addThreeStudents,
    act: ({ page }) => selectRadio(page, "Jakob"),
    readyText: "No upcoming lessons",
  },
  "six-students-profile": {
    route: "/profile",
    arrange: addThreeStudents,
    readyText: "Valentina",
    height: 1100,
  },
  "no-students": {
    route: "/",
    arrange: ({ server }) => server.state.students.forEach((student) => (student.accountId = "0")),
    readyText: "No students yet",
  },
  "nothing-cached": {
    route: "/",
    arrange: disconnectNetwork,
    readyText: "Retry",
  },
  "render-error": {
    route: "/",
    // The reply breaks the API's contract, so the next lesson's card throws while it renders.
    arrange: ({ server }) =>
      server.state.lessons.slots.forEach((slot) => Object.assign(slot, { meetingPoint: {} })),
    expectedError: /Objects are not valid as a React child/,
    readyText: "couldn’t show this screen",
  },
  "not-found": { route: "/no/such/page", readyText: "Page not found" },
});
