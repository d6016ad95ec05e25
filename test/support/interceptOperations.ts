import type { DeviceAdapters } from '../../src/device/adapters';

/** One call of a database, file, image or document adapter. */
interface Operation {
  /** The method's name, followed for a statement by its SQL: `moveFile`, `execute COMMIT`. */
  name: string;
  execute: () => Promise<unknown>;
  /** Applies what a call that does not complete leaves behind: half of the content of a write. */
  executePartially: () => Promise<unknown>;
}

export type Interceptor = (operation: Operation) => Promise<unknown>;

const SYNCHRONOUS_METHODS = ['getDocumentUri', 'getCacheUri', 'listUris', 'queuePick'];
const HANDLE_FACTORIES = ['openConnection', 'openForReading', 'openForWriting'];
const STATEMENT_METHODS = ['execute', 'run', 'getAll'];
const CONTENT_WRITE_METHODS = ['writeFile', 'write'];

export const executeOperation: Interceptor = (operation) => operation.execute();

function createOperation(methodName: string, method, parameters): Operation {
  return {
    name: STATEMENT_METHODS.includes(methodName)
      ? `${methodName} ${parameters[0].trim().replace(/\s+/g, ' ').slice(0, 60)}`
      : methodName,
    execute: () => method(...parameters),
    executePartially: async () => {
      if (CONTENT_WRITE_METHODS.includes(methodName)) {
        const content = parameters.at(-1);
        await method(...parameters.slice(0, -1), content.slice(0, content.length / 2));
      }
    },
  };
}

function interceptMethods<Adapter extends object>(adapter: Adapter, interceptor: Interceptor) {
  const interceptedAdapter = { ...adapter };
  for (const [methodName, method] of Object.entries(adapter)) {
    if (typeof method === 'function' && !SYNCHRONOUS_METHODS.includes(methodName)) {
      interceptedAdapter[methodName] = async (...parameters) => {
        const result = await interceptor(createOperation(methodName, method, parameters));
        return HANDLE_FACTORIES.includes(methodName)
          ? interceptMethods(result as object, interceptor)
          : result;
      };
    }
  }
  return interceptedAdapter;
}

/**
 * Returns adapters on the same data, whose operations pass through the interceptor that was last
 * given to setInterceptor. That includes the operations of their connections and file handles.
 */
export function interceptOperations<Adapters extends DeviceAdapters>(adapters: Adapters) {
  let currentInterceptor = executeOperation;
  const interceptor: Interceptor = (operation) => currentInterceptor(operation);

  /** Replaces the interceptor, and returns an array that receives each later operation's name. */
  function recordOperationNames() {
    const operationNames: string[] = [];
    currentInterceptor = (operation) => {
      operationNames.push(operation.name);
      return operation.execute();
    };
    return operationNames;
  }

  return {
    adapters: {
      ...adapters,
      sqlite: interceptMethods(adapters.sqlite, interceptor),
      files: interceptMethods(adapters.files, interceptor),
      images: interceptMethods(adapters.images, interceptor),
      documents: interceptMethods(adapters.documents, interceptor),
    },
    setInterceptor: (nextInterceptor: Interceptor) => void (currentInterceptor = nextInterceptor),
    recordOperationNames,
  };
}

export const failOperation: Interceptor = async (operation) => {
  await operation.executePartially();
  throw new Error(`Injected failure in ${operation.name}`);
};
