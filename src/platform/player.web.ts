import type { Clip, FileName, Player, PlayerEvent } from './types';
import { openFile } from './workers/private-files';

const blobOf = (clip: Clip) =>
  'wav' in clip ? new Blob([clip.wav], { type: 'audio/wav' }) : new Blob([clip.mp3], { type: 'audio/mpeg' });

export function createPlayer(): Player {
  // One element throughout: Safari lets a page go on playing only through an element that a tap once started.
  const audio = new Audio();
  let listener: ((event: PlayerEvent) => void) | null = null;
  /** A file that is still being opened. */
  let opening: { paused: boolean } | null = null;

  audio.onwaiting = () => listener?.('waiting');
  audio.onplaying = () => listener?.('playing');
  audio.onended = () => listener?.('finished');
  audio.onerror = () => listener?.('failed');
  audio.onpause = () => {
    if (audio.paused && !audio.ended) listener?.('paused');
  };

  // Calling `load` during any tap unlocks the element in Safari, so the first sound can start later, with no tap.
  addEventListener('click', () => !audio.src && audio.load(), { capture: true, once: true });

  function start(): void {
    const asked = listener;
    audio.play().catch((error: unknown) => {
      // Other rejections mean that the sound was replaced, or come with an error event.
      if (error instanceof DOMException && error.name === 'NotAllowedError') asked?.('blocked');
    });
  }

  function setSpeed(speed: number): void {
    // Loading a sound resets the rate to the default one.
    audio.defaultPlaybackRate = audio.playbackRate = speed;
  }

  function forgetSound(): void {
    if (audio.src.startsWith('blob:')) URL.revokeObjectURL(audio.src);
  }

  function showOnLockScreen(metadata?: MediaMetadataInit): void {
    if ('mediaSession' in navigator) navigator.mediaSession.metadata = metadata ? new MediaMetadata(metadata) : null;
  }

  function load(url: string, onEvent: (event: PlayerEvent) => void): void {
    forgetSound();
    opening = null;
    listener = onEvent;
    audio.src = url;
  }

  async function playFile(name: FileName, onEvent: (event: PlayerEvent) => void): Promise<void> {
    const mine = { paused: false };
    [opening, listener] = [mine, null];
    audio.pause();
    const file = await openFile(name).catch(() => null);
    if (opening !== mine) return;
    if (!file) return onEvent('failed');
    load(URL.createObjectURL(file), onEvent);
    if (!mine.paused) start();
  }

  return {
    play({ source, speed, lockScreen }, onEvent) {
      setSpeed(speed);
      showOnLockScreen(lockScreen);
      if ('file' in source) return void playFile(source.file, onEvent);
      load('url' in source ? source.url : URL.createObjectURL(blobOf(source)), onEvent);
      start();
    },
    pause: () => (opening ? void (opening.paused = true) : audio.pause()),
    resume: () => (opening ? void (opening.paused = false) : start()),
    setSpeed,
    positionMs: () => (opening ? 0 : audio.currentTime * 1000),
    stop() {
      forgetSound();
      listener = opening = null;
      audio.removeAttribute('src');
      audio.load();
      showOnLockScreen();
    },
  };
}
