export interface LinksGateway {
  /** Opens an `https:`, `tel:` or `mailto:` URL. Rejects if no app handles it. */
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}
