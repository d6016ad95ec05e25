import { act, fireEvent, screen } from '@testing-library/react-native';

import { COMMIT, createScreenSurvey } from './support/screenFaults';
import { SCREEN_WRITES } from './support/screenWrites';
import { getSnapshot } from './support/seedSurvey';

describe.each(Object.entries(SCREEN_WRITES))('%s', (_name, write) => {
  const {
    prepare,
    successText,
    failureText = /^Could not save, so/,
    operationName = COMMIT,
  } = write;

  it('tells the user that nothing was saved on a full disk', async () => {
    const survey = await createScreenSurvey();
    const submitControl = await prepare(survey);
    const initialSnapshot = await getSnapshot(survey.context);
    survey.simulateFullDisk();

    await act(async () => fireEvent.press(submitControl));

    expect(await screen.findAllByText(failureText)).not.toEqual([]);
    expect(await getSnapshot(survey.context)).toEqual(initialSnapshot);
  });

  it('writes once on a double tap', async () => {
    const survey = await createScreenSurvey();
    const submitControl = await prepare(survey);
    const getWriteCount = survey.countOperations(operationName);

    // Both taps arrive before a render can disable or remove the control.
    await act(async () => {
      fireEvent.press(submitControl);
      fireEvent.press(submitControl);
    });

    await screen.findByText(successText);
    expect(getWriteCount()).toBe(1);
  });
});
