import { createBackup } from '../../src/services/backup/createBackup';
import { exportAssets } from '../../src/services/export/exportAssets';
import { createHandoverPackage } from '../../src/services/handover/createHandoverPackage';
import { createReport } from '../../src/services/handover/createReport';
import { runFaultTrials, runWithoutFault, type UseCase } from './support/faultTrials';

const EXPORT_DIRECTORY_URI = 'file:///cache/exports/';

function createUseCase(createFile): UseCase {
  return ({ context, buildingId }) => {
    const input = { scope: { kind: 'building', buildingId }, delimiter: ';', language: 'en' };
    return () => createFile(context, input);
  };
}

describe.each([
  ['the CSV export', createUseCase(exportAssets)],
  ['the report', createUseCase(createReport)],
  ['the handover package', createUseCase(createHandoverPackage)],
  ['the backup', createUseCase((context) => createBackup(context, null))],
])('%s', (_name, useCase) => {
  let failureTrials;
  let crashTrials;

  beforeAll(async () => {
    failureTrials = await runFaultTrials(useCase, 'failure');
    crashTrials = await runFaultTrials(useCase, 'crash');
  });

  it('leaves no file in the export directory when it rejects', () => {
    const cacheUris = failureTrials
      .filter(({ outcome }) => outcome === 'rejected')
      .flatMap(({ cacheFiles }) => Object.keys(cacheFiles));

    expect(cacheUris.filter((uri) => uri.startsWith(EXPORT_DIRECTORY_URI))).toEqual([]);
  });

  it('returns the complete file when it resolves despite a failure', async () => {
    const getContent = ({ cacheFiles, result }) => cacheFiles[result.uri];
    const expectedContent = getContent(await runWithoutFault(useCase));

    // The report names a photo that cannot be resized, so its content differs by design.
    const incompleteTrials = failureTrials
      .filter((trial) => trial.outcome === 'resolved' && trial.operationName !== 'resizeImage')
      .filter((trial) => getContent(trial) !== expectedContent);

    expect(incompleteTrials.map((trial) => trial.operationName)).toEqual([]);
  });

  it('leaves no temporary file after a crash and a restart', () => {
    expect(crashTrials.flatMap((trial) => Object.keys(trial.restartCacheFiles))).toEqual([]);
  });

  it('changes no data, whatever the fault', () => {
    const states = [...failureTrials, ...crashTrials].map((trial) => trial.restartState);

    expect(new Set(states)).toEqual(new Set(['before']));
  });
});
