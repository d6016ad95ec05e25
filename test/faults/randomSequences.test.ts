import fc from 'fast-check';

import { createTestContext } from '../support/createTestContext';
import { seedProject } from '../support/seedData';
import {
  createBuildingModel,
  expectCounts,
  expectLinks,
  expectStatuses,
  expectUniqueCodes,
} from './support/buildingModel';
import { ACTION_INPUT, ACTIONS } from './support/modelActions';
import { getSnapshot, listMediaMismatches } from './support/seedSurvey';

/** These occur more often than the others, so that a building has content to change. */
const FREQUENT_ACTION_NAMES = ['importAddOnly', 'captureEvidence', 'setStatus'];

const STEP = fc.record({
  actionName: fc.oneof(
    { arbitrary: fc.constantFrom(...Object.keys(ACTIONS)), weight: 2 },
    { arbitrary: fc.constantFrom(...FREQUENT_ACTION_NAMES), weight: 1 },
  ),
  buildingIndex: fc.nat(1),
  input: ACTION_INPUT,
});

it('keeps counts, links, codes, statuses and files equal to the model after every step', async () => {
  const property = fc.asyncProperty(
    fc.array(STEP, { maxLength: 60, size: 'max' }),
    async (steps) => {
      const context = await createTestContext();
      const projectId = await seedProject(context);
      const buildings = [
        await createBuildingModel(context, projectId),
        await createBuildingModel(context, projectId),
      ];

      for (const { actionName, buildingIndex, input } of steps) {
        context.setNow(new Date(context.getNow().getTime() + 1000));
        await ACTIONS[actionName](context, buildings[buildingIndex], input);

        for (const building of buildings) {
          for (const expectInvariant of [
            expectCounts,
            expectLinks,
            expectUniqueCodes,
            expectStatuses,
          ]) {
            await context.database.read((reader) => expectInvariant(reader, building));
          }
        }
        expect(listMediaMismatches(await getSnapshot(context))).toEqual([]);
      }
    },
  );

  await fc.assert(property, { seed: 20250601, numRuns: 25 });
});
