import { act, fireEvent, screen } from "@testing-library/react-native";
import { router, Stack } from "expo-router";
import { renderRouter } from "expo-router/testing-library";
import type { ReactElement } from "react";
import { Modal } from "react-native";
import { create } from "zustand";

import { Sheet, type SheetProps } from "@/components/ui/sheet";
import { durations } from "@/theme/motion";

const useScreenContent = create<{ element: ReactElement | null }>(() => ({ element: null }));

function SheetScreen() {
  return useScreenContent().element;
}

function renderScreen(element: ReactElement) {
  useScreenContent.setState({ element });
  renderRouter({
    _layout: () => <Stack screenOptions={{ headerShown: false }} />,
    index: SheetScreen,
    other: () => <TestSheet title="Other" />,
  });
}

function rerenderScreen(element: ReactElement) {
  act(() => useScreenContent.setState({ element }));
}

function TestSheet(props: Partial<SheetProps>) {
  return <Sheet visible title="Filters" onClose={jest.fn()} {...props} />;
}

function TwoSheets({ isFirstVisible }: { isFirstVisible: boolean }) {
  return (
    <>
      <TestSheet title="First" visible={isFirstVisible} />
      <TestSheet title="Second" />
    </>
  );
}

function finishExitAnimation() {
  act(() => jest.advanceTimersByTime(durations.base));
}

function pressSystemBack() {
  fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");
}

describe("Sheet", () => {
  it("asks to close on the system back button", () => {
    const onClose = jest.fn();
    renderScreen(<TestSheet onClose={onClose} />);

    pressSystemBack();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it("ignores the system back button while it is not dismissible", () => {
    const onClose = jest.fn();
    renderScreen(<TestSheet onClose={onClose} dismissible={false} />);

    pressSystemBack();

    expect(onClose).not.toHaveBeenCalled();
  });

  it("does not call onClosed during the exit animation", () => {
    const onClosed = jest.fn();
    renderScreen(<TestSheet onClosed={onClosed} />);

    rerenderScreen(<TestSheet onClosed={onClosed} visible={false} />);

    expect(onClosed).not.toHaveBeenCalled();
  });

  it("calls onClosed once after the modal is dismissed", () => {
    const onClosed = jest.fn();
    renderScreen(<TestSheet onClosed={onClosed} />);

    rerenderScreen(<TestSheet onClosed={onClosed} visible={false} />);
    finishExitAnimation();

    expect(onClosed).toHaveBeenCalledTimes(1);
  });

  it("waits while another sheet is open", () => {
    renderScreen(<TwoSheets isFirstVisible />);

    expect(screen.getByRole("heading")).toHaveTextContent("First");
  });

  it("opens after the other sheet has closed", () => {
    renderScreen(<TwoSheets isFirstVisible />);

    rerenderScreen(<TwoSheets isFirstVisible={false} />);
    finishExitAnimation();

    expect(screen.getByRole("heading")).toHaveTextContent("Second");
  });

  it("opens after the other sheet was unmounted while open", () => {
    renderScreen(<TestSheet key="first" title="First" />);

    rerenderScreen(<TestSheet key="second" title="Second" />);

    expect(screen.getByRole("heading")).toHaveTextContent("Second");
  });

  it("does not block the sheet of a screen that opens over its own", () => {
    renderScreen(<TestSheet />);

    act(() => router.push("/other"));
    finishExitAnimation();

    expect(screen.getByRole("heading")).toHaveTextContent("Other");
  });

  it("returns with its screen, without a call to onClosed", () => {
    const onClosed = jest.fn();
    renderScreen(<TestSheet onClosed={onClosed} />);
    act(() => router.push("/other"));
    finishExitAnimation();

    act(() => router.back());

    expect(screen.getByRole("heading")).toHaveTextContent("Filters");
    expect(onClosed).not.toHaveBeenCalled();
  });
});
