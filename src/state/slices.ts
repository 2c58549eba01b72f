import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ModelKind, DownloadStatus } from '../media';
import { NOT_LISTENING, type ListenState } from '../playback';
import { passageAyahs, wholeSurah, type AyahRef } from '../quran';
import { DEFAULT_SETTINGS, type Profile, type Settings } from '../storage';

export const settings = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: { changed: (_, { payload }: PayloadAction<Settings>) => payload },
});

export const household = createSlice({
  name: 'household',
  initialState: { profiles: [] as Profile[], current: { id: '', name: '' } },
  reducers: { changed: (_, { payload }: PayloadAction<{ profiles: Profile[]; current: Profile }>) => payload },
});

const absent: DownloadStatus = {
  state: 'absent',
  installed: null,
  offered: null,
  updateAvailable: false,
  bytesDone: 0,
  secondsLeft: null,
  failure: null,
};

export const downloads = createSlice({
  name: 'downloads',
  initialState: { words: absent, endings: absent },
  reducers: {
    changed(state, { payload }: PayloadAction<{ kind: ModelKind; status: DownloadStatus }>) {
      state[payload.kind] = payload.status;
    },
  },
});

interface PlayerState {
  /** What Listen plays: in order, and never empty. It has nothing to do with the passage under test. */
  playlist: AyahRef[];
  queue: ListenState;
  word: 'reference' | 'own' | 'ayah' | null;
}

const idlePlayer: PlayerState = {
  playlist: passageAyahs(wholeSurah(1)),
  queue: NOT_LISTENING,
  word: null,
};

export const player = createSlice({
  name: 'player',
  initialState: idlePlayer,
  reducers: {
    changed: (state, { payload }: PayloadAction<Partial<PlayerState>>) => ({ ...state, ...payload }),
  },
});

interface ToastState {
  message: { text: string; problem?: boolean } | null;
  regrading: { done: number; total: number } | null;
}

const noToast: ToastState = { message: null, regrading: null };

export const toast = createSlice({
  name: 'toast',
  initialState: noToast,
  reducers: {
    shown: (state, { payload }: PayloadAction<ToastState['message']>) => ({ ...state, message: payload }),
    regradingChanged: (state, { payload }: PayloadAction<ToastState['regrading']>) => ({
      ...state,
      regrading: payload,
    }),
  },
});
