import { grade } from '../grading';
import { httpMediaSource, Models, PATIENCE, type ModelRecord } from '../media';
import type { Device, Platform } from '../platform/types';
import { ListenQueue, Speaker, WordPlayer } from '../playback';
import { Recorder } from '../recording';
import { createEngine, loadWordsModel } from '../recording/engine';
import { Library } from '../storage';
import { Reminders } from './reminders';
import { runSelfCheck, type SelfCheckRequest } from './self-check';

/** All that the screens need, free of React. */
export interface Services {
  library: Library;
  models: Models;
  recorder: Recorder;
  wordPlayer: WordPlayer;
  listenQueue: ListenQueue;
  reminders: Reminders;
  device: Device;
  selfCheck(request: SelfCheckRequest): Promise<void>;
}

export async function assembleServices(platform: Platform): Promise<Services> {
  const { files, fetchRange, microphone, device, openModel, newId } = platform;
  const now = () => Date.now();
  const source = httpMediaSource(platform.mediaUrl);
  const speaker = new Speaker(platform.player);
  const library = await Library.open(await platform.openDatabase(), { files, grade, now, newId });

  const models = await Models.open({
    source,
    files,
    fetchRange,
    device,
    newId,
    patience: PATIENCE,
    records: {
      load: async (kind) => (await library.readState<ModelRecord>(`${kind}-model`)) ?? {},
      save: (kind, record) => library.writeState(`${kind}-model`, record),
    },
    async tryModel(kind, file) {
      const session = kind === 'words' ? (await loadWordsModel(openModel, file)).session : await openModel(file);
      await session.release();
    },
  });

  const reminders = new Reminders(library, platform.notifier, device, now);
  return {
    library,
    models,
    recorder: new Recorder({
      engine: createEngine(models, openModel),
      takes: library.takes,
      files,
      microphone,
      device,
      stopPlayback: () => speaker.silence(),
    }),
    wordPlayer: new WordPlayer(speaker, source, files, device),
    listenQueue: new ListenQueue(speaker, source, device),
    reminders,
    device,
    selfCheck: (request) => runSelfCheck({ platform, library, models, reminders, source, speaker }, request),
  };
}
