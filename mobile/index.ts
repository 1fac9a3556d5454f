import Constants from "expo-constants";

import { registerApp } from "@/register-app";
import { createExpoGateways } from "@/services/gateways/expo/expo-gateways";

// app.config.ts refuses to build without this value.
const apiBaseUrl: string = Constants.expoConfig?.extra?.apiBaseUrl;

registerApp(createExpoGateways(apiBaseUrl));
