import "@expo/metro-runtime";
import "./preview.css";

import { maybeCompleteAuthSession } from "expo-web-browser";

import { registerApp } from "@/register-app";
import type { Gateways } from "@/services/gateways/gateways";

import { createDevGateways } from "./gateways/dev-gateways";
import { routeGlobalFetch } from "./global-fetch";
import { startScene } from "./scene";
import { startMemoryApp } from "./start-memory-app";

function createGateways(): Gateways {
  const { sceneSetup } = window;
  if (!sceneSetup && process.env.EXPO_PUBLIC_SERVER !== "memory") return createDevGateways();

  const { gateways } = sceneSetup ? startScene(sceneSetup) : startMemoryApp({ signedInAs: null });
  routeGlobalFetch(gateways.server);
  return gateways;
}

// In the browser preview, the sign-in popup loads this bundle only to return its code.
if (maybeCompleteAuthSession().type !== "success") registerApp(createGateways());
