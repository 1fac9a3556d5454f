import "@expo/metro-runtime";

import { maybeCompleteAuthSession } from "expo-web-browser";

import { registerApp } from "@/register-app";
import type { Gateways } from "@/services/gateways/gateways";

import { createDevGateways } from "./gateways/dev-gateways";
import { startScene } from "./scene";
import { startMemoryApp } from "./start-memory-app";

function createGateways(): Gateways {
  if (window.sceneSetup) return startScene(window.sceneSetup).gateways;
  if (process.env.EXPO_PUBLIC_SERVER === "memory") {
    return startMemoryApp({ signedInAs: null }).gateways;
  }
  return createDevGateways();
}

// In the browser preview, the sign-in popup loads this bundle only to return its code.
if (maybeCompleteAuthSession().type !== "success") registerApp(createGateways());
