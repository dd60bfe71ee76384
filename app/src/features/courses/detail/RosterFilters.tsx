import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, SearchField } from '@/ui';
import { type Course, sectionLabel } from '../course';
import { EVERYONE, type RosterFilter } from './rosterFilter';
import { useMinimum } from './useMinimum';

interface Props {
  course: Course;
  filter: RosterFilter;
  onChange: (filter: RosterFilter) => void;
}

/** The search, the at-risk chip and a section's chip narrow the roster together. */
export function RosterFilters({ course, filter, onChange }: Props) {
  const { t } = useTranslation();
  const minimum = useMinimum();
  const { search, onlyAtRisk, sectionId } = filter;
  return (
    <>
      <SearchField
        label={t('courses.roster.search')}
        value={search}
        onChangeText={(text) => onChange({ ...filter, search: text })}
      />
      <ChipRow role="group" label={t('common.filter')}>
        <Chip
          role="checkbox"
          label={t('courses.roster.all', { total: course.studentCount })}
          selected={!onlyAtRisk && sectionId === null}
          onPress={() => onChange({ ...EVERYONE, search })}
        />
        <Chip
          role="checkbox"
          label={t('courses.roster.below', { minimum })}
          selected={onlyAtRisk}
          onPress={() => onChange({ ...filter, onlyAtRisk: !onlyAtRisk })}
        />
        {course.isMerged &&
          course.sections.map((section) => (
            <Chip
              key={section.id}
              role="checkbox"
              label={sectionLabel(section)}
              selected={section.id === sectionId}
              onPress={() => onChange({ ...filter, sectionId: section.id === sectionId ? null : section.id })}
            />
          ))}
      </ChipRow>
    </>
  );
}
