import { useState } from 'react';
import type { Student, WaitingMark } from './data/register';

/** A part of the roster, chosen by a chip. */
export interface Group {
  key: string;
  includes: (student: Student) => boolean;
}

export const WHOLE_CLASS: Group = { key: '', includes: () => true };

/** What manual mode's list and its footer share. */
export function useManualTools(firstSearch = '') {
  const [search, setSearch] = useState(firstSearch);
  const [group, setGroup] = useState(WHOLE_CLASS);
  /** The last change made to many students at once, which can be undone. */
  const [bulkChange, setBulkChange] = useState<WaitingMark[]>([]);
  return { search, setSearch, group, setGroup, bulkChange, setBulkChange };
}

export type ManualTools = ReturnType<typeof useManualTools>;
