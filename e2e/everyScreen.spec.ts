import { expect, test } from './support';
import { faultsOf } from './support/audit';
import { tourOf } from './support/tour';

const PHONES = [
  { language: 'es', locale: 'es-CL', viewport: { width: 320, height: 640 } },
  { language: 'en', locale: 'en-GB', viewport: { width: 390, height: 844 } },
] as const;

for (const { language, locale, viewport } of PHONES) {
  test.describe(`in ${locale} at ${viewport.width} px`, () => {
    test.use({ locale, viewport });

    for (const [username, legs] of [
      ['teacher', ['attendance', 'courses']],
      ['official', ['campus']],
    ] as const) {
      test(`the ${username}'s screens and sheets are accessible, translated and fit`, async ({
        page,
        demo,
      }) => {
        test.slow();
        const tour = tourOf(page, demo, language, async (stop) => {
          expect.soft(await faultsOf(page), stop).toEqual([]);
        });
        await tour.signIn(username);
        for (const leg of legs) await tour[leg]();
      });
    }
  });
}
