import { useSyncExternalStore } from 'react';
import type { CheckerState } from '../../services';
import { useServices } from '../../state/hooks';
import type { Note } from '../../storage';
import { useProfiles } from '../profiles/use-profiles';

export function useNotes(): readonly Note[] {
  const { notes } = useServices().household;
  return useSyncExternalStore(notes.subscribe, () => notes.listed);
}

/** The component is drawn again only when what it selects changes. */
export function useChecker<T>(select: (state: CheckerState) => T): T {
  const { noteChecker } = useServices();
  return useSyncExternalStore(noteChecker.subscribe, () => select(noteChecker.state));
}

export function usePupilName(profileId: string | null | undefined): string | undefined {
  const { profiles, nameOf } = useProfiles();
  const pupil = profiles.find(({ id }) => id === profileId);
  return pupil && nameOf(pupil);
}
