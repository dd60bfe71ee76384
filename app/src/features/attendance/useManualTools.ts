import { useState } from 'react';
import type { Student, WaitingMark } from './data/register';

export const EVERY_SECTION = '';

/** What manual mode's list and its footer share. */
export function useManualTools() {
  const [search, setSearch] = useState('');
  const [sectionId, setSectionId] = useState(EVERY_SECTION);
  /** The last change made to many students at once, which can be undone. */
  const [bulkChange, setBulkChange] = useState<WaitingMark[]>([]);
  const isInSection = (student: Student) =>
    sectionId === EVERY_SECTION || student.sectionIds.includes(sectionId);
  return { search, setSearch, sectionId, setSectionId, isInSection, bulkChange, setBulkChange };
}

export type ManualTools = ReturnType<typeof useManualTools>;
