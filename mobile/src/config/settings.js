export const RETENTION_MONTHS = [3, 6, 12, 24];
export const FUTURE_MONTHS = [1, 3, 6, 12];
export const AUTO_LOCK_MINUTES = [5, 15, 60];

export const DEFAULT_SETTINGS = {
  retentionMonths: 12,
  futureMonths: 6,
  wifiOnly: false,
  autoLockMin: 15,
  biometric: false,
  isBiometricOfferOpen: true,
  pushEnabled: true,
};
