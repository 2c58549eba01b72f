import type { Player, PlayerEvent } from './types';

export function createPlayer(): Player {
  // One element throughout: Safari lets a page go on playing only through an element that a tap once started.
  const audio = new Audio();
  let listener: ((event: PlayerEvent) => void) | null = null;

  audio.onwaiting = () => listener?.('waiting');
  audio.onplaying = () => listener?.('playing');
  audio.onended = () => listener?.('finished');
  audio.onerror = () => listener?.('failed');
  audio.onpause = () => {
    if (audio.paused && !audio.ended) listener?.('paused');
  };

  function start(): void {
    audio.play().catch((error: unknown) => {
      // Other rejections mean that the sound was replaced, or come with an error event.
      if (error instanceof DOMException && error.name === 'NotAllowedError') listener?.('paused');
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

  return {
    play({ source, speed, lockScreen }, onEvent) {
      forgetSound();
      listener = onEvent;
      audio.src = 'url' in source ? source.url : URL.createObjectURL(new Blob([source.wav], { type: 'audio/wav' }));
      setSpeed(speed);
      showOnLockScreen(lockScreen);
      start();
    },
    pause: () => audio.pause(),
    resume: start,
    setSpeed,
    stop() {
      forgetSound();
      listener = null;
      audio.removeAttribute('src');
      audio.load();
      showOnLockScreen();
    },
  };
}
