export { KeptAudio } from './kept-audio';
export { ListenQueue, NOT_LISTENING, type ListenItem, type ListenOptions, type ListenState } from './listen-queue';
export { Speaker } from './speaker';
export { WordPlayer, type NowPlaying, type WordPlayback } from './word-player';
