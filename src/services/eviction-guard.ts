import { localDay } from '../platform/local-time';
import type { Installation, Persistence } from '../platform/persistence';
import type { Household } from '../storage';

const BACKED_UP_AT = 'backed-up-at';
const REMINDED_AT = 'backup-reminded-at';
/** The notice stays away this long after a backup or "Later". Safari evicts a site that is unused for as long. */
const QUIET_MS = 7 * 86_400_000;
/** The notice appears only once the history reaches either figure, so that it does not interrupt a new user. */
const MIN_HISTORY = { days: 3, recitations: 20 };

export interface EvictionRisk {
  /** Recitations since the last backup, over every profile. */
  unsaved: number;
  installation: Installation;
}

/** A browser may clear a site's storage unless it has granted persistence. */
export class EvictionGuard {
  private askedOn: string | null = null;

  constructor(
    private readonly household: Household,
    private readonly persistence: Persistence,
    private readonly now: () => number,
  ) {
    this.askDaily();
    household.library.subscribe(() => this.askDaily());
  }

  /** Null while there is nothing to tell the user. */
  async risk(): Promise<EvictionRisk | null> {
    if (await this.persistence.isGranted()) return null;
    const backedUpAt = (await this.household.readState<number>(BACKED_UP_AT)) ?? 0;
    const remindedAt = (await this.household.readState<number>(REMINDED_AT)) ?? 0;
    if (this.now() - Math.max(backedUpAt, remindedAt) < QUIET_MS) return null;
    const { recitations, days } = await this.household.recitedSince(backedUpAt);
    if (days < MIN_HISTORY.days && recitations < MIN_HISTORY.recitations) return null;
    return { unsaved: recitations, installation: this.persistence.installation() };
  }

  async install(): Promise<void> {
    await this.persistence.install();
    await this.persistence.request();
  }

  remindLater(): Promise<void> {
    return this.household.writeState(REMINDED_AT, this.now());
  }

  /** Chromium and Safari grant it once a site is much used. Firefox asks the user each time, so no more than daily. */
  private askDaily(): void {
    const today = localDay(this.now());
    if (this.askedOn === today) return;
    this.askedOn = today;
    void this.persistence.request();
  }
}

export const noteBackup = (household: Household, madeAt: number) => household.writeState(BACKED_UP_AT, madeAt);
