import { appendTo } from '../batches';
import { isWeekly } from '../files/dates';
import type { Period, Slot } from './timetable';

export interface Meeting extends Period {
  section_ids: string[];
  room: string;
}

export interface StoredBlock extends Meeting {
  id: string;
  /** It was opened or cancelled, or holds a mark or a logbook entry. */
  in_use: boolean;
}

export interface Course {
  /** Sorted, as are the slots by their section. */
  sectionIds: string[];
  slots: Slot[];
  blocks: StoredBlock[];
  /** The term's `teachingDays`. */
  days: Map<string, string[]>;
}

export interface Moment {
  now: string;
  periodOf(date: string, blockNo: number): Period;
  firstSchedules: ReadonlySet<string>;
  /** Blocks that another course has taken, when merged sections part. */
  taken: ReadonlySet<string>;
}

export interface Plan {
  added: Meeting[];
  changed: (Meeting & { id: string })[];
  removed: string[];
}

/** One period's meetings: each lab on its own, and one for all the other sections. */
function meetingsIn(period: Period, sectionIds: readonly string[], slots: readonly Slot[]): Meeting[] {
  // A dated row takes the place of its section's weekly one.
  const dated = new Set(slots.filter((slot) => !isWeekly(slot)).map((slot) => slot.section_id));
  const included = new Set(sectionIds);
  const inForce = slots.filter(
    (slot) => included.has(slot.section_id) && isWeekly(slot) !== dated.has(slot.section_id),
  );
  const meetings = [];
  for (const { section_id, room, own_section_only } of inForce) {
    if (!own_section_only) continue;
    meetings.push({ ...period, section_ids: [section_id], room });
    included.delete(section_id);
  }
  const shared = inForce.filter((slot) => !slot.own_section_only);
  const lead = shared.find((slot) => !isWeekly(slot)) ?? shared[0];
  return lead ? [...meetings, { ...period, section_ids: [...included], room: lead.room }] : meetings;
}

const isSame = (block: StoredBlock, meeting: Meeting) =>
  block.room === meeting.room &&
  block.starts_at === meeting.starts_at &&
  block.ends_at === meeting.ends_at &&
  block.section_ids.join('\0') === meeting.section_ids.join('\0');

/** Gives each meeting the block that one of its sections already has, so that a slot that stays keeps its id. */
function reconcile(plan: Plan, meetings: readonly Meeting[], blocks: readonly StoredBlock[]) {
  const blockOf = new Map(blocks.flatMap((block) => block.section_ids.map((id) => [id, block] as const)));
  const spare = new Set(blocks);
  // The shared meeting chooses first, so that a new lab does not take the lecture's block.
  for (const meeting of meetings.toReversed()) {
    const block = meeting.section_ids.map((id) => blockOf.get(id)).find((own) => own && spare.delete(own));
    if (!block) plan.added.push(meeting);
    else if (!isSame(block, meeting)) plan.changed.push({ ...meeting, id: block.id });
  }
  for (const { id } of spare) plan.removed.push(id);
}

/**
 * Only a first schedule reaches into the past. It takes in the sections that have no past yet, and those whose
 * past its own section already shares, so that a course's schedules can come in separate imports.
 */
function reachedInThePast(sectionIds: readonly string[], blocks: readonly StoredBlock[], moment: Moment) {
  const sectionsIn = (some: readonly StoredBlock[]) => new Set(some.flatMap((block) => block.section_ids));
  const withBlocks = sectionsIn(blocks);
  const sharing = sectionsIn(
    blocks.filter(
      (block) =>
        block.starts_at <= moment.now && block.section_ids.some((id) => moment.firstSchedules.has(id)),
    ),
  );
  return sectionIds.filter((id) => !withBlocks.has(id) || sharing.has(id) || moment.firstSchedules.has(id));
}

/** What must change for a course's blocks to follow its schedules. No section is ever in two blocks of a period. */
export function planCourse({ sectionIds, slots, blocks, days }: Course, moment: Moment): Plan {
  const slotsIn = new Map<Period, Slot[]>();
  for (const slot of slots) {
    for (const date of days.get(slot.day) ?? [])
      appendTo(slotsIn, moment.periodOf(date, slot.block_no), slot);
  }
  const blocksIn = new Map<Period, StoredBlock[]>();
  for (const block of blocks) appendTo(blocksIn, moment.periodOf(block.date, block.block_no), block);

  const reached = reachedInThePast(sectionIds, blocks, moment);

  const plan: Plan = { added: [], changed: [], removed: [] };
  for (const period of new Set([...slotsIn.keys(), ...blocksIn.keys()])) {
    const scheduled = slotsIn.get(period) ?? [];
    const existing = blocksIn.get(period) ?? [];
    if (period.starts_at <= moment.now) {
      const first = scheduled.filter(
        (slot) =>
          moment.firstSchedules.has(slot.section_id) && (slot.own_section_only || existing.length === 0),
      );
      const free = reached.filter((id) => !existing.some((block) => block.section_ids.includes(id)));
      reconcile(plan, meetingsIn(period, free, first), []);
      continue;
    }
    const isFixed = (block: StoredBlock) => block.in_use || block.starts_at <= moment.now;
    const settled = new Set(existing.filter(isFixed).flatMap((block) => block.section_ids));
    const unsettled = sectionIds.filter((id) => !settled.has(id));
    const movable = existing.filter((block) => !isFixed(block) && !moment.taken.has(block.id));
    reconcile(plan, meetingsIn(period, unsettled, scheduled), movable);
  }
  return plan;
}
