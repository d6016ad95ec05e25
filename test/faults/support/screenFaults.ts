import { act, waitFor } from '@testing-library/react-native';

import { resetAllStores } from '../../../src/store/createResettableStore';
import {
  executeOperation,
  failOperation,
  interceptOperations,
} from '../../support/interceptOperations';
import { seedSurvey } from './seedSurvey';

export const COMMIT = 'execute COMMIT';

const SPACE_CONSUMING_OPERATIONS = [COMMIT, 'writeFile', 'write', 'resizeImage', 'printToPdf'];

/** Render the app on adapters, which the returned functions affect. context has no faults. */
export async function createScreenSurvey() {
  // Otherwise the snackbar of the previous test is still visible.
  resetAllStores();
  const survey = await seedSurvey();
  const { adapters, setInterceptor, recordOperationNames } = interceptOperations(survey.context);

  function simulateFullDisk() {
    setInterceptor((operation) =>
      SPACE_CONSUMING_OPERATIONS.includes(operation.name)
        ? failOperation(operation)
        : operation.execute(),
    );
  }

  /** Returns a function that counts the calls of operationName from now on. */
  function countOperations(operationName: string) {
    const operationNames = recordOperationNames();
    return () => operationNames.filter((name) => name === operationName).length;
  }

  /** Suspends the next call of operationName. resume takes the interceptor that completes it. */
  function suspendOperation(operationName: string) {
    let resumeOperation;
    setInterceptor(async (operation) => {
      if (operation.name !== operationName) {
        return operation.execute();
      }
      setInterceptor(executeOperation);
      const interceptor = await new Promise((resolve) => (resumeOperation = resolve));
      return interceptor(operation);
    });
    return {
      waitUntilSuspended: () => waitFor(() => expect(resumeOperation).toBeDefined()),
      resume: (interceptor = executeOperation) => act(async () => resumeOperation(interceptor)),
    };
  }

  return { ...survey, adapters, simulateFullDisk, countOperations, suspendOperation };
}

export type ScreenSurvey = Awaited<ReturnType<typeof createScreenSurvey>>;
