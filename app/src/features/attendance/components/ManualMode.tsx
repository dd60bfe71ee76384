import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sectionLabel } from '@/features/courses/course';
import { useCourse } from '@/features/courses/queries';
import { searchFor } from '@/platform/text';
import { Chips, List, SearchField, useKeyboardOpen } from '@/ui';
import type { Student } from '../data/register';
import { useBlock, useRegister } from '../data/registerStore';
import { EVERY_SECTION, type ManualTools } from '../useManualTools';
import { ConnectionNotice } from './ConnectionNotice';
import { CopyPrevious } from './CopyPrevious';
import { CountBadges } from './CountBadges';
import { EmptyRoster } from './EmptyRoster';
import { HistorySheet } from './HistorySheet';
import { MarkRow } from './MarkRow';
import { RefusedMarks } from './RefusedMarks';
import { StateNotice } from './StateNotice';

export function ManualMode({ tools }: { tools: ManualTools }) {
  const { t } = useTranslation();
  const { block, refusal } = useBlock();
  const students = useRegister((register) => register.students);
  const [inspected, setInspected] = useState<Student | null>(null);
  const sections =
    useCourse(block.sectionId).data?.sections.filter(({ id }) => block.sectionIds.includes(id)) ?? [];
  const matches = searchFor(tools.search);
  const shown = students.filter(
    (student) => tools.isInSection(student) && matches(student.name, student.studentId),
  );
  const isTyping = useKeyboardOpen();
  const canMark = !refusal('mark');

  const header = (
    <>
      <ConnectionNotice />
      <RefusedMarks blockId={block.id} />
      <StateNotice />
      <SearchField label={t('attendance.search')} value={tools.search} onChangeText={tools.setSearch} />
      {sections.length > 1 && (
        <Chips
          label={t('attendance.section')}
          value={tools.sectionId}
          onChange={tools.setSectionId}
          options={[
            { value: EVERY_SECTION, label: t('common.all') },
            ...sections.map((section) => ({ value: section.id, label: sectionLabel(section) })),
          ]}
        />
      )}
      {!isTyping && <CountBadges />}
      {!isTyping && canMark && block.state !== 'closed' && <CopyPrevious onCopied={tools.setBulkChange} />}
    </>
  );
  const empty = students.length > 0 ? 'noMatch' : 'noStudents';
  return (
    <>
      <List
        data={shown}
        keyExtractor={keyOf}
        renderItem={({ item }) => <MarkRow student={item} disabled={!canMark} onInspect={setInspected} />}
        header={header}
        empty={<EmptyRoster cause={empty} />}
      />
      {inspected && <HistorySheet student={inspected} onClose={() => setInspected(null)} />}
    </>
  );
}

const keyOf = ({ studentId }: Student) => studentId;
