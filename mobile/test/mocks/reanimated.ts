import { useState } from "react";

const libraryMock = jest.requireActual("react-native-reanimated/mock");

export const reanimatedMock = {
  ...libraryMock,
  useReducedMotion: () => false,
  // The library's mock returns a new object on each render; the real hook keeps one.
  useSharedValue: (initialValue) => useState(libraryMock.useSharedValue(initialValue))[0],
};
