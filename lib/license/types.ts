export type LicenseStatus = "trial" | "expired" | "unlocked";

/** The status is not stored: `getLicenseStatus` derives it from this, `firstRunAt` and the clock. */
export interface License {
  unlockToken: string | null;
  unlockedAt: string | null;
}

export interface LicenseState {
  license: License;
  /** Rejects with a `UserError` if the write fails. */
  unlockLicense(token: string): Promise<void>;
}
