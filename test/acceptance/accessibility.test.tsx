import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { takeAndKeepPhoto } from '../support/cameraActions';
import { createSurveyedRoom } from '../support/createSurveyedRoom';
import { renderAsset, renderDashboard, renderRoom } from '../support/renderApp';
import { pressButton, pressInDialog, pressText } from '../support/userActions';

/** Returns the props of the pressable views that lack a role, or have neither a label nor text. */
function listUnannouncedControls() {
  const controls = screen.root.findAll(
    (node) => typeof node.type === 'string' && node.props.accessible && node.props.onClick,
  );
  const isAnnounced = (control) =>
    (control.props.role ?? control.props.accessibilityRole) &&
    (control.props.accessibilityLabel ||
      within(control).queryAllByText(/\w/, { includeHiddenElements: true }).length > 0);
  return {
    controlCount: controls.length,
    unannounced: controls
      .filter((control) => !isAnnounced(control))
      .map((control) => control.props),
  };
}

it.each([
  ['the asset screen and those beneath it', (context) => renderAsset(context, 'P-1')],
  ['the room screen and those beneath it', (context) => renderRoom(context, 'Plant room')],
  [
    'the export screen',
    async (context) => {
      await renderDashboard(context);
      await pressText('Export CSV');
      await screen.findByText('Generate');
    },
  ],
])('gives every control of %s a role and a name', async (_name, renderScreen) => {
  await renderScreen((await createSurveyedRoom()).context);

  const { controlCount, unannounced } = listUnannouncedControls();

  expect(controlCount).toBeGreaterThan(0);
  expect(unannounced).toEqual([]);
});

it('hides the screen behind a dialog from screen readers', async () => {
  await renderRoom((await createSurveyedRoom()).context, 'Plant room');

  await pressButton('More actions');

  expect(screen.queryByRole('button', { name: 'Found: P-1' })).toBeNull();
});

it('offers the options of a dropdown in a dialog while a screen reader is on', async () => {
  await renderRoom((await createSurveyedRoom()).context, 'Plant room');
  await pressButton('Photo');
  await takeAndKeepPhoto();
  jest.spyOn(AccessibilityInfo, 'isScreenReaderEnabled').mockResolvedValueOnce(true);

  await pressButton('Category');
  await pressInDialog('Defect');

  expect(screen.getByRole('button', { name: 'Category' })).toHaveAccessibilityValue({
    text: 'Defect',
  });
});
