import { activitiesIn } from './activities';

const now = Date.parse('2027-04-14T12:00:00Z');
const activities = [
  { id: 'mine in March', joined: true, end: '2027-03-01T12:00:00Z' },
  { id: 'mine last week', joined: true, end: '2027-04-07T12:00:00Z' },
  { id: 'missed', joined: false, end: '2027-04-13T12:00:00Z' },
  { id: 'open', joined: false, end: '2027-04-15T12:00:00Z' },
  { id: 'mine next week', joined: true, end: '2027-04-21T12:00:00Z' },
];

test.each([
  ['mine', ['mine next week', 'mine last week', 'mine in March']],
  ['available', ['open']],
])('%s lists what is to come first, and only my own past', (segment, ids) => {
  expect(activitiesIn(segment, activities, now).map(({ id }) => id)).toEqual(ids);
});
