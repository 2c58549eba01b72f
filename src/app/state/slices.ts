import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ModelKind, ModelStatus } from '../../media';
import type { ListenState } from '../../playback';
import { DEFAULT_SETTINGS, type Profile, type Settings } from '../../storage';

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

const absent: ModelStatus = {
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
    changed(state, { payload }: PayloadAction<{ kind: ModelKind; status: ModelStatus }>) {
      state[payload.kind] = payload.status;
    },
  },
});

export interface Playlist {
  surah: number;
  /** In rising order, and never empty. */
  ayahs: number[];
}

interface PlayerState {
  /** What Listen plays. It has nothing to do with the passage under test. */
  playlist: Playlist;
  queue: ListenState;
  word: 'reference' | 'own' | 'ayah' | null;
}

const idlePlayer: PlayerState = {
  playlist: { surah: 1, ayahs: [1, 2, 3, 4, 5, 6, 7] },
  queue: { status: 'idle', current: null, pass: 1, failure: null },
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
