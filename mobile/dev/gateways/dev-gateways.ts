import Constants from "expo-constants";
import { Platform } from "react-native";

import { createExpoGateways } from "@/services/gateways/expo/expo-gateways";
import type { Gateways } from "@/services/gateways/gateways";

import { addBrowserStandIns } from "./browser/browser-gateways";
import { createFakeBackgroundTask } from "./fake-background-task";

const SERVER_PORT = 8000;

/** Expo Go runs no background task and has no push token. Local notifications stay real. */
function addExpoGoStandIns(gateways: Gateways): Gateways {
  return {
    ...gateways,
    backgroundTask: createFakeBackgroundTask(),
    push: { ...gateways.push, getToken: async () => null },
  };
}

/** Connects to the Django server on the machine that serves this bundle. */
export function createDevGateways(): Gateways {
  const isBrowser = Platform.OS === "web";
  const { hostname } = isBrowser
    ? window.location
    : new URL(`http://${Constants.expoConfig?.hostUri}`);
  const gateways = createExpoGateways(`http://${hostname}:${SERVER_PORT}`);
  return isBrowser ? addBrowserStandIns(gateways) : addExpoGoStandIns(gateways);
}
