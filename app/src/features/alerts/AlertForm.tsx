import { ALERT_LIMITS, AlertCategory, untoldSections } from '@university-staff/core/alerts';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';
import { type Course, sectionLabel } from '@/features/courses/course';
import { useOnline } from '@/platform/connection';
import { errorMessage } from '@/platform/errorMessage';
import { dotted } from '@/platform/text';
import { useTextErrors } from '@/platform/useTextErrors';
import { Button, Chip, ConfirmSheet, DetailHeader, DiscardGuard, Screen, Text, TextField } from '@/ui';
import { AlertSummary } from './AlertSummary';
import { BlockField } from './BlockField';
import { ChoiceField } from './ChoiceField';
import { DeliveryScreen } from './DeliveryScreen';
import { useAlertDraft } from './useAlertDraft';

export function AlertForm({ course, blockId }: { course: Course; blockId?: string }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { draft, change, taught, blocks, block, parsed, send, sending, isUnsent } = useAlertDraft(
    course,
    blockId,
  );
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const titleField = useRef<TextInput>(null);
  const bodyField = useRef<TextInput>(null);
  const errorOf = useTextErrors(parsed.error, wasSubmitted);
  // Only the server knows who was told of an earlier cancellation.
  const affected = block && block.state !== 'cancelled' ? block.sectionIds : [];
  const summary = { alert: draft, course, block, untold: untoldSections(affected, draft.sectionIds) };

  if (sending.data) return <DeliveryScreen {...summary} delivery={sending.data} />;

  function review() {
    Keyboard.dismiss();
    sending.reset();
    setWasSubmitted(true);
    setIsConfirming(parsed.success);
    const faulty = parsed.error?.issues[0]?.path[0];
    if (faulty === 'title') titleField.current?.focus();
    if (faulty === 'body') bodyField.current?.focus();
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
      {draft.category === 'cancellation' && (
        <BlockField
          blocks={blocks}
          chosen={block}
          isMissing={wasSubmitted && !block}
          onChange={(id) => change({ blockId: id })}
        />
      )}
      <TextField
        ref={titleField}
        label={t('alerts.title')}
        value={draft.title}
        limit={ALERT_LIMITS.title}
        error={errorOf('title')}
        onChangeText={(title) => change({ title })}
      />
      <TextField
        multiline
        ref={bodyField}
        label={t('alerts.body')}
        value={draft.body}
        limit={ALERT_LIMITS.body}
        error={errorOf('body')}
        onChangeText={(body) => change({ body })}
      />
      <Text variant="meta">{t('alerts.bodyHint')}</Text>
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
        cancelLabel={t('common.keepWriting')}
        busy={sending.isPending}
        error={sending.error ? errorMessage(sending.error) : undefined}
        onClose={() => setIsConfirming(sending.isPending)}
        onConfirm={send}
      >
        <AlertSummary {...summary} />
      </ConfirmSheet>
      <DiscardGuard active={isUnsent} />
    </Screen>
  );
}
