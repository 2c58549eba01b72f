import { grade } from '../grading';
import { httpMediaSource, Models, Packs, RETRY_POLICY, type DownloadRecord, type PackRecords } from '../media';
import { persistence } from '../platform/persistence';
import type { Device, Exchange, Pictures, Platform } from '../platform/types';
import {
  SittingVoice,
  Speaker,
  TakePlayer,
  type KeptAudio,
  type ListenQueue,
  type ReferenceAudio,
  type WordPlayer,
} from '../playback';
import { Sittings } from '../recording';
import { createEngine, loadWordsModel } from '../recording/engine';
import { Household, type Library } from '../storage';
import { ChosenTexts } from './chosen-texts';
import { ClassTable } from './class-table';
import { EvictionGuard } from './eviction-guard';
import { NoteChecker } from './note-checker';
import { Outbox } from './outbox';
import { openPlayback } from './playback';
import { Reminders } from './reminders';
import { runSelfCheck, type SelfCheckRequest } from './self-check';

/** All that the screens need, free of React. */
export interface Services {
  household: Household;
  /** The current profile's, whichever that is. */
  library: Library;
  outbox: Outbox;
  exchange: Exchange;
  pictures: Pictures;
  models: Models;
  packs: Packs;
  texts: ChosenTexts;
  sittings: Sittings;
  noteChecker: NoteChecker;
  classTable: ClassTable;
  takePlayer: TakePlayer;
  wordPlayer: WordPlayer;
  listenQueue: ListenQueue;
  keptAudio: KeptAudio;
  referenceAudio: ReferenceAudio;
  reminders: Reminders;
  evictionGuard: EvictionGuard;
  device: Device;
  selfCheck(request: SelfCheckRequest): Promise<void>;
}

export async function assembleServices(platform: Platform): Promise<Services> {
  const { files, fetchRange, microphone, device, openModel, newId } = platform;
  const now = () => Date.now();
  const source = httpMediaSource(platform.mediaUrl);
  const speaker = new Speaker(platform.player);
  const household = await Household.open({ ...platform, grade, now });
  const { library } = household;
  const outbox = new Outbox(household, files, platform.exchange, platform.pictures, now);
  // Only space is lost if this fails.
  await outbox.empty().catch(() => undefined);

  const downloading = { source, files, fetchRange, device, newId, retryPolicy: RETRY_POLICY };
  const packs = await Packs.open({
    ...downloading,
    records: {
      load: async () => (await household.readState<PackRecords>('packs')) ?? {},
      save: (records) => household.writeState('packs', records),
    },
  });
  const texts = await ChosenTexts.open(library, packs, platform.loadFont);

  const models = await Models.open({
    ...downloading,
    records: {
      load: async (kind) => (await household.readState<DownloadRecord>(`${kind}-model`)) ?? {},
      save: (kind, record) => household.writeState(`${kind}-model`, record),
    },
    async tryModel(kind, file) {
      const session = kind === 'words' ? (await loadWordsModel(openModel, file)).session : await openModel(file);
      await session.release();
    },
  });

  const playback = await openPlayback(platform, source, speaker, household);
  const reminders = new Reminders(library, platform.notifier, device, now, texts);
  const engine = createEngine(models, openModel, () => library.settings);
  const sittings = new Sittings({
    engine,
    library,
    files,
    microphone,
    device,
    newId,
    voice: new SittingVoice(speaker, playback.referenceAudio),
    mushaf: () => texts.current.mushaf,
    profileId: () => household.current.id,
  });
  const isReciting = () => sittings.isOpen;
  return {
    household,
    library,
    outbox,
    exchange: platform.exchange,
    pictures: platform.pictures,
    models,
    packs,
    texts,
    sittings,
    noteChecker: new NoteChecker({ ...platform, household, engine, models, now, isReciting }),
    classTable: await ClassTable.open({ household, texts, grade, now, isReciting }),
    takePlayer: new TakePlayer(speaker, files),
    ...playback,
    reminders,
    evictionGuard: new EvictionGuard(household, persistence, now),
    device,
    selfCheck: (request) => runSelfCheck({ platform, household, models, reminders, source, speaker }, request),
  };
}
