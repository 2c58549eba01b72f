import { createAudioPlayer, type AudioStatus } from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { fileAt } from './files.native';
import type { Player, PlayerEvent, Sound } from './types';

function eventOf(status: AudioStatus, hasStarted: boolean): PlayerEvent | null {
  if (status.error) return 'failed';
  if (status.didJustFinish) return 'finished';
  // Android says `playing` while it buffers.
  if (status.playing && !status.isBuffering) return 'playing';
  // Both phones say `paused` while a sound loads.
  if (!hasStarted) return null;
  return status.timeControlStatus === 'paused' ? 'paused' : 'waiting';
}

/** One AudioPlayer for everything, since AudioPlaylist has no lock-screen controls. */
export function createPlayer(): Player {
  // Otherwise iOS ends the audio session 100 ms after each sound, even under a recording that has just begun.
  const player = createAudioPlayer(null, { keepAudioSessionActive: true });
  // There is no "play until", so a span of a recording is played from a file of its own.
  const clip = new File(Paths.cache, 'clip.wav');
  let current: { onEvent: (event: PlayerEvent) => void; hasStarted: boolean } | null = null;
  let onLockScreen = false;

  player.addListener('playbackStatusUpdate', (status) => {
    const event = current && eventOf(status, current.hasStarted);
    if (!current || !event) return;
    current.hasStarted = true;
    current.onEvent(event);
  });

  function showOnLockScreen(metadata: Sound['lockScreen']): void {
    if (metadata && onLockScreen) player.updateLockScreenMetadata(metadata);
    else if (metadata || onLockScreen) player.setActiveForLockScreen(metadata !== undefined, metadata);
    onLockScreen = metadata !== undefined;
  }

  function removeClip(): void {
    if (clip.exists) clip.delete();
  }

  function uriOf(source: Sound['source']): string {
    removeClip();
    if ('url' in source) return source.url;
    if ('file' in source) return fileAt(source.file).uri;
    clip.create();
    clip.write(source.wav);
    return clip.uri;
  }

  /** iOS throws when it cannot have the audio session, as during a call. */
  function orFail(work: () => void): void {
    try {
      work();
    } catch {
      current?.onEvent('failed');
    }
  }

  removeClip();
  return {
    play({ source, speed, lockScreen }, onEvent) {
      current = { onEvent, hasStarted: false };
      orFail(() => {
        // Replacing a sound that is playing makes iOS start the new one by itself later, even after a stop.
        player.pause();
        player.replace({ uri: uriOf(source) });
        // iOS keeps the pitch setting on each sound, not on the player.
        player.setPlaybackRate(speed, 'high');
        showOnLockScreen(lockScreen);
        player.play();
      });
    },
    pause: () => player.pause(),
    resume: () => orFail(() => player.play()),
    setSpeed: (speed) => player.setPlaybackRate(speed, 'high'),
    stop() {
      current = null;
      player.pause();
      showOnLockScreen(undefined);
      removeClip();
    },
  };
}
