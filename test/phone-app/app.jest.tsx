import { afterAll, afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, StyleSheet } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import { App } from '../../src/app/App';
import type { Evidence } from '../../src/grading';
import { ayahWords } from '../../src/quran';
import type { Services } from '../../src/services';
import { SystemPicker } from '../../src/ui/SystemPicker';
import { TimeField } from '../../src/ui/TimeField';

let mockServices: Services;
jest.mock('../../src/services', () => {
  const actual = jest.requireActual<typeof import('../../src/services')>('../../src/services');
  return { ...actual, openServices: async () => (mockServices = await actual.openServices()) };
});
// So that reaching the limit does not take 15 minutes of recognition.
jest.mock('../../src/quran/passage', () => ({
  ...jest.requireActual<object>('../../src/quran/passage'),
  MAX_RECORDING_SECONDS: 20,
}));

configure({ asyncUtilTimeout: 120_000 });
const { audio, joinAudio, quiet, recitation, perfectEar } = outside;

// A search of the whole tree is slow, and would starve the app if it ran at the default rate.
const seldom = { interval: 400 };
const button = (name: string | RegExp) => screen.findByRole('button', { name }, seldom);
const press = async (name: string | RegExp) => fireEvent.press(await button(name));
const tab = async (name: string) => fireEvent.press(await screen.findByLabelText(name));
const text = (words: string | RegExp) => screen.findByText(words, {}, seldom);

/** Nothing is measured here, and the page is drawn only once it knows its room. */
function layOut() {
  const layout = { x: 0, y: 0, width: 360, height: 480 };
  for (const view of screen.root.findAll(({ type, props }) => type === 'View' && props.style?.minHeight > 100)) {
    fireEvent(view, 'layout', { nativeEvent: { layout } });
  }
}

async function record(voice: Float32Array, endAyah: number) {
  // The countdown is timed by the microphone.
  audio.phone.voice = quiet(3);
  await press('Test a passage');
  fireEvent.changeText(await screen.findByLabelText('Search surahs'), '112');
  await press(/Al-Ikhlas/);
  fireEvent.changeText(await screen.findByLabelText('End ayah'), `${endAyah}`);
  await press('Continue');
  await press('Record');
  await button('Stop');
  audio.phone.voice = voice;
}

const goBack = async () =>
  Platform.OS === 'ios' ? press('Back') : act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

const directionAround = (element: ReactTestInstance): string =>
  StyleSheet.flatten(element.props.style)?.direction ?? directionAround(element.parent!);

const untilSaid = () => waitFor(() => expect(audio.phone.voice).toHaveLength(0));

async function save(evidence: Evidence) {
  const { takes } = mockServices.library;
  await act(async () => {
    const { id } = await takes.begin(evidence.passage);
    await takes.save(id, { evidence, durationMs: 5000, choices: {} });
  });
}

(outside.skip ? describe.skip : describe)(`the whole app on ${Platform.OS} ${outside.skip || ''}`, () => {
  // The first start downloads the model.
  beforeEach(async () => {
    render(<App />);
    await button('Test a passage');
  });
  afterEach(async () => {
    screen.unmount();
    await mockServices.household.eraseAll();
  });
  afterAll(() => mockServices.household.close());

  test('goes from Recite to a marked page, and draws every tab', async () => {
    await record(joinAudio(recitation('112:1-2'), quiet(0.5)), 3);
    await untilSaid();
    await press('Stop');
    await screen.findByLabelText(/^Score [1-9]/);
    layOut();
    await button(new RegExp(`${ayahWords(112, 2)[1]}$`));
    await button(`Missed: ${ayahWords(112, 3)[3]}`);
    expect([audio.phone.category, audio.phone.openStreams]).toEqual(['playback', 0]);

    await press('Done');
    await tab('History');
    await button(/^Al-Ikhlas 1–3/);
    await tab('Progress');
    await text('Hifz map');
    await tab('Listen');
    await button('Play');
    await tab('Settings');
    await text(/^1 recording/);
  });

  test('at the time limit it saves a part, and goes on with the next', async () => {
    await record(joinAudio(recitation('112:1-2'), quiet(14), recitation('112:3')), 3);
    await untilSaid();
    await press('Stop');
    await text(/^Time 0:2\d · No mistakes$/);
    expect(audio.phone.openStreams).toBe(0);
  });

  test('fetches an IndoPak mushaf, and reads it', async () => {
    await press(/^Read the mushaf/);
    layOut();
    await press('Display');
    await press(/^Mushaf/);
    fireEvent.press(await screen.findByRole('radio', { name: /^IndoPak, 13 lines/ }, seldom));
    await text(/On this device/);
    await press('Done');
    await text('Para 1');
    await press('Next page');
    await text('ذٰلِكَ');
    await press('Ayah 2');
    await button('Test');
  });

  test('going back while recording closes the microphone and keeps the take', async () => {
    await record(recitation('112:1'), 3);
    await untilSaid();
    await button('Stop');
    await goBack();
    await button('Continue');
    await waitFor(() => expect(audio.phone.openStreams).toBe(0));
    await goBack();
    await goBack();
    await text('Al-Ikhlas 1–3 is paused.');
  });

  test('drawn afresh, as in a new Android Activity, it goes on with the same services', async () => {
    const services = mockServices;
    screen.unmount();
    render(<App />);
    await button('Test a passage');
    expect(mockServices === services).toBe(true);
  });

  test('the time picker is given a time today, and so today’s UTC offset', () => {
    screen.unmount();
    render(<TimeField label="Time" value="19:05" onChange={() => undefined} />);
    const { value } = screen.UNSAFE_getByType(SystemPicker).props;
    expect([value.getHours(), value.getMinutes()]).toEqual([19, 5]);
    expect(Math.abs(value - Date.now())).toBeLessThan(24 * 3600_000);
  });

  test('a Poor take is said not to count, until the user counts it', async () => {
    await save({ ...perfectEar.evidenceOf('112', perfectEar.ayahs('112')), clarity: 0.2 });
    await tab('History');
    await press(/^Al-Ikhlas 1–4/);
    await text(/^This was hard to hear/);
    expect(await mockServices.library.cards(112)).toHaveLength(0);
    await press('Count it anyway');
    await waitFor(() => expect(screen.queryByText(/^This was hard to hear/)).toBeNull());
    expect(await mockServices.library.cards(112)).toHaveLength(4);
  });

  test('a drift into a similar ayah is named', async () => {
    await save(perfectEar.evidenceOf('2:147', perfectEar.words('3:60')));
    await tab('History');
    await press(/^Al-Baqarah 147/);
    await text(/^In ayah 147 you followed the wording of a similar ayah, .* 3:60\.$/);
    await press('Compare them');
    await text('You slipped into');
  });

  test('a wrong ending is shown and explained, and is nothing to fix', async () => {
    const evidence = perfectEar.evidenceOf('112', perfectEar.ayahs('112'));
    evidence.words[2].rivals = [{ kind: 'ending', letters: '', spelling: '', margins: [20], textChance: 0 }];
    await save(evidence);
    await tab('History');
    await press(/^Al-Ikhlas 1–4 · 100%/);
    await text(/^A dotted line means/);
    layOut();
    await press(`Wrong ending: ${ayahWords(112, 1)[2]}`);
    await text('Check its last vowel');
    expect(screen.queryByText('Fix it now')).toBeNull();
  });

  test('words appear as they are recited, and a prompt gives the next', async () => {
    await act(() => mockServices.library.updateSettings({ revealAsIRecite: true }));
    await record(joinAudio(recitation('112:1'), quiet(2)), 2);
    layOut();
    await text(ayahWords(112, 1)[3]);
    await press('Prompt me');
    await screen.findByLabelText(`Prompted: ${ayahWords(112, 2)[0]}`);
    expect(screen.queryByText(ayahWords(112, 2)[1])).toBeNull();
    await press('Stop');
    await text(/^Prompts used: 1/);
  });

  test('a re-grade that meets a full disk says so, and finishes after the next change', async () => {
    await save(perfectEar.evidenceOf('112', perfectEar.ayahs('112')));
    await tab('Settings');
    outside.database.beforeQuery = (sql) => {
      if (sql.includes('replace into "result"')) throw new Error('database or disk is full');
    };
    fireEvent.press(await screen.findByRole('radio', { name: 'Hard' }));
    await text(/^Some past recitations still show their old scores. There is not enough free space/);

    outside.database.beforeQuery = undefined;
    fireEvent.press(await screen.findByRole('radio', { name: 'Dark' }));
    await text('Past recitations are re-graded.');
  });

  test('backs up before erasing, restores, and shares the history', async () => {
    const { user } = outside.exchange;
    await save(perfectEar.evidenceOf('112:1-4', perfectEar.ayahs('112:1-4')));
    await tab('Settings');
    await press(/^Erase all data/);
    await press('Back up first');
    await press('Make the backup');
    await press('Erase everything');
    await text('All data was erased.');

    const { name, bytes } = user.received.pop()!;
    user.picks = outside.tempFile(name, bytes);
    await press(/^Restore a backup/);
    await press('Choose the file');
    await press('Restore');
    await text('The backup was restored.');
    await tab('History');
    await press('Report');
    await press('All history as CSV');
    await press('Leave the name out');
    await waitFor(() => expect(String(user.received[0]?.bytes)).toContain(',Al-Ikhlas,112,1,112,4,100,'));
  });

  test('in Arabic it mirrors at once, all but the page, and rewords the reminders', async () => {
    const { library, reminders } = mockServices;
    await save(perfectEar.evidenceOf('112:1-2', perfectEar.ayahs('112:1-2')));
    await act(() => reminders.enable());
    await tab('Settings');
    await press(/^Language/);
    fireEvent.press(await screen.findByRole('radio', { name: 'العربية' }));
    try {
      await tab('السجل');
      await press(/^الإخلاص ١–٢، ١٠٠%/);
      expect(directionAround(await text('كل كلمة في موضعها'))).toBe('rtl');
      layOut();
      expect(directionAround(await text('صفحة ٦٠٤'))).toBe('ltr');
      await waitFor(() => expect(outside.notifications.waiting().at(-1)).toBe('موعدك مع مراجعة الإخلاص ١–٢.'));
    } finally {
      await act(() => library.updateSettings({ language: 'system', reminderOn: false }));
    }
  });

  test('a voice note that is shared to the app is graded, and its feedback is a picture with a text', async () => {
    const { user } = outside.exchange;
    screen.unmount();
    user.shares = [outside.writeAudio(recitation('112', { omit: '112:4:3' }), 'note.opus')];
    render(<App />);
    await press('Review them in turn');
    await text('Missed · 1 of 1');
    await press('Feedback');
    await press('Send the feedback');
    await waitFor(() => expect(user.captions).toEqual([expect.stringMatching(/Al-Ikhlas 4: Missed$/)]));
    expect(user.received.at(-1)?.mimeType).toBe('image/png');
  });

  test('the self-check exercises every native adapter', async () => {
    audio.phone.voice = joinAudio(recitation('112:1'), quiet(3));
    await tab('Settings');
    await press(/^Self-check/);
    await press('Start the check');
    const report = (await text(/^Hifz \d/)).props.children;
    for (const check of ['Microphone', 'Playback', 'Reference audio', 'Model loading', 'Storage', 'Notifications']) {
      expect(report).toContain(`${check}: Passed.`);
    }
    expect(report).toMatch(/Recognition speed: \w+\. 10 s of audio took/);
    await waitFor(() => expect(outside.notifications.shown).toEqual(['This is the self-check’s test notification.']));
  });
});
