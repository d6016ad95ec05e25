import { isDeepStrictEqual } from 'node:util';

import { removeUnusedFiles } from '../../../src/services/app/removeUnusedFiles';
import { type AppSession, startApp } from '../../../src/services/app/startApp';
import type { TestContext } from '../../support/createTestContext';
import {
  executeOperation,
  failOperation,
  interceptOperations,
  type Interceptor,
} from '../../support/interceptOperations';
import { getSnapshot, seedSurvey, type Snapshot, type SeededSurvey } from './seedSurvey';

/** Arranges a use case, free of faults, and returns the function that executes it. */
export type UseCase = (
  survey: SeededSurvey,
  session: AppSession,
) => (() => Promise<unknown>) | Promise<() => Promise<unknown>>;

/** A failure rejects one operation. After a crash, neither it nor any later operation settles. */
type FaultKind = 'failure' | 'crash';

export async function startSession(adapters: TestContext): Promise<AppSession> {
  const result = await startApp(adapters);
  if (result.state === 'failed') {
    throw result.error;
  }
  return result.session;
}

/** Launches the app a day later, abandoning the open connection, and returns its context. */
export async function restartApp(context: TestContext): Promise<TestContext> {
  context.setNow(new Date(context.getNow().getTime() + 24 * 60 * 60 * 1000));
  const session = await startSession(context);
  await removeUnusedFiles(session);
  return session.context as TestContext;
}

function createFault(kind: FaultKind, faultIndex: number) {
  const operationNames: string[] = [];
  let reportCrash: () => void;
  const crash = new Promise<void>((resolve) => (reportCrash = resolve));

  const interceptor: Interceptor = async (operation) => {
    const index = operationNames.push(operation.name) - 1;
    if (kind === 'failure') {
      return index === faultIndex ? failOperation(operation) : operation.execute();
    }
    if (index < faultIndex) {
      return operation.execute();
    }
    if (index === faultIndex) {
      await operation.executePartially();
      reportCrash();
    }
    return new Promise(() => {});
  };
  return { interceptor, operationNames, crash };
}

async function readCacheFiles({ files }: TestContext) {
  const contentsByUri: Record<string, string> = {};
  for (const uri of files.listUris('file:///cache')) {
    contentsByUri[uri] = await files.readBase64(uri);
  }
  return contentsByUri;
}

/** Executes the use case on a new survey with a fault at faultIndex, and then restarts the app. */
async function runTrial(prepareUseCase: UseCase, kind: FaultKind, faultIndex: number) {
  const survey = await seedSurvey();
  const { adapters, setInterceptor } = interceptOperations(survey.context);
  const session = await startSession(adapters);
  const context = session.context as TestContext;
  const executeUseCase = await prepareUseCase({ ...survey, context }, session);
  const initialSnapshot = await getSnapshot(context);

  const { interceptor, operationNames, crash } = createFault(kind, faultIndex);
  setInterceptor(interceptor);
  const { outcome, result } = await Promise.race([
    executeUseCase().then(
      (value) => ({ outcome: 'resolved', result: value }),
      (error) => ({ outcome: 'rejected', result: error }),
    ),
    crash.then(() => ({ outcome: 'crashed', result: undefined })),
  ]);
  if (outcome !== 'crashed') {
    setInterceptor(executeOperation);
  }

  const rejectionSnapshot = outcome === 'rejected' ? await getSnapshot(context) : null;
  const cacheFiles = await readCacheFiles(survey.context);
  const restartedContext = await restartApp(survey.context);
  const trial = {
    operationName: operationNames[faultIndex],
    operationCount: operationNames.length,
    outcome,
    result,
    initialSnapshot,
    /** The data when the use case had rejected, or null when it did not. */
    rejectionSnapshot,
    cacheFiles,
    restartSnapshot: await getSnapshot(restartedContext),
    restartCacheFiles: await readCacheFiles(restartedContext),
  };
  // Frees the WebAssembly memory of the database.
  await survey.context.sqlite.deleteDatabase();
  return trial;
}

export async function runWithoutFault(useCase: UseCase) {
  const trial = await runTrial(useCase, 'failure', Infinity);
  if (trial.outcome === 'rejected') {
    throw trial.result;
  }
  return trial;
}

/** Runs one trial for each operation of useCase. A state compares with the run without a fault. */
export async function runFaultTrials(useCase: UseCase, kind: FaultKind) {
  const { operationCount, initialSnapshot, restartSnapshot } = await runWithoutFault(useCase);
  function getState(snapshot: Snapshot) {
    if (isDeepStrictEqual(snapshot, initialSnapshot)) {
      return 'before';
    }
    return isDeepStrictEqual(snapshot, restartSnapshot) ? 'after' : 'inconsistent';
  }

  const trials = [];
  for (let faultIndex = 0; faultIndex < operationCount; faultIndex++) {
    const trial = await runTrial(useCase, kind, faultIndex);
    trials.push({
      ...trial,
      rejectionState: trial.rejectionSnapshot && getState(trial.rejectionSnapshot),
      restartState: getState(trial.restartSnapshot),
    });
  }
  return trials;
}

function describeTrial({ operationName, outcome, rejectionState, restartState }) {
  return { operationName, outcome, rejectionState, restartState };
}

/** Lists the failures after which useCase neither rejected without a change nor completed. */
export async function listFailureViolations(useCase: UseCase) {
  const trials = await runFaultTrials(useCase, 'failure');
  return trials
    .filter(({ outcome, rejectionState, restartState }) =>
      outcome === 'rejected'
        ? rejectionState !== 'before' || restartState !== 'before'
        : restartState !== 'after',
    )
    .map(describeTrial);
}

/** Lists the crashes after which a restart shows neither the state before nor the state after. */
export async function listCrashViolations(useCase: UseCase) {
  const trials = await runFaultTrials(useCase, 'crash');
  return trials.filter(({ restartState }) => restartState === 'inconsistent').map(describeTrial);
}
