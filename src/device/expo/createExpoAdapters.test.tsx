import { render, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { useVideoPlayer } from 'expo-video';
import { Platform } from 'react-native';

import { AndroidDatePicker } from './AndroidDatePicker';
import { createExpoAdapters } from './createExpoAdapters';
import { IosDatePicker } from './IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-file-system', () => jest.requireActual('../../../test/fakes/expoFileSystemMock'));
jest.mock('expo-file-system/legacy', () =>
  jest.requireActual('../../../test/fakes/expoFileSystemMock'),
);
jest.mock('expo-camera', () => jest.requireActual('../../../test/fakes/expoCameraMock'));
jest.mock('expo-haptics', () => ({ impactAsync: jest.fn(), ImpactFeedbackStyle: {} }));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'nl' }, { languageCode: null }, { languageCode: 'en' }],
}));
jest.mock('expo-sqlite', () => ({}));
jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: 'VideoView' }));

const adapters = createExpoAdapters();

it("selects the platform's date picker", () => {
  expect(adapters.DatePicker).toBe(Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker);
});

it('lists the known language codes in order of preference', () => {
  expect(adapters.getLanguageCodes()).toEqual(['nl', 'en']);
});

it('handles the rejection of haptic feedback', () => {
  const rejection = Promise.reject(new Error('Haptics are unavailable'));
  const catchSpy = jest.spyOn(rejection, 'catch');
  jest.mocked(impactAsync).mockReturnValue(rejection);

  adapters.playHapticFeedback();

  expect(catchSpy).toHaveBeenCalled();
});

describe('VideoPlayer', () => {
  function renderPlayer() {
    const player = { play: jest.fn() };
    jest.mocked(useVideoPlayer).mockImplementation((_source, setUpPlayer) => {
      setUpPlayer?.(player as never);
      return player as never;
    });
    render(<adapters.VideoPlayer uri="file:///documents/media/1.mp4" />);
    return player;
  }

  it('plays muted without interrupting other audio', () => {
    const player = renderPlayer();

    expect(player).toMatchObject({ muted: true, audioMixingMode: 'mixWithOthers' });
    expect(player.play).toHaveBeenCalled();
  });

  it('turns text recognition off', () => {
    renderPlayer();

    expect(screen.root).toHaveProp('allowsVideoFrameAnalysis', false);
  });
});
