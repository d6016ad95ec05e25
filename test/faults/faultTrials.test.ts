import { deleteEvidenceRow } from '../../src/database/evidence/evidenceRepository';
import { deleteMediaFiles } from '../../src/services/evidence/deleteMediaFiles';
import { seedRoom } from '../support/seedData';
import { listCrashViolations, listFailureViolations, type UseCase } from './support/faultTrials';

// Each use case here has a deliberate defect, which the trials must detect.

const TWO_TRANSACTIONS: UseCase = ({ context, buildingId }) => {
  return async () => {
    await seedRoom(context, buildingId, 'Basement');
    await seedRoom(context, buildingId, 'Attic');
  };
};

const FILES_DELETED_BEFORE_ROW: UseCase = ({ context, photo }) => {
  return async () => {
    await deleteMediaFiles(context.files, [photo]);
    await context.database.write((transaction) => deleteEvidenceRow(transaction, photo.id));
  };
};

const SUPPRESSED_ERROR: UseCase = ({ context, buildingId }) => {
  return () => seedRoom(context, buildingId, 'Basement').catch(() => undefined);
};

describe.each([
  ['failure', listFailureViolations],
  ['crash', listCrashViolations],
])('the %s trials', (_kind, listViolations) => {
  it.each([
    ['a write in two transactions', TWO_TRANSACTIONS],
    ['files that are deleted before their row', FILES_DELETED_BEFORE_ROW],
  ])('detect %s', async (_defect, useCase) => {
    expect(await listViolations(useCase)).toContainEqual(
      expect.objectContaining({ operationName: 'execute COMMIT', restartState: 'inconsistent' }),
    );
  });
});

it('the failure trials detect a suppressed error', async () => {
  expect(await listFailureViolations(SUPPRESSED_ERROR)).toContainEqual(
    expect.objectContaining({ outcome: 'resolved', restartState: 'before' }),
  );
});
