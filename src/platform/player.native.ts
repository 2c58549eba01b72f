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
  const clips = { wav: new File(Paths.cache, 'clip.wav'), mp3: new File(Paths.cache, 'clip.mp3') };
  let current: { onEvent: (event: PlayerEvent) => void; hasStarted: boolean } | null = null;
  let onLockScreen = false;

  player.addListener('playbackStatusUpdate', (status) => {
    // After a call both phones resume what was playing when it came, even if the app has stopped it since.
    if (!current && status.playing) player.pause();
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
    for (const clip of Object.values(clips)) if (clip.exists) clip.delete();
  }

  function uriOf(source: Sound['source']): string {
    removeClip();
    if ('url' in source) return source.url;
    if ('file' in source) return fileAt(source.file).uri;
    const [clip, bytes] = 'wav' in source ? [clips.wav, source.wav] : [clips.mp3, source.mp3];
    clip.create();
    clip.write(bytes);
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
        player.muted = false;
        player.play();
      });
    },
    pause: () => player.pause(),
    resume: () => orFail(() => player.play()),
    setSpeed: (speed) => player.setPlaybackRate(speed, 'high'),
    positionMs: () => player.currentTime * 1000,
    stop() {
      current = null;
      player.pause();
      // Muted, in case the system resumes it after a call before the app can pause it again.
      player.muted = true;
      showOnLockScreen(undefined);
      removeClip();
    },
  };
}
