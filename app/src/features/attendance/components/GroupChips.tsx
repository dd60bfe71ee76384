import { useTranslation } from 'react-i18next';
import { sectionLabel } from '@/features/courses/course';
import { useCourse } from '@/features/courses/queries';
import { Chips } from '@/ui';
import { useCurrentRegister, useRegister } from '../data/registerStore';
import { type Group, WHOLE_CLASS } from '../useManualTools';

/** Ids are trimmed, so no section has this one. */
const MISSING = ' missing';

interface Props {
  group: Group;
  onChange: (group: Group) => void;
}

/** Narrows a long roster to one of the merged sections, or to the missing: the unmarked, and once closed the absent. */
export function GroupChips({ group, onChange }: Props) {
  const { t } = useTranslation();
  const block = useRegister((register) => register.block);
  const currentRegister = useCurrentRegister();
  const isClosed = block.state === 'closed';
  const sections =
    useCourse(block.sectionId).data?.sections.filter(({ id }) => block.sectionIds.includes(id)) ?? [];

  function groupOf(key: string): Group {
    if (key === WHOLE_CLASS.key) return WHOLE_CLASS;
    if (key !== MISSING) return { key, includes: ({ sectionIds }) => sectionIds.includes(key) };
    // By the marks as they stood at the tap: a row that left once marked would put the next under the thumb.
    const { marks } = currentRegister();
    return {
      key,
      includes: ({ studentId }) => marks.get(studentId)?.status === (isClosed ? 'absent' : undefined),
    };
  }

  return (
    <Chips
      label={t('common.filter')}
      value={group.key}
      onChange={(key) => onChange(groupOf(key))}
      options={[
        { value: WHOLE_CLASS.key, label: t('common.all') },
        { value: MISSING, label: t(isClosed ? 'attendance.group.absent' : 'attendance.group.unmarked') },
        ...(sections.length > 1
          ? sections.map((section) => ({ value: section.id, label: sectionLabel(section) }))
          : []),
      ]}
    />
  );
}
