import { createEmitter } from "@/lib/emitter";
import type { NetworkGateway } from "@/services/gateways/network-gateway";

export interface FakeNetwork extends NetworkGateway {
  isOnline(): boolean;
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const changes = createEmitter<boolean>();
  let isOnline = true;
  return {
    subscribe(listener) {
      listener(isOnline);
      return changes.subscribe(listener);
    },
    isOnline: () => isOnline,
    setOnline(value) {
      isOnline = value;
      changes.emit(value);
    },
  };
}
