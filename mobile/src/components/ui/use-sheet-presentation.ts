import { useEffect, useEffectEvent, useId } from "react";
import { Keyboard, Platform } from "react-native";
import { create } from "zustand";

import { durations } from "@/theme/motion";

interface SheetLock {
  /** The sheet that holds the lock, from its presentation until its native dismissal. */
  ownerId: string | null;
  isModalVisible: boolean;
}

const UNLOCKED: SheetLock = { ownerId: null, isModalVisible: false };

// iOS drops a modal that is presented while another is open or closing, so sheets share a lock.
const useSheetLock = create<SheetLock>(() => UNLOCKED);

function acquireLock(sheetId: string): void {
  if (useSheetLock.getState().ownerId !== null) return;
  Keyboard.dismiss();
  useSheetLock.setState({ ownerId: sheetId, isModalVisible: true });
}

function hideModal(): void {
  useSheetLock.setState({ isModalVisible: false });
}

/** Returns whether `sheetId` held the lock. */
function releaseLock(sheetId: string): boolean {
  const isOwner = useSheetLock.getState().ownerId === sheetId;
  if (isOwner) useSheetLock.setState(UNLOCKED);
  return isOwner;
}

/** Presents a sheet's modal once no other is open, and keeps it for the exit animation. */
export function useSheetPresentation(
  visible: boolean,
  onClosed?: () => void,
): { isPresented: boolean; handleDismiss: () => void } {
  const sheetId = useId();
  const { ownerId, isModalVisible } = useSheetLock();
  const isPresented = ownerId === sheetId && isModalVisible;
  const isDismissing = ownerId === sheetId && !isModalVisible;

  const handleDismiss = () => {
    if (releaseLock(sheetId) && !visible) onClosed?.();
  };
  const emitDismiss = useEffectEvent(handleDismiss);

  useEffect(() => {
    if (visible && ownerId === null) acquireLock(sheetId);
  }, [visible, ownerId, sheetId]);

  useEffect(() => {
    if (visible || !isPresented) return;
    const timeout = setTimeout(hideModal, durations.base);
    return () => clearTimeout(timeout);
  }, [visible, isPresented]);

  // `Modal` calls `onDismiss` only on iOS. Android removes its dialog with the commit.
  useEffect(() => {
    if (isDismissing && Platform.OS !== "ios") emitDismiss();
  }, [isDismissing]);

  useEffect(() => () => void releaseLock(sheetId), [sheetId]);

  return { isPresented, handleDismiss };
}
