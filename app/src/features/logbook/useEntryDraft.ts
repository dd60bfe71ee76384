import { useMutation } from '@tanstack/react-query';
import { type LogbookEntry, LogbookInput } from '@university-staff/core/logbook';
import { useDraft, useKeepDraft } from '@/features/auth';
import { newUuid } from '@/platform/uuid';
import { type EntryPlace, queueEntry } from './queue';

/** The entry being written or edited, and its saving to the device. */
export function useEntryDraft(place: EntryPlace, existing: LogbookEntry | undefined) {
  const original = {
    topic: existing?.topic ?? '',
    activities: existing?.activities ?? '',
    note: existing?.note ?? '',
  };
  // It holds only the fields typed in, so the others follow a stored entry that is refreshed meanwhile.
  const [typed, change] = useDraft<{ id: string } & Partial<typeof original>>(() => ({
    id: existing?.id ?? newUuid(),
  }));
  const draft = { ...original, ...typed };
  const saving = useMutation({
    mutationFn: (input: LogbookInput) => queueEntry(input, place, existing),
  });
  const isChanged = (['topic', 'activities', 'note'] as const).some(
    (field) => draft[field] !== original[field],
  );
  const isUnsaved = isChanged && !saving.isSuccess;
  useKeepDraft(typed, isUnsaved);

  return {
    draft,
    change,
    parsed: LogbookInput.safeParse({ ...draft, blockId: place.block.id }),
    saving,
    isUnsaved,
  };
}
