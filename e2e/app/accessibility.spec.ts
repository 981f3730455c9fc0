import { listSeriousViolations } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { TOURS } from '../tours';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const [tourName, runTour] of Object.entries(TOURS)) {
  test(`axe finds no serious violation on the ${tourName} screens`, async ({
    app,
    office,
  }) => {
    await runTour(
      app,
      async (name, readyKey) => {
        await app.waitForText(readyKey);
        expect.soft(await listSeriousViolations(app.page), name).toEqual([]);
      },
      office,
    );
  });
}
