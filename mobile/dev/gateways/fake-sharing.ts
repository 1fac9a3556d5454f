import type { SharedFile, SharingGateway } from "@/services/gateways/sharing-gateway";

export interface FakeSharing extends SharingGateway {
  sharedFiles: SharedFile[];
}

export function createFakeSharing(): FakeSharing {
  const sharedFiles: SharedFile[] = [];
  return { sharedFiles, shareFile: async (file) => void sharedFiles.push(file) };
}
