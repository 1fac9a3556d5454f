// The browser preview applies real CSS and other tests apply no classes, so only this file runs
// NativeWind's native compiler and runtime.

// Under Jest, the runtime does not register React Native's components by itself.
import "react-native-css-interop/dist/runtime/components";

import { screen } from "@testing-library/react-native";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { Platform } from "react-native";
import { StyleSheet as InteropStyleSheet } from "react-native-css-interop";

import { palettes } from "@/theme/palette";

import { renderApp } from "../helpers/render-app";
import { compileNativeStyles } from "./compile-styles";

const SOURCE_DIRECTORY = path.join(__dirname, "../../src");
/** Removes the browser's focus ring. */
const PREVIEW_CLASS = "outline-none";

const styles = compileNativeStyles(Platform.OS);
InteropStyleSheet.registerCompiled(styles);

function hasNativeStyle(className: string) {
  const ruleSet = styles.rules?.[className];
  return ruleSet !== undefined && !ruleSet.warnings;
}

/** A string literal counts as a class list if it contains a known class with a hyphen. */
function listUsedClasses() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: "utf8" })
    .filter((fileName) => fileName.endsWith(".tsx"))
    .map((fileName) => readFileSync(path.join(SOURCE_DIRECTORY, fileName), "utf8"))
    .flatMap((source) => source.match(/"[^"\n]*"/g) ?? [])
    .map((literal) => literal.slice(1, -1).split(" "))
    .filter((words) => words.some((word) => word.includes("-") && styles.rules?.[word]))
    .flat();
}

function listUnresolvedClassNames() {
  return screen.root
    .findAll(({ type, props }) => typeof type === "string" && Boolean(props.className))
    .flatMap(({ props }) => props.className.split(" "))
    .filter(hasNativeStyle);
}

test("every class in the source compiles to a native style", () => {
  const unsupportedClasses = listUsedClasses().filter((className) => !hasNativeStyle(className));

  expect(unsupportedClasses).toEqual([PREVIEW_CLASS]);
});

test.each(["/book", "/wallet", "/messages", "/request"])(
  "%s passes no className to a component that ignores it",
  async (url) => {
    await renderApp({ url });

    expect(listUnresolvedClassNames()).toEqual([]);
  },
);

test("a control keeps its classes next to its animated style, in the chosen scheme", async () => {
  const app = await renderApp({ url: "/appearance" });

  await app.press("Dark", "radio");
  await app.press("Back");

  expect(screen.getByRole("button", { name: "Progress" })).toHaveStyle({
    backgroundColor: palettes.dark.card,
    minHeight: 48,
    transform: [{ scale: 1 }],
  });
});
