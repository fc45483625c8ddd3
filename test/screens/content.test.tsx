import { fireEvent, screen } from '@testing-library/react-native';
import { listMediaOfType } from '../../src/content/mediaItems';
import { THOUGHTS } from '../../src/content/thoughtList';
import { getThoughtForDay } from '../../src/domain/content/thought';
import {
  advanceTime,
  emitAppState,
  getEntryCards,
  launchApp,
  openFirstEntry,
  pressButtons,
  pressControl,
  SAVE_FAILED_TEXT,
} from '../support/app';
import { readStoredState } from '../support/database';

describe('a reflection', () => {
  const thought = getThoughtForDay(THOUGHTS, '2027-01-07');

  async function startReflection() {
    const services = await launchApp();
    await pressButtons('Reflect');
    await pressControl('radio', 'Okay');
    return services;
  }

  test('without text shows the thought on its card', async () => {
    await startReflection();
    await pressButtons('Save');
    expect(getEntryCards()[0]).toHaveTextContent(thought.text, { exact: false });
  });

  test('shows the thought when it is opened again', async () => {
    await startReflection();
    await pressButtons('Save');
    await openFirstEntry();
    expect(screen.getByText(thought.text)).toBeOnTheScreen();
  });

  test('can be saved without its quote', async () => {
    const { storage } = await startReflection();
    await pressButtons('Remove quote', 'Save');
    expect((await readStoredState(storage)).diaryEntries).toMatchObject([{ quoteId: null }]);
  });
});

test('a thought shows when the date is in 2019', async () => {
  jest.setSystemTime(new Date('2019-12-31T12:00:00Z'));
  await launchApp();
  expect(screen.getByText(THOUGHTS.at(-1).text)).toBeOnTheScreen();
});

describe('quotes', () => {
  async function launchAtQuotes() {
    const services = await launchApp();
    await pressButtons(/Quotes/);
    return services;
  }

  test('sharing sends the text with its author', async () => {
    const { sharing } = await launchAtQuotes();
    await pressButtons('Share quote');
    expect(sharing.shareText).toHaveBeenCalledWith(expect.stringMatching(/^“.+”\n— \S.+$/s));
    expect(sharing.shareText.mock.calls[0][0]).toContain(
      screen.getByTestId('quote-text').props.children,
    );
  });

  test('two quick taps on the heart leave no favourite', async () => {
    const { storage } = await launchAtQuotes();
    const heart = screen.getByRole('button', { name: 'Add to favourites' });
    fireEvent.press(heart);
    fireEvent.press(heart);
    await advanceTime(0);
    expect((await readStoredState(storage)).favourites).toEqual([]);
  });

  test('the heart reverts, with a toast, when the write fails', async () => {
    const { storage } = await launchAtQuotes();
    storage.failsWrites = true;
    await pressButtons('Add to favourites');
    expect(screen.getByText(SAVE_FAILED_TEXT)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add to favourites' })).toBeOnTheScreen();
  });
});

describe('media', () => {
  const [video] = listMediaOfType('video');
  const videoName = new RegExp(`^${video.title}`);

  async function launchAtMedia() {
    const services = await launchApp();
    await pressButtons(/Media/);
    return services;
  }

  function getPlayback() {
    return screen.getByTestId('audio-playback');
  }

  test('opening the list checks no server', async () => {
    const { connectivity } = await launchAtMedia();
    expect(connectivity.isOnline).not.toHaveBeenCalled();
  });

  test('the "Favourites" pill lists only favourites', async () => {
    await launchAtMedia();
    await pressButtons('Add to favourites: Slow breathing');
    await pressButtons('Favourites');
    expect(screen.getAllByRole('button', { name: /favourites: / })).toHaveLength(1);
  });

  test('a video shows that its check is under way', async () => {
    const { connectivity } = await launchAtMedia();
    connectivity.isOnline.mockReturnValue(new Promise(() => {}));
    await pressButtons(videoName);
    expect(screen.getByText(/Checking connection/)).toBeOnTheScreen();
  });

  test('a video whose check fails is marked and does not open', async () => {
    const { connectivity, links } = await launchAtMedia();
    connectivity.isOnline.mockResolvedValueOnce(false);
    await pressButtons(videoName);
    expect(screen.getByText(/Needs internet/)).toBeOnTheScreen();
    expect(links.openUrl).not.toHaveBeenCalled();
  });

  test('a later tap on a marked video tries again', async () => {
    const { connectivity, links } = await launchAtMedia();
    connectivity.isOnline.mockResolvedValueOnce(false);
    await pressButtons(videoName, videoName);
    expect(links.openUrl.mock.calls).toEqual([[video.uri]]);
  });

  test('the player says when a file fails', async () => {
    await launchAtMedia();
    await pressButtons(/^Slow breathing/);
    fireEvent(getPlayback(), 'error', { error: { code: 4 } });
    expect(screen.getByText('This audio couldn’t be played.')).toBeOnTheScreen();
  });

  test.each([
    ['an interruption', () => fireEvent(getPlayback(), 'interrupt')],
    ['going to the background', () => emitAppState('background')],
  ])('%s pauses the player', async (_name, interruptPlayback) => {
    await launchAtMedia();
    await pressButtons(/^Slow breathing/, 'Play');
    expect(getPlayback().props.isPlaying).toBe(true);
    await interruptPlayback();
    expect(getPlayback().props.isPlaying).toBe(false);
  });
});
