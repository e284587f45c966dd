import { useEffect } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { AppState } from 'react-native';
import { useDebouncedCallback, type DebouncedState } from 'use-debounce';
import { useUpdatePlace } from '../../../api/places/placeQueries';
import type { Place } from '../../../api/schema';

const SAVE_DELAY_MS = 1_000;

export interface NoteForm {
  control: Control<{ note: string }>;
  saveNote: DebouncedState<() => void>;
}

/** A form without a Save button: a pending save is flushed on leaving the screen or the app. */
export function useNoteForm(place: Place): NoteForm {
  const updatePlace = useUpdatePlace(place);
  const { control, getValues, reset } = useForm({ defaultValues: { note: place.note } });
  const saveNote = useDebouncedCallback(() => {
    const note = getValues('note').trim();
    if (note !== place.note) updatePlace({ note });
  }, SAVE_DELAY_MS);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', saveNote.flush);
    return () => {
      subscription.remove();
      saveNote.flush();
    };
  }, [saveNote]);

  // Shows a note that another device has changed, unless that would replace unsaved text.
  useEffect(() => {
    if (!saveNote.isPending() && getValues('note').trim() !== place.note)
      reset({ note: place.note });
  }, [getValues, place.note, reset, saveNote]);

  return { control, saveNote };
}
