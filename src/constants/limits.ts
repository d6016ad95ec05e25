/** Bounds of user input. Validation messages interpolate these by name. */
export const LIMITS = {
  projectNameLength: 100,
  buildingNameLength: 100,
  roomNameLength: 60,
  assetCodeLength: 50,
  assetNameLength: 120,
  minInstallYear: 1900,
  minYearBuilt: 1000,
  maxFloorCount: 200,
  maxIntervalMonths: 240,
} as const;
