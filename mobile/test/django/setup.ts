import { timeoutManager } from "@tanstack/react-query";
import { configure } from "@testing-library/react-native";
import { WebSocket } from "ws";

// React Native provides this global; Node 20 does not.
Object.assign(globalThis, { WebSocket });

configure({ asyncUtilTimeout: 15_000 });

// These tests use real timers, and the query cache's must not keep the process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout,
  clearInterval,
});
