import 'react-native-gesture-handler/jestSetup';

import { TextDecoder } from 'node:util';

import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { View } from 'react-native';

// @exodus/bytes relies on Node's decoder when it runs in Node, and Expo's preset replaces that global.
Object.defineProperty(globalThis, 'TextDecoder', { value: TextDecoder, configurable: true });

configure({ asyncUtilTimeout: 20_000 });

// Query results arrive asynchronously, outside the act scope of the user's action.
notifyManager.setNotifyFunction((notify) => void act(notify));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// The shipped mock lacks the ES module marker, and its close method does not call onClose.
jest.mock('@gorhom/bottom-sheet', () => {
  const mock = jest.requireActual('@gorhom/bottom-sheet/mock');
  class BottomSheet extends mock.default {
    close() {
      this.props.onClose();
    }
  }
  return { ...mock, __esModule: true, default: BottomSheet };
});

// Without a viewport and a row height, FlashList mounts every row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 80 }),
  };
});

// React Native's mock never calls back, and the dropdown opens only after this measurement.
jest
  .spyOn(View.prototype, 'measureInWindow')
  .mockImplementation((callback) => callback(0, 0, 358, 50));
