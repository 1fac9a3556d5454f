import { act, fireEvent, screen } from "@testing-library/react-native";
import { Modal } from "react-native";

import { Sheet, type SheetProps } from "@/components/ui/sheet";
import { durations } from "@/theme/motion";

import { renderComponent } from "./render-component";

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
  beforeEach(() => jest.useFakeTimers());

  it("asks to close on the system back button", () => {
    const onClose = jest.fn();
    renderComponent(<TestSheet onClose={onClose} />);

    pressSystemBack();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it("ignores the system back button while it is not dismissible", () => {
    const onClose = jest.fn();
    renderComponent(<TestSheet onClose={onClose} dismissible={false} />);

    pressSystemBack();

    expect(onClose).not.toHaveBeenCalled();
  });

  it("does not call onClosed during the exit animation", () => {
    const onClosed = jest.fn();
    renderComponent(<TestSheet onClosed={onClosed} />);

    screen.rerender(<TestSheet onClosed={onClosed} visible={false} />);

    expect(onClosed).not.toHaveBeenCalled();
  });

  it("calls onClosed once after the modal is dismissed", () => {
    const onClosed = jest.fn();
    renderComponent(<TestSheet onClosed={onClosed} />);

    screen.rerender(<TestSheet onClosed={onClosed} visible={false} />);
    finishExitAnimation();

    expect(onClosed).toHaveBeenCalledTimes(1);
  });

  it("waits while another sheet is open", () => {
    renderComponent(<TwoSheets isFirstVisible />);

    expect(screen.getByRole("heading")).toHaveTextContent("First");
  });

  it("opens after the other sheet has closed", () => {
    renderComponent(<TwoSheets isFirstVisible />);

    screen.rerender(<TwoSheets isFirstVisible={false} />);
    finishExitAnimation();

    expect(screen.getByRole("heading")).toHaveTextContent("Second");
  });

  it("opens after the other sheet was unmounted while open", () => {
    renderComponent(<TestSheet key="first" title="First" />);

    screen.rerender(<TestSheet key="second" title="Second" />);

    expect(screen.getByRole("heading")).toHaveTextContent("Second");
  });
});
