import { coursesOf, findCourse, sectionLabels } from './course';

const section = (code, fields = {}) => ({
  id: code,
  code,
  name: code,
  section: '1',
  term: 't1',
  mergeGroupId: null,
  studentIds: [],
  teaches: true,
  ...fields,
});

test("merged sections are one course, named by the teacher's own, with each student once", () => {
  const courses = coursesOf([
    section('ING110', { mergeGroupId: 'g', studentIds: ['a', 'b'], teaches: false }),
    section('MAT101', { mergeGroupId: 'g', studentIds: ['b', 'c'] }),
    section('FIS100'),
  ]);
  expect(courses).toMatchObject([
    { id: 'FIS100', isMerged: false },
    { id: 'MAT101', name: 'MAT101', isMerged: true, studentCount: 3 },
  ]);
  expect(sectionLabels(findCourse(courses, 'ING110'))).toEqual(['MAT101-1', 'ING110-1']);
});

test('a merge group joins nothing across terms', () => {
  const courses = coursesOf([
    section('A', { mergeGroupId: 'g' }),
    section('B', { mergeGroupId: 'g', term: 't2' }),
  ]);
  expect(courses.map(({ isMerged }) => isMerged)).toEqual([false, false]);
});
