import { useMutation } from '@tanstack/react-query';
import { AlertInput } from '@university-staff/core/alerts';
import { use } from 'react';
import { useDraft, useKeepDraft } from '@/features/auth';
import type { Course } from '@/features/courses/course';
import { useBlocks } from '@/features/courses/queries';
import { useToday } from '@/platform/clock';
import { newUuid } from '@/platform/uuid';
import { NotifierContext } from './notifier';

interface Draft extends AlertInput {
  /** By content. The server answers a known id with its first alert, so a retry keeps its id and an edit does not. */
  triedIds: Record<string, string>;
}

/** The alert being written, what it may be sent to, and its sending. */
export function useAlertDraft(course: Course, blockId: string | undefined) {
  const today = useToday();
  const notifier = use(NotifierContext);
  const taught = course.sections.filter(({ teaches }) => teaches);
  const [draft, change] = useDraft<Draft>(() => ({
    id: newUuid(),
    category: blockId ? 'cancellation' : 'block_change',
    title: '',
    body: '',
    sectionIds: taught.map(({ id }) => id),
    blockId,
    triedIds: {},
  }));

  const sending = useMutation({
    mutationFn(alert: AlertInput) {
      const content = JSON.stringify({ ...alert, sectionIds: [...alert.sectionIds].sort() });
      const id = draft.triedIds[content] ?? newUuid();
      change({ triedIds: { ...draft.triedIds, [content]: id } });
      return notifier.send({ ...alert, id });
    },
  });
  const isUnsent = !sending.isSuccess && (draft.title !== '' || draft.body !== '');
  useKeepDraft(draft, isUnsent);

  // A cancelled block stays on offer, since a merged section's own teacher has still to tell it.
  const blocks = (useBlocks().data ?? []).filter(
    ({ id, sectionIds, state, date }) =>
      taught.some((section) => sectionIds.includes(section.id)) &&
      state !== 'closed' &&
      state !== 'holiday' &&
      (date >= today || state === 'incomplete' || id === draft.blockId),
  );
  const block = draft.category === 'cancellation' ? blocks.find(({ id }) => id === draft.blockId) : undefined;

  return {
    draft,
    change,
    taught,
    blocks,
    block,
    parsed: AlertInput.safeParse({ ...draft, blockId: block?.id }),
    sending,
    isUnsent,
  };
}
