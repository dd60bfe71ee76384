import { test } from './support';
import { tourOf } from './support/tour';

for (const [username, leg] of [
  ['teacher', 'attendance'],
  ['teacher', 'courses'],
  ['official', 'campus'],
] as const) {
  test(`the ${leg} screens and sheets are accessible, translated and fit`, async ({ page, demo }) => {
    test.slow();
    const tour = tourOf(page, demo);
    await tour.signIn(username);
    await tour[leg]();
  });
}
