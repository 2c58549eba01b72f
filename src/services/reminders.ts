import pLimit from 'p-limit';
import { localMoment } from '../platform/local-time';
import type { DatedNotification, Device, Notifier } from '../platform/types';
import type { Mushaf, Passage } from '../quran';
import type { DayWork } from '../revision';
import type { Library } from '../storage';
import type { ChosenTexts } from './chosen-texts';

/** iOS keeps at most 64 notifications. Every use of the app moves this horizon on. */
const DAYS_AHEAD = 60;
const TRIAL_DELAY_MS = 3000;

/** The passage is null on a day when nothing is due. */
export type ReminderWording = (
  passage: Passage | null,
  mushaf: Mushaf,
  work: DayWork,
) => { title: string; body: string };

/** One dated notification a day, because a repeating one could not name what is due on each. */
export class Reminders {
  private wording: ReminderWording | null = null;
  private scheduled: string | null = null;
  private trial: DatedNotification[] = [];
  private readonly serially = pLimit(1);

  constructor(
    private readonly library: Library,
    private readonly notifier: Notifier,
    device: Pick<Device, 'onForeground'>,
    private readonly now: () => number,
    private readonly texts: ChosenTexts,
  ) {
    texts.subscribe(() => void this.update());
    library.subscribe(() => void this.update());
    device.onForeground(() => void this.update());
  }

  get onlyWhileOpen(): boolean {
    return this.notifier.onlyWhileOpen;
  }

  /** From now on, reschedules after every change and whenever the app comes to the front. */
  keepScheduled(wording: ReminderWording): void {
    this.wording = wording;
    void this.update();
  }

  /** False if the user or the system refuses notifications. */
  async enable(): Promise<boolean> {
    const reminderOn = await this.notifier.requestPermission();
    await this.library.updateSettings({ reminderOn });
    await this.idle();
    return reminderOn;
  }

  /** Schedules one notification for a few seconds from now, beside the reminders. False if they are refused. */
  async sendTrial(words: ReturnType<ReminderWording>): Promise<boolean> {
    if (!(await this.notifier.requestPermission())) return false;
    await this.serially(() => {
      this.trial = [{ at: this.now() + TRIAL_DELAY_MS, ...words }];
      return this.schedule();
    });
    return true;
  }

  idle(): Promise<void> {
    return this.serially(() => undefined);
  }

  /** A failure leaves `scheduled` unset, so the next change or return to the app tries again. */
  private update(): Promise<void> {
    return this.serially(() => this.schedule()).catch(() => undefined);
  }

  private async schedule(): Promise<void> {
    const { wording, library, notifier } = this;
    if (!wording) return;
    const { reminderOn, reminderTime } = library.settings;
    // Permission can be taken away in the system's settings, and the switch must not go on promising reminders.
    if (reminderOn && !(await notifier.isPermitted())) return library.updateSettings({ reminderOn: false });

    const now = this.now();
    const { mushaf } = this.texts.current;
    const notifications = (reminderOn ? await library.forecast(DAYS_AHEAD, mushaf) : [])
      .map(({ day, passage, work }) => ({ at: localMoment(day, reminderTime), ...wording(passage, mushaf, work) }))
      .concat(this.trial)
      .filter(({ at }) => at > now)
      .sort((a, b) => a.at - b.at);
    const fingerprint = JSON.stringify(notifications);
    if (fingerprint === this.scheduled) return;
    this.scheduled = null;
    await notifier.schedule(notifications);
    this.scheduled = fingerprint;
  }
}
