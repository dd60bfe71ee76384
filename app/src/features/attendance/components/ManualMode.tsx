import { searchFor } from '@university-staff/core/search';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { List, type ListRef, SearchField, useIsNarrow, useKeyboardOpen } from '@/ui';
import type { Student } from '../data/register';
import { useBlock, useRegister } from '../data/registerStore';
import type { ManualTools } from '../useManualTools';
import { ConnectionNotice } from './ConnectionNotice';
import { CopyPrevious } from './CopyPrevious';
import { CountBadges } from './CountBadges';
import { EmptyRoster } from './EmptyRoster';
import { GroupChips } from './GroupChips';
import { MarkRow } from './MarkRow';
import { MarkSheet } from './MarkSheet';
import { RefusedMarks } from './RefusedMarks';
import { StateNotice } from './StateNotice';

export function ManualMode({ tools }: { tools: ManualTools }) {
  const { t } = useTranslation();
  const { block, refusal } = useBlock();
  const students = useRegister((register) => register.students);
  const [inspected, setInspected] = useState<Student | null>(null);
  const list = useRef<ListRef<Student>>(null);
  const matches = searchFor(tools.search);
  const shown = students.filter(
    (student) => tools.group.includes(student) && matches(student.name, student.studentId),
  );
  const isTyping = useKeyboardOpen();
  const canMark = !refusal('mark');

  function search(text: string) {
    tools.setSearch(text);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  // The search stays at hand far down a long roster, unless the screen has no room to spare.
  const isSearchPinned = !useIsNarrow();
  const searchField = (
    <SearchField label={t('attendance.search')} value={tools.search} onChangeText={search} />
  );
  const header = (
    <>
      {!isSearchPinned && searchField}
      <ConnectionNotice />
      <RefusedMarks blockId={block.id} />
      <StateNotice />
      <GroupChips group={tools.group} onChange={tools.setGroup} />
      {!isTyping && <CountBadges />}
      {!isTyping && canMark && block.state !== 'closed' && <CopyPrevious onCopied={tools.setBulkChange} />}
    </>
  );
  return (
    <>
      {isSearchPinned && searchField}
      <List
        ref={list}
        data={shown}
        keyExtractor={keyOf}
        renderItem={({ item }) => <MarkRow student={item} disabled={!canMark} onInspect={setInspected} />}
        header={header}
        empty={<EmptyRoster cause={students.length > 0 ? 'noMatch' : 'noStudents'} />}
      />
      {inspected && <MarkSheet student={inspected} onClose={() => setInspected(null)} />}
    </>
  );
}

const keyOf = ({ studentId }: Student) => studentId;
