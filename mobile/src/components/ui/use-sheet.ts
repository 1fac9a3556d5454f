import { useRef, useState } from "react";

interface SheetOptions {
  /** True for a sheet that its parent mounts for one use and unmounts in `onClosed`. */
  initiallyVisible?: boolean;
  onClosed?: () => void;
}

export interface SheetControl {
  /** Spread these on the `Sheet`. */
  props: { visible: boolean; onClose: () => void; onClosed: () => void };
  openSheet: () => void;
  /** Runs `callback` once the modal is gone, when navigation is safe on iOS. */
  closeSheet: (callback?: () => void) => void;
}

export function useSheet({ initiallyVisible = false, onClosed }: SheetOptions = {}): SheetControl {
  const [visible, setVisible] = useState(initiallyVisible);
  const callbackRef = useRef<() => void>(undefined);

  const closeSheet = (callback?: () => void) => {
    callbackRef.current = callback;
    setVisible(false);
  };
  const handleClosed = () => {
    callbackRef.current?.();
    onClosed?.();
  };

  return {
    props: { visible, onClose: () => closeSheet(), onClosed: handleClosed },
    openSheet: () => setVisible(true),
    closeSheet,
  };
}
