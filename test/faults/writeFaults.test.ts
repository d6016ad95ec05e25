import {
  listCrashViolations,
  listFailureViolations,
  runFaultTrials,
  runWithoutFault,
} from './support/faultTrials';
import { listMediaMismatches } from './support/seedSurvey';
import { ATOMIC_USE_CASES, DISCARD_DRAFT, ERASE, SAVE_DRAFT } from './support/writeUseCases';

const WRITE_USE_CASES = { ...ATOMIC_USE_CASES, 'saving a draft as evidence': SAVE_DRAFT };

// The trials compare with the states before and after, so these tests validate both states.
describe.each(Object.entries(WRITE_USE_CASES))('%s without a fault', (_name, useCase) => {
  it('changes the data', async () => {
    const { initialSnapshot, restartSnapshot } = await runWithoutFault(useCase);

    expect(restartSnapshot).not.toEqual(initialSnapshot);
  });

  it('has a file for every row and a row for every file, before and after', async () => {
    const { initialSnapshot, restartSnapshot } = await runWithoutFault(useCase);

    expect([initialSnapshot, restartSnapshot].flatMap(listMediaMismatches)).toEqual([]);
  });
});

describe('a failure at each operation', () => {
  it.each(Object.entries(ATOMIC_USE_CASES))(
    '%s completes, or rejects without a change',
    async (_name, useCase) => {
      expect(await listFailureViolations(useCase)).toEqual([]);
    },
  );

  it('saving a draft as evidence rejects and discards the draft', async () => {
    const { restartSnapshot: snapshotWithoutDraft } = await runWithoutFault(DISCARD_DRAFT);

    const trials = await runFaultTrials(SAVE_DRAFT, 'failure');

    expect(trials.map((trial) => trial.rejectionSnapshot)).toEqual(
      trials.map(() => snapshotWithoutDraft),
    );
  });

  it('an erase that has begun reports the failure instead of opening the app', async () => {
    const trials = await runFaultTrials(ERASE, 'failure');

    const startupResults = trials.filter(({ outcome }) => outcome === 'resolved');
    expect(new Set(startupResults.map(({ result }) => result.state))).toEqual(new Set(['failed']));
  });
});

describe('a crash at each operation', () => {
  it.each(Object.entries(WRITE_USE_CASES))(
    '%s restarts in the state before or after',
    async (_name, useCase) => {
      expect(await listCrashViolations(useCase)).toEqual([]);
    },
  );
});
