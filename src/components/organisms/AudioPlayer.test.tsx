import {act, fireEvent, screen} from '@testing-library/react-native';

import {pressButton} from '../../../test/formActions';
import {mockAppState} from '../../../test/recording';
import {renderWithProviders} from '../../../test/render';
import {usePlayback} from '../../hooks/usePlayback';
import {PlayButton} from '../molecules/PlayButton';
import {SpeakButton} from '../molecules/SpeakButton';
import {AudioPlayer} from './AudioPlayer';

const TRACK = {
  lines: [
    {text: 'Corals live with algae.', startMs: 0},
    {text: 'Heat drives the algae out.', startMs: 5000},
  ],
};

function Lecture({onRender, retry, uri = 'file:///lecture.m4a', ...props}) {
  const playback = usePlayback({uri, retry});
  onRender(playback);
  return (
    <>
      <AudioPlayer playback={playback} track={TRACK} script="expanded" {...props} />
      <PlayButton uri="file:///answer.m4a" label="Hear word" range={{startMs: 2000, endMs: 2500}} />
      <SpeakButton text="coral" label="Hear model" />
    </>
  );
}

function getPlayers() {
  return screen.getAllByTestId('video');
}

async function renderLecture(props = {}) {
  const onRender = jest.fn();
  const view = await renderWithProviders(<Lecture onRender={onRender} {...props} />);
  fireEvent(getPlayers()[0], 'load', 60_000);
  return {...view, onRender, playback: onRender.mock.calls[0][0], player: getPlayers()[0]};
}

test('selecting 1.5× sets the rate of the player', async () => {
  const {player} = await renderLecture();

  fireEvent.press(screen.getByRole('radio', {name: '1.5×'}));

  expect(player).toHaveProp('rate', 1.5);
});

test('the highlighted line follows playback', async () => {
  const {player} = await renderLecture();
  await pressButton('Play');

  fireEvent(player, 'progress', 5200);

  expect(screen.getByRole('radio', {name: 'Heat drives the algae out.'})).toBeChecked();
});

test('pressing a line plays from just before its first word', async () => {
  const {playback} = await renderLecture();
  const line = screen.getByRole('radio', {name: 'Heat drives the algae out.'});

  fireEvent.press(line);

  expect(playback.getState()).toMatchObject({positionMs: 4880, isPlaying: true});
  expect(line).toBeChecked();
});

test('releasing a touch on the waveform seeks to that fraction of the track', async () => {
  await renderLecture();
  const slider = screen.getByRole('slider');

  fireEvent(slider, 'layout', {nativeEvent: {layout: {width: 200}}});
  fireEvent(slider, 'responderRelease', {nativeEvent: {locationX: 50}});

  expect(slider).toHaveAccessibilityValue({text: '0:15 of 1:00'});
});

test('progress from before a seek is ignored', async () => {
  const {player, playback} = await renderLecture();
  await pressButton('Play');
  playback.attachPlayer({seekTo: jest.fn()});

  act(() => playback.seekTo(30_000));
  fireEvent(player, 'progress', 100);

  expect(playback.getState().positionMs).toBe(30_000);
});

test('progress does not re-render the owner of the playback', async () => {
  const {player, onRender} = await renderLecture();

  await pressButton('Play');
  fireEvent(player, 'progress', 5200);

  expect(onRender).toHaveBeenCalledTimes(1);
});

test.each(['Hear word', 'Hear model'])('pressing "%s" pauses the lecture', async name => {
  const {player} = await renderLecture();
  await pressButton('Play');

  await pressButton(name);

  expect(player).toHaveProp('isPaused', true);
});

test('playing the lecture stops speech', async () => {
  const {services} = await renderLecture();
  services.speechSynthesizer.speakText.mockReturnValue(new Promise(() => undefined));
  await pressButton('Hear model');

  await pressButton('Play');

  expect(services.speechSynthesizer.stopSpeaking).toHaveBeenCalledTimes(1);
});

test('a range pauses at its end', async () => {
  await renderLecture();
  await pressButton('Hear word');
  const wordPlayer = getPlayers()[1];
  fireEvent(wordPlayer, 'load', 8000);
  expect(wordPlayer).toHaveProp('isPaused', false);

  fireEvent(wordPlayer, 'progress', 2500);

  expect(wordPlayer).toHaveProp('isPaused', true);
});

test('Play after an error asks for a new link', async () => {
  const retry = jest.fn();
  const {player} = await renderLecture({retry});
  fireEvent(player, 'error');
  expect(screen.getByText(/The audio didn’t load/)).toBeOnTheScreen();

  await pressButton('Play');

  expect(retry).toHaveBeenCalledTimes(1);
});

test('a renewed link keeps the position', async () => {
  const {playback, onRender, rerender} = await renderLecture();
  act(() => playback.seekTo(30_000));

  rerender(<Lecture onRender={onRender} uri={null} />);
  rerender(<Lecture onRender={onRender} uri="file:///lecture.m4a?token=second" />);

  expect(screen.getByRole('slider')).toHaveAccessibilityValue({now: 30});
});

describe('in restricted mode', () => {
  test('there is no pause, seek, speed or script', async () => {
    await renderLecture({isRestricted: true});

    await pressButton('Play');

    expect(screen.queryByRole('button', {name: /Pause|Script/})).toBeNull();
    expect(screen.queryByRole('slider')).toBeNull();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  test('a finished track cannot be played again', async () => {
    const {player} = await renderLecture({isRestricted: true});
    await pressButton('Play');

    fireEvent(player, 'end');

    expect(screen.queryByRole('button', {name: /Play/})).toBeNull();
  });

  test('playback starts at startDeadline', async () => {
    const {player} = await renderLecture({isRestricted: true, startDeadline: Date.now()});

    expect(player).toHaveProp('isPaused', false);
  });
});

test('an interrupted mock recording offers Play', async () => {
  const {player} = await renderLecture({isRestricted: true});
  await pressButton('Play');

  fireEvent(player, 'interrupt');

  expect(screen.getByRole('button', {name: 'Play'})).toBeOnTheScreen();
});

test('the player is paused only while the app is inactive', async () => {
  const {setAppState} = mockAppState();
  const {player} = await renderLecture();
  await pressButton('Play');

  await setAppState('inactive');
  expect(player).toHaveProp('isPaused', true);
  await setAppState('active');
  expect(player).toHaveProp('isPaused', false);
});

test('the screen wake lock is held only during playback', async () => {
  const {services} = await renderLecture();
  const releaseLock = jest.fn();
  services.screenWakeLock.acquireLock.mockReturnValue(releaseLock);

  await pressButton('Play');
  expect(releaseLock).not.toHaveBeenCalled();
  await pressButton('Pause');
  expect(releaseLock).toHaveBeenCalledTimes(1);
});
