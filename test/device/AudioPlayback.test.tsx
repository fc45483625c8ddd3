import { fireEvent, render, screen } from '@testing-library/react-native';
import { AudioPlayback } from '../../src/device/AudioPlayback';

jest.mock('react-native-video', () => 'Video');

function renderPlayback() {
  const handlers = { onInterrupt: jest.fn(), onError: jest.fn() };
  render(<AudioPlayback source={7} isPlaying {...handlers} />);
  return { ...handlers, video: screen.UNSAFE_getByType('Video') };
}

test('plays a bundled asset despite the silent switch', () => {
  expect(renderPlayback().video.props).toMatchObject({
    source: { uri: 7 },
    paused: false,
    ignoreSilentSwitch: 'ignore',
  });
});

test.each([
  ['audioBecomingNoisy', undefined, 1],
  ['audioFocusChanged', { hasAudioFocus: false }, 1],
  ['audioFocusChanged', { hasAudioFocus: true }, 0],
])('%s with %j interrupts %i times', (eventName, payload, expectedCount) => {
  const { video, onInterrupt } = renderPlayback();
  fireEvent(video, eventName, payload);
  expect(onInterrupt).toHaveBeenCalledTimes(expectedCount);
});

test('reports a playback error', () => {
  const { video, onError } = renderPlayback();
  video.props.onError({ error: { code: -11800 } });
  expect(onError).toHaveBeenCalledWith({ error: { code: -11800 } });
});
