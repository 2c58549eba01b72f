export { ListenQueue, type ListenItem, type ListenRequest, type ListenState } from './listen-queue';
export { Speaker } from './speaker';
export { WordPlayer, type NowPlaying, type WordPlayback } from './word-player';
