import { act, render, screen } from '@testing-library/react-native';

import { App } from '../../App';
import type { DeviceAdapters } from '../../src/device/adapters';
import { BUILDING_NAME, PROJECT_NAME } from './seedData';
import { pressButton, pressText } from './userActions';

// FlashList finishes loading in an animation frame, outside any act scope. Importing App has
// replaced this global, so setupJest cannot wrap it.
const requestFrame = globalThis.requestAnimationFrame;
globalThis.requestAnimationFrame = (callback) =>
  requestFrame((time) => void act(() => callback(time)));

/**
 * Renders the whole app and waits for the home screen. The app shares the context's data, so
 * the test can keep reading and seeding through context.database.
 */
export async function renderApp(context: DeviceAdapters) {
  render(<App adapters={context} />);
  await screen.findByRole('heading', { name: 'Walkdown' });
}

/** Renders the app and navigates to the dashboard of the building that createTestBuilding seeds. */
export async function renderDashboard(context: DeviceAdapters) {
  await renderApp(context);
  await pressText(PROJECT_NAME);
  await pressText(BUILDING_NAME);
  await screen.findByText('assets checked');
}

export async function renderAsset(context: DeviceAdapters, code: string) {
  await renderDashboard(context);
  await pressText('Assets');
  await pressText(code);
  await screen.findByText('Identification');
}

export async function renderRoom(context: DeviceAdapters, roomName: string) {
  await renderDashboard(context);
  await pressText('Rooms');
  await pressText(roomName);
  await screen.findByText(/^Assets · /);
}

export async function renderSettingsItem(context: DeviceAdapters, title: string) {
  await renderApp(context);
  await pressButton('Settings');
  await pressText(title);
}
