import { setUpPhone } from '@/testing/phone';

const phone = setUpPhone(() => ({
  ...require('./storedBlock'),
  ...require('@/features/courses/queries'),
  ...require('@/platform/queries'),
  senders: [],
}));

const section = { id: 'own', code: 'A', section: '1', term: 't', teaches: true, studentIds: ['ana'] };
const ana = {
  studentId: 'ana',
  name: 'Ana',
  enrolments: [{ sectionId: 'own', from: '2027-03-08', to: null }],
};

/** The roster that a phone shows for a block that it never fetched, and in which Ana was absent. */
async function rosterOffline(sectionIds, { hasReport = true } = {}) {
  const app = phone.launch();
  await app.signInAs('teacher');
  const counts = { roster: 1, present: 0, absent: 1, justified: 0 };
  const block = { id: 'b', sectionId: 'own', sectionIds, date: '2027-04-14', state: 'open', counts };
  const store = (query, data) => app.queryClient.setQueryData(query.queryKey, data);
  store(app.blocksQuery(), [block]);
  store(app.sectionsQuery(), [section]);
  store(app.rosterQuery('own'), [ana]);
  if (hasReport)
    store(app.reportQuery('own'), { blocks: [block], students: [{ studentId: 'ana', marks: 'A' }] });
  return app.storedBlock('b')?.roster;
}

test("a block never fetched takes its marks from the course's report", async () => {
  expect(await rosterOffline(['own'])).toMatchObject([{ name: 'Ana', mark: { status: 'absent' } }]);
});

test('a block with marks that the phone does not know is not shown', async () => {
  expect(await rosterOffline(['own'], { hasReport: false })).toBeUndefined();
});

test('nor is one shared with a section that has since parted', async () => {
  expect(await rosterOffline(['own', 'parted'])).toBeUndefined();
});
