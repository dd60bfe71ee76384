import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { Block } from '@university-staff/core/attendance';
import { toInstant } from '@university-staff/core/calendar';
import {
  canEditEntry,
  LOGBOOK_LIMITS,
  type LogbookEntry,
  LogbookInput,
} from '@university-staff/core/logbook';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import type { Course } from '@/features/courses/course';
import { serverNow, useNow } from '@/platform/clock';
import { useFormat } from '@/platform/format';
import { useStaff } from '@/platform/session';
import { dotted } from '@/platform/text';
import { useTextErrors } from '@/platform/useTextErrors';
import { newUuid } from '@/platform/uuid';
import { Button, DetailHeader, DiscardGuard, Notice, Screen, SectionTitle, TextField } from '@/ui';
import { logbookQueue, useEntries } from './entries';
import { EntryCard } from './EntryCard';

const FIELDS = ['topic', 'activities', 'note'] as const;
type Field = (typeof FIELDS)[number];

export function EntryForm({ block, course, entryId }: { block: Block; course: Course; entryId?: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const staff = useStaff();
  const now = useNow();
  const { entries } = useEntries(course.id);
  const [id] = useState(() => entryId ?? newUuid());
  const [typed, setTyped] = useState<Partial<Record<Field, string>>>({});
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const topicField = useRef<TextInput>(null);

  const existing = entries.find((entry) => entry.id === entryId);
  const isLocked = existing !== undefined && !canEditEntry(existing, staff.id, now);
  const original = {
    topic: existing?.topic ?? '',
    activities: existing?.activities ?? '',
    note: existing?.note ?? '',
  };
  const texts = { ...original, ...typed };
  const parsed = LogbookInput.safeParse({ id, blockId: block.id, ...texts });
  const errorOf = useTextErrors(parsed.error, wasSubmitted);

  const { mutate, isPending, isSuccess, isError } = useMutation({
    mutationFn(input: LogbookInput) {
      const entry: LogbookEntry = {
        ...input,
        note: input.note || null,
        block,
        authorId: staff.id,
        authorName: staff.name,
        syncState: 'pending',
        syncError: null,
        portalRef: null,
        firstSyncedAt: existing?.firstSyncedAt ?? null,
        updatedAt: toInstant(serverNow()),
      };
      return logbookQueue.add([{ id, payload: { courseId: course.id, entry } }]);
    },
  });
  // An edit returns to its card. Leaving waits for the render that lifts the guard.
  useEffect(() => {
    if (isSuccess && entryId) navigation.goBack();
  }, [isSuccess, entryId, navigation]);

  function save() {
    setWasSubmitted(true);
    if (parsed.success) mutate(parsed.data);
    else if (parsed.error.issues[0]?.path[0] === 'topic') topicField.current?.focus();
  }

  const bind = (field: Field) => ({
    value: texts[field],
    limit: LOGBOOK_LIMITS[field],
    error: errorOf(field),
    readOnly: isLocked,
    onChangeText: (text: string) => setTyped((before) => ({ ...before, [field]: text })),
  });

  // While it is being written to disk, the new entry is already in the queue.
  const ofBlock = entries.filter((entry) => entry.blockId === block.id && (isSuccess || entry.id !== id));
  const subtitle = dotted(course.name, format.day(block.date), block.start);
  const cards = ofBlock.map((entry) => <EntryCard key={entry.id} entry={entry} />);
  if (isSuccess && !entryId) {
    return (
      <Screen
        header={<DetailHeader title={t('logbook.saved')} subtitle={subtitle} />}
        footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
      >
        {cards}
      </Screen>
    );
  }

  return (
    <Screen
      header={<DetailHeader title={t('logbook.title')} subtitle={subtitle} />}
      footer={
        <>
          {isError && <Notice tone="danger" message={t('logbook.notSaved')} />}
          <Button
            label={t('logbook.save')}
            disabled={isLocked}
            busy={isPending || isSuccess}
            onPress={save}
          />
        </>
      }
    >
      {isLocked && <Notice message={t('logbook.locked')} />}
      {existing?.syncError ? <Notice tone="danger" message={existing.syncError} /> : null}
      {!entryId && ofBlock.length > 0 && (
        <>
          {cards}
          <SectionTitle>{t('logbook.another')}</SectionTitle>
        </>
      )}
      <TextField ref={topicField} label={t('logbook.topic')} {...bind('topic')} />
      <TextField multiline label={t('logbook.activities')} {...bind('activities')} />
      <TextField multiline label={t('logbook.optionalNote')} {...bind('note')} />
      <DiscardGuard active={!isSuccess && FIELDS.some((field) => texts[field] !== original[field])} />
    </Screen>
  );
}
