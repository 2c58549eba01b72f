export { AudioServer } from './audio-server';
export { KeptAudio, type KeptPassage } from './kept-audio';
export { ListenQueue, NOT_LISTENING, type ListenItem, type ListenState } from './listen-queue';
export { reciterOf } from './reciter';
export { ReferenceAudio } from './reference-audio';
export { SittingVoice } from './sitting-voice';
export { Speaker } from './speaker';
export { TakePlayer } from './take-player';
export { WordPlayer } from './word-player';
