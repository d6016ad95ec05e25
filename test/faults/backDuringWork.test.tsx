import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressAndroidBack } from '../support/systemEvents';
import { pressInDialog } from '../support/userActions';
import { COMMIT, createScreenSurvey } from './support/screenFaults';
import { SCREEN_WRITES } from './support/screenWrites';
import { getSnapshot } from './support/seedSurvey';

/** Submits the write, and presses Android Back while operationName is suspended. */
async function pressBackDuring(writeName: string, operationName: string) {
  const survey = await createScreenSurvey();
  const submitControl = await SCREEN_WRITES[writeName].prepare(survey);
  const initialSnapshot = await getSnapshot(survey.context);
  const { waitUntilSuspended, resume } = survey.suspendOperation(operationName);
  await act(async () => fireEvent.press(submitControl));
  await waitUntilSuspended();
  await pressAndroidBack();
  return { context: survey.context, initialSnapshot, resume };
}

describe('work that can be stopped', () => {
  it('continues a restore when the user keeps going', async () => {
    const { resume } = await pressBackDuring('restoring', 'write');

    await pressInDialog('Keep going');
    await resume();

    expect(await screen.findByText('1 project restored')).toBeOnTheScreen();
  });

  it('changes nothing when the user stops a restore', async () => {
    const { context, initialSnapshot, resume } = await pressBackDuring('restoring', 'write');

    await pressInDialog('Stop');
    await resume();

    await waitFor(async () => expect(await getSnapshot(context)).toEqual(initialSnapshot));
  });

  it.each(['creating a backup', 'exporting'])(
    'leaves no file when the user stops %s',
    async (writeName) => {
      const { context, resume } = await pressBackDuring(writeName, 'write');

      await pressInDialog('Stop');
      await resume();

      await waitFor(() => expect(context.files.listUris('file:///cache')).toEqual([]));
    },
  );
});

describe('work that cannot be stopped', () => {
  it.each([
    ['deleting a project', COMMIT, 'Delete this project?'],
    ['merging rooms', COMMIT, 'Merge these rooms?'],
    ['erasing', 'writeFile', 'Erase all data?'],
    ['saving evidence', COMMIT, 'Save evidence'],
  ])('%s does not appear cancelled', async (writeName, operationName, title) => {
    await pressBackDuring(writeName, operationName);

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  it.each(['adding an asset', 'editing an asset', 'linking evidence'])(
    '%s does not offer to discard the changes that are being saved',
    async (writeName) => {
      await pressBackDuring(writeName, COMMIT);

      expect(screen.queryByText('Discard your changes?')).toBeNull();
    },
  );

  it('keeping a photo still opens the evidence sheet', async () => {
    const { resume } = await pressBackDuring('keeping a photo', 'resizeImage');

    await resume();

    expect(await screen.findByText('Save evidence')).toBeOnTheScreen();
  });

  it('moving an asset into a room goes back one screen only', async () => {
    const { resume } = await pressBackDuring('moving an asset into a room', COMMIT);

    await resume();

    expect(await screen.findByText('Assets · 3')).toBeOnTheScreen();
  });
});
