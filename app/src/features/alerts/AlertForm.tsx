import { useMutation } from '@tanstack/react-query';
import { ALERT_LIMITS, AlertCategory, AlertInput, untoldSections } from '@university-staff/core/alerts';
import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { type Course, sectionLabel } from '@/features/courses/course';
import { useBlocks } from '@/features/courses/queries';
import { useToday } from '@/platform/clock';
import { useOnline } from '@/platform/connection';
import { errorMessage } from '@/platform/errorMessage';
import { useFormat } from '@/platform/format';
import { capitalize, dotted } from '@/platform/text';
import { useTextErrors } from '@/platform/useTextErrors';
import { newUuid } from '@/platform/uuid';
import { Button, Chip, ConfirmSheet, DetailHeader, DiscardGuard, Notice, Screen, TextField } from '@/ui';
import { AlertSummary, DeliveryScreen } from './AlertSummary';
import { ChoiceField } from './ChoiceField';
import { NotifierContext } from './notifier';

const DATES_PER_PAGE = 6;

export function AlertForm({ course, blockId }: { course: Course; blockId?: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const today = useToday();
  const notifier = use(NotifierContext);
  const taught = course.sections.filter(({ teaches }) => teaches);
  const [draft, setDraft] = useState<AlertInput>(() => ({
    id: newUuid(),
    category: blockId ? 'cancellation' : 'block_change',
    title: '',
    body: '',
    sectionIds: taught.map(({ id }) => id),
    blockId,
  }));
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const [dateCount, setDateCount] = useState(DATES_PER_PAGE);
  const sending = useMutation({ mutationFn: (alert: AlertInput) => notifier.send(alert) });
  // The server answers a known id with its first alert, so a retry keeps the id and any change takes a new one.
  const change = (fields: Partial<AlertInput>) =>
    setDraft((before) => ({ ...before, ...fields, id: newUuid() }));

  const isCancellation = draft.category === 'cancellation';
  // A cancelled block stays on offer, since a merged section's own teacher has still to tell it.
  const blocks = (useBlocks().data ?? []).filter(
    ({ id, sectionIds, state, date }) =>
      taught.some((section) => sectionIds.includes(section.id)) &&
      state !== 'closed' &&
      state !== 'holiday' &&
      (date >= today || state === 'incomplete' || id === blockId),
  );
  const offered = [
    ...blocks.filter(({ date }) => date >= today),
    ...blocks.filter(({ date }) => date < today),
  ];
  const block = isCancellation ? blocks.find(({ id }) => id === draft.blockId) : undefined;
  const parsed = AlertInput.safeParse({ ...draft, blockId: block?.id });
  const errorOf = useTextErrors(parsed.error, wasSubmitted);
  const summary = {
    alert: draft,
    course,
    block,
    untold: untoldSections(block?.sectionIds ?? [], draft.sectionIds),
  };

  if (sending.data) return <DeliveryScreen {...summary} delivery={sending.data} />;

  function review() {
    Keyboard.dismiss();
    sending.reset();
    setWasSubmitted(true);
    setIsConfirming(parsed.success);
  }

  const toggle = (id: string) =>
    change({
      sectionIds: draft.sectionIds.includes(id)
        ? draft.sectionIds.filter((other) => other !== id)
        : [...draft.sectionIds, id],
    });

  return (
    <Screen
      header={<DetailHeader title={t('alerts.screen')} subtitle={course.name} />}
      footer={
        <Button
          icon="megaphone-outline"
          label={t(online ? 'alerts.review' : 'common.needsConnection')}
          disabled={!online}
          onPress={review}
        />
      }
    >
      <ChoiceField label={t('alerts.category')}>
        {AlertCategory.options.map((category) => (
          <Chip
            key={category}
            label={t(`alerts.categories.${category}`)}
            selected={category === draft.category}
            onPress={() => change({ category })}
          />
        ))}
      </ChoiceField>
      {isCancellation && (
        <>
          <ChoiceField label={t('alerts.block')} error={wasSubmitted && !block && t('alerts.chooseBlock')}>
            {offered.slice(0, dateCount).map(({ id, date, start, state }) => (
              <Chip
                key={id}
                label={dotted(
                  capitalize(format.day(date)),
                  start,
                  state !== 'scheduled' && t(`common.blockState.${state}`),
                )}
                selected={id === block?.id}
                onPress={() => change({ blockId: id })}
              />
            ))}
          </ChoiceField>
          {offered.length === 0 && <Notice message={t('alerts.noBlocks')} />}
          {offered.length > dateCount && (
            <Button
              variant="secondary"
              label={t('alerts.moreBlocks')}
              onPress={() => setDateCount(dateCount * 3)}
            />
          )}
        </>
      )}
      <TextField
        label={t('alerts.title')}
        value={draft.title}
        limit={ALERT_LIMITS.title}
        error={errorOf('title')}
        onChangeText={(title) => change({ title })}
      />
      <TextField
        multiline
        label={t('alerts.body')}
        value={draft.body}
        limit={ALERT_LIMITS.body}
        error={errorOf('body')}
        onChangeText={(body) => change({ body })}
      />
      <ChoiceField
        role="group"
        label={t('alerts.sections')}
        error={draft.sectionIds.length === 0 && t('alerts.chooseSection')}
      >
        {taught.map((section) => (
          <Chip
            key={section.id}
            role="checkbox"
            label={dotted(sectionLabel(section), t('common.students', { count: section.studentIds.length }))}
            selected={draft.sectionIds.includes(section.id)}
            onPress={() => toggle(section.id)}
          />
        ))}
      </ChoiceField>
      <ConfirmSheet
        visible={isConfirming}
        title={t('alerts.confirm')}
        confirmLabel={t('alerts.send')}
        busy={sending.isPending}
        error={sending.error ? errorMessage(sending.error) : undefined}
        onClose={() => setIsConfirming(sending.isPending)}
        onConfirm={() => parsed.data && sending.mutate(parsed.data)}
      >
        <AlertSummary {...summary} />
      </ConfirmSheet>
      <DiscardGuard active={draft.title !== '' || draft.body !== ''} />
    </Screen>
  );
}
