import { visitInSteps } from '../domain/steps';
import { runSteps } from './runSteps';

afterEach(() => jest.restoreAllMocks());

it('returns to the event loop and reports progress when its time budget is spent', async () => {
  let time = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => time);
  const onProgress = jest.fn();
  const timesAtTimer: number[] = [];
  setTimeout(() => timesAtTimer.push(time), 0);

  await runSteps(
    visitInSteps(Array(200).fill(null), () => time++),
    onProgress,
  );

  expect(timesAtTimer).toEqual([100]);
  expect(onProgress.mock.calls).toEqual([[0.5]]);
});
