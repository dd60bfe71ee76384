import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/ui';
import { markIfUnmarked, undoChanges } from '../data/marking';
import type { Register } from '../data/register';
import { useBlock, useCurrentRegister, useRegister } from '../data/registerStore';
import type { ManualTools } from '../useManualTools';

/** Marks the rest of the class, or of the chosen group, and offers to undo the last such change. */
export function BulkMarking({ tools }: { tools: ManualTools }) {
  const { t } = useTranslation();
  const { block, refusal } = useBlock();
  const { search, group, bulkChange, setBulkChange } = tools;
  const currentRegister = useCurrentRegister();
  const remainingIn = ({ rows }: Register) => rows.filter((row) => !row.mark && group.includes(row));
  const count = useRegister((register) => remainingIn(register).length);
  // During a search "the remaining" would be ambiguous, and the keyboard needs the room.
  if (refusal('mark') || block.state === 'closed' || search !== '') return null;

  async function markRemaining() {
    const changes = remainingIn(currentRegister()).map(({ studentId }) => ({
      studentId,
      status: 'present' as const,
    }));
    if (changes.length > 0) setBulkChange(await markIfUnmarked(block.id, changes));
  }

  async function undo() {
    if ((await undoChanges(block.id, bulkChange)).length > 0) setBulkChange([]);
  }

  return (
    <>
      {bulkChange.length > 0 && (
        <Notice
          tone="success"
          message={t('attendance.bulk.done', { count: bulkChange.length })}
          action={{ label: t('attendance.bulk.undo'), onPress: () => void undo() }}
        />
      )}
      {count > 0 && (
        <Button
          variant="secondary"
          label={t('attendance.bulk.remaining', { count })}
          onPress={() => void markRemaining()}
        />
      )}
    </>
  );
}
