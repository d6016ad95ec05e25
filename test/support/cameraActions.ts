import { screen } from '@testing-library/react-native';

import { findButton, pressButton } from './userActions';

/** Presses the shutter once the camera is ready. */
export async function pressShutter() {
  await findButton('Take photo');
  await pressButton('Take photo');
}

export async function takeAndKeepPhoto() {
  await pressShutter();
  await pressButton('Keep');
  await screen.findByText('Save evidence');
}
