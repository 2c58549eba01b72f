import type { Services } from '../../services';
import { useAppDispatch, useAttempt, useServices } from '../../state/hooks';
import { queries } from '../../state/queries';
import type { Library, Note, Recitation } from '../../storage';

const noteQueries = queries.enhanceEndpoints({ addTagTypes: ['note'] }).injectEndpoints({
  endpoints: (build) => ({
    // A note that is checked again gets another sitting.
    noteParts: build.query<Recitation[], Pick<Note, 'id' | 'sittingId'>>({
      query:
        ({ id }) =>
        ({ household }: Services) =>
          household.notes.parts(id),
      providesTags: ['library', 'note'],
      keepUnusedDataFor: 0,
    }),
    // Its argument only says when to ask again.
    inboxBytes: build.query<number, string[]>({
      query:
        () =>
        ({ household }: Services) =>
          household.notes.audioBytes(),
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useInboxBytesQuery, useNotePartsQuery } = noteQueries;

/** Changes a note's recitations, whoever has them, and shows the change. */
export function useAmendNote(id: string) {
  const { notes } = useServices().household;
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  return (change: (library: Library) => Promise<unknown>) =>
    attempt(notes.amend(id, change).finally(() => dispatch(noteQueries.util.invalidateTags(['note']))));
}
