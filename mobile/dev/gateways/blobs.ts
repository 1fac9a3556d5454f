import type { DownloadRequest } from "@/services/gateways/files-gateway";
import type { ServerGateway } from "@/services/gateways/server-gateway";

export async function downloadBlob(
  server: ServerGateway,
  { url, headers, signal }: DownloadRequest,
): Promise<Blob> {
  const response = await server.fetch(new Request(url, { headers, signal }));
  if (!response.ok) throw new Error(`Download of ${url} failed with status ${response.status}.`);
  return response.blob();
}

/** Builds the form part for the photo that is stored under `key` as `dataUri`. */
export async function createPhotoPart(key: string, dataUri?: string | null): Promise<File> {
  if (!dataUri) throw new Error(`No file is stored under key "${key}".`);
  const blob = await (await fetch(dataUri)).blob();
  return new File([blob], key, { type: blob.type });
}
