export interface LinkService {
  canOpenUrl: (url: string) => Promise<boolean>;
  /** Rejects when no app opens `url`. */
  openUrl: (url: string) => Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings: () => Promise<void>;
  shareText: (message: string) => Promise<void>;
}
