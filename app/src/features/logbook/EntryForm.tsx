import { useNavigation } from '@react-navigation/native';
import { LOGBOOK_LIMITS, type LogbookEntry } from '@university-staff/core/logbook';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import type { Course } from '@/features/courses/course';
import { useFormat } from '@/platform/format';
import { dotted } from '@/platform/text';
import { useTextErrors } from '@/platform/useTextErrors';
import { Button, DetailHeader, DiscardGuard, Notice, Screen, SectionTitle, TextField } from '@/ui';
import type { ShownEntry } from './entries';
import { EntryCard } from './EntryCard';
import { useEditLock } from './useEditLock';
import { useEntryDraft } from './useEntryDraft';

interface Props {
  course: Course;
  block: LogbookEntry['block'];
  /** The block's entries, and the one among them that is being edited. */
  entries: ShownEntry[];
  edited: ShownEntry | undefined;
}

export function EntryForm({ course, block, entries, edited }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const lock = useEditLock(edited);
  const { draft, change, parsed, saving, isUnsaved } = useEntryDraft({ courseId: course.id, block }, edited);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const errorOf = useTextErrors(parsed.error, wasSubmitted);
  const topicField = useRef<TextInput>(null);

  // An edit returns to its card. Leaving waits for the render that lifts the guard.
  const isEditSaved = saving.isSuccess && edited !== undefined;
  useEffect(() => {
    if (isEditSaved) navigation.goBack();
  }, [isEditSaved, navigation]);

  function save() {
    setWasSubmitted(true);
    if (parsed.success) saving.mutate(parsed.data);
    else if (parsed.error.issues[0]?.path[0] === 'topic') topicField.current?.focus();
  }

  const bind = (field: keyof typeof LOGBOOK_LIMITS) => ({
    value: draft[field],
    limit: LOGBOOK_LIMITS[field],
    error: errorOf(field),
    readOnly: lock !== undefined,
    onChangeText: (text: string) => change({ [field]: text }),
  });

  const subtitle = dotted(course.name, format.day(block.date), block.start);
  // While it is being written to disk, the new entry is already in the queue.
  const cards = entries
    .filter(({ id }) => saving.isSuccess || id !== draft.id)
    .map((entry) => <EntryCard key={entry.id} entry={entry} />);

  if (saving.isSuccess && !edited) {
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
          {saving.isError && <Notice tone="danger" message={t('logbook.notSaved')} />}
          <Button
            label={t('logbook.save')}
            disabled={lock !== undefined}
            busy={saving.isPending || saving.isSuccess}
            onPress={save}
          />
        </>
      }
    >
      {lock ? <Notice message={lock} /> : null}
      {edited?.syncError ? <Notice tone="danger" message={edited.syncError} /> : null}
      {!edited && cards.length > 0 && (
        <>
          {cards}
          <SectionTitle>{t('logbook.another')}</SectionTitle>
        </>
      )}
      <TextField
        ref={topicField}
        autoFocus={entries.length === 0}
        label={t('logbook.topic')}
        {...bind('topic')}
      />
      {(['activities', 'note'] as const).map((field) => (
        <TextField
          multiline
          key={field}
          label={t('logbook.optional', { field: t(`logbook.${field}`) })}
          {...bind(field)}
        />
      ))}
      <DiscardGuard active={isUnsaved} />
    </Screen>
  );
}
