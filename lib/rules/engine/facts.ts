import type { NumberActivity } from "@/lib/history/types";
import type { BusyEvent, ContactMatch, Sim } from "@/lib/services/device";
import { createUnavailableReading, type Reading } from "@/lib/services/reading";

/** The values that rules depend on, beyond the call itself. */
export interface Facts {
  isInternational: boolean;
  /** The most specific spam pattern that matches the number. */
  spamPattern: string | null;
  activity: NumberActivity;
  /** Whether the app sees dialed calls, without which "never dialed" is unknown. */
  isDialingTracked: boolean;
  /** The contacts that have the number. */
  contacts: ContactMatch[];
  /** The current id of each contact that a rule names and that still exists. */
  currentContactIds: Record<string, string>;
  existingGroupIds: string[];
  existingCalendarIds: string[];
  busyEvents: BusyEvent[];
  bluetoothAddresses: string[];
  wifiSsid: string | null;
  sims: Sim[];
}

export type FactName = keyof Facts;
export type FactReaders = { [Name in FactName]: () => Promise<Reading<Facts[Name]>> };

/**
 * Reads each fact at most once, when it is first needed. Loaded facts are returned synchronously,
 * because an `await` per condition would dominate the decision time.
 */
export class FactCache {
  private readonly loads = new Map<FactName, Promise<void>>();
  private readonly readings: { [Name in FactName]?: Reading<Facts[Name]> } = {};

  constructor(private readonly readers: FactReaders) {}

  /** A reader that throws yields an unavailable reading with the cause "readFailed". */
  async load<Name extends FactName>(name: Name): Promise<Reading<Facts[Name]>> {
    if (!this.loads.has(name)) this.loads.set(name, this.storeReading(name));
    await this.loads.get(name);
    return this.get(name);
  }

  /** Returns undefined until `load(name)` has resolved. */
  find<Name extends FactName>(name: Name): Reading<Facts[Name]> | undefined {
    return this.readings[name];
  }

  get<Name extends FactName>(name: Name): Reading<Facts[Name]> {
    const reading = this.find(name);
    if (!reading) throw new Error(`Fact "${name}" was read before load("${name}") resolved`);
    return reading;
  }

  private async storeReading<Name extends FactName>(name: Name): Promise<void> {
    const readings: { [Key in Name]?: Reading<Facts[Key]> } = this.readings;
    try {
      readings[name] = await this.readers[name]();
    } catch {
      readings[name] = createUnavailableReading("readFailed");
    }
  }
}
