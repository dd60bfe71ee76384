import { useMutation } from '@tanstack/react-query';
import { AlertInput } from '@university-staff/core/alerts';
import type { Block } from '@university-staff/core/attendance';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { useDraft, useKeepDraft } from '@/features/auth';
import type { Course } from '@/features/courses/course';
import { useBlocks } from '@/features/courses/queries';
import { useToday } from '@/platform/clock';
import { useFormat } from '@/platform/format';
import { newUuid } from '@/platform/uuid';
import { NotifierContext } from './notifier';

type Words = Pick<AlertInput, 'title' | 'body'>;

/** It has a title or a body once that is typed. Until then the form shows the suggested one. */
interface Choices extends Omit<AlertInput, keyof Words>, Partial<Words> {
  /** By content. The server answers a known id with its first alert, so a retry keeps its id and an edit does not. */
  triedIds: Record<string, string>;
}

/** A cancelled block stays on offer, since a merged section's own teacher has still to tell it. */
function useCancellableBlocks(taughtIds: string[], chosenId: Choices['blockId']) {
  const today = useToday();
  return (useBlocks().data ?? []).filter(
    ({ id, sectionIds, state, date }) =>
      taughtIds.some((taught) => sectionIds.includes(taught)) &&
      state !== 'closed' &&
      state !== 'holiday' &&
      (date >= today || state === 'incomplete' || id === chosenId),
  );
}

function useSuggestedWords(course: Course, cancelled: Block | undefined): Words {
  const { t } = useTranslation();
  const format = useFormat();
  if (!cancelled) return { title: '', body: '' };
  const facts = { course: course.name, day: format.day(cancelled.date, 'long'), time: cancelled.start };
  return { title: t('alerts.cancellationTitle'), body: t('alerts.cancellationBody', facts) };
}

/** The alert being written, what it may be sent to, and its sending. */
export function useAlertDraft(course: Course, blockId: string | undefined) {
  const notifier = use(NotifierContext);
  const taught = course.sections.filter(({ teaches }) => teaches);
  const taughtIds = taught.map(({ id }) => id);
  const [choices, change] = useDraft<Choices>(() => ({
    id: newUuid(),
    category: blockId ? 'cancellation' : 'block_change',
    sectionIds: taughtIds,
    blockId,
    triedIds: {},
  }));
  const blocks = useCancellableBlocks(taughtIds, choices.blockId);
  const block = blocks.find(({ id }) => choices.category === 'cancellation' && id === choices.blockId);
  const draft = { ...useSuggestedWords(course, block), ...choices, blockId: block?.id };

  const parsed = AlertInput.safeParse(draft);

  const sending = useMutation({ mutationFn: (alert: AlertInput) => notifier.send(alert) });
  function send() {
    if (!parsed.success) return;
    const content = JSON.stringify({ ...parsed.data, sectionIds: [...draft.sectionIds].sort() });
    const id = choices.triedIds[content] ?? newUuid();
    change({ triedIds: { ...choices.triedIds, [content]: id } });
    sending.mutate({ ...parsed.data, id });
  }

  const isTyped = Boolean(choices.title || choices.body);
  const wasTried = Object.keys(choices.triedIds).length > 0;
  const isUnsent = (isTyped || wasTried) && !sending.isSuccess;
  useKeepDraft(choices, isUnsent);

  return { draft, change, taught, blocks, block, parsed, send, sending, isUnsent };
}
