export const UNAVAILABLE_CAUSES = [
  "permissionDenied",
  /** Android hides the Wi-Fi name while the system location switch is off. */
  "locationOff",
  "readFailed",
  /** This Android version does not offer the value. */
  "unsupported",
  "unknownSim",
  /** Every contact, group or calendar that a condition names has been deleted. */
  "targetDeleted",
  /** A replayed call did not record the value. */
  "notRecorded",
] as const;

export type UnavailableCause = (typeof UNAVAILABLE_CAUSES)[number];

/** A value read from the device, or the cause that prevented the read. */
export type Reading<Value> =
  { isAvailable: true; value: Value } | { isAvailable: false; cause: UnavailableCause };

export function createReading<Value>(value: Value): Reading<Value> {
  return { isAvailable: true, value };
}

export function createUnavailableReading(cause: UnavailableCause): Reading<never> {
  return { isAvailable: false, cause };
}

export function mapReading<Value, Result>(
  reading: Reading<Value>,
  transform: (value: Value) => Result,
): Reading<Result> {
  return reading.isAvailable ? createReading(transform(reading.value)) : reading;
}

export function getValueOrDefault<Value>(
  reading: Reading<Value> | undefined,
  defaultValue: Value,
): Value {
  return reading?.isAvailable ? reading.value : defaultValue;
}
