// The browser tests cannot load the phone's own files, nor catch text that stands outside a Text.
import { control, launch, press, pressText, see, restart, setAppState, setUpApp, type } from './testing/app';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { create } from 'axios';
import { setStringAsync } from 'expo-clipboard';
import { File } from 'expo-file-system';
import { openURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';
import { Modal, Platform } from 'react-native';
import Toast from 'react-native-simple-toast';
import { screenCases } from './testing/cases/screen';
import { systemCases } from './testing/cases/system';
import { device } from './testing/device';

const demo = setUpApp();

async function openCourse() {
  await launch('teacher');
  await press('Courses');
  await pressText('72 students in all');
}

test('signing in keeps the session in the keychain, within the size that every phone stores', async () => {
  await launch();
  await type('Institutional username', 'teacher');
  await type('Password', 'demo');
  await press('Sign in');
  expect(await control('Start code')).toBeEnabled();
  expect(Buffer.byteLength(device.keychain.get('session'))).toBeLessThan(2048);
});

describe('a teacher', () => {
  test("reads a student's marks and the course's blocks", async () => {
    await openCourse();
    await pressText('Álvarez Carrasco, Francisca');
    expect(await see('20410069 · ING104-2')).toBeVisible();
    await press('Close');
    await press('Blocks');
    expect(await see('This week')).toBeVisible();
  });

  test('shares the register as a file, which goes with the session', async () => {
    await openCourse();
    await press('Export the register');
    await press('Text file (.csv)');
    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    const [uri, { mimeType }] = shareAsync.mock.lastCall;
    expect(uri).toMatch(/\/exports\/attendance_.*2027-04-14\.csv$/);
    expect(mimeType).toBe('text/csv');
    expect(Buffer.from(await new File(uri).bytes()).toString()).toContain('Álvarez Carrasco, Francisca');
    await launch();
    await control('Password');
    expect(new File(uri).exists).toBe(false);
  });

  test('sends an alert', async () => {
    await openCourse();
    await press('Notify students');
    await press('Material');
    await type('Title', 'Guide 4');
    await type('Message', 'It is on the portal.');
    await press('Review and send');
    await press('Send');
    expect(await see('Alert sent')).toBeVisible();
  });

  test('cancels a class', async () => {
    await openCourse();
    await press('Notify students');
    await press('Cancellation');
    await pressText('Choose a class');
    await pressText('Monday 26 April');
    await type('Title', 'No class');
    await type('Message', 'I am away.');
    await press('Review and send');
    await press('Send');
    expect(await see(/^The class of .*26 Apr.* is cancelled/)).toBeVisible();
  });

  test('finds the week in the timetable', async () => {
    await launch('teacher');
    await press('Timetable');
    await press(/Monday 12 April · Block 3 · Incomplete/);
    expect(await see(/This block was never closed/)).toBeVisible();
  });

  test('takes attendance by code, also after a while in the background', async () => {
    await launch('teacher');
    await press('Start code');
    await see(/^Expires in/);
    const { code, roster } = await demo.todaysBlock(2);
    expect(await control(`Attendance code: ${[...code.code].join(' ')}`)).toBeVisible();
    await demo.checkIn(roster[0].studentId, code.code);
    expect(await see(roster[0].name)).toBeVisible();
    await press('Copy code');
    expect(setStringAsync).toHaveBeenCalledWith(code.code);

    setAppState('background');
    await demo.checkIn(roster[1].studentId, code.code);
    setAppState('active');
    expect(await see(roster[1].name)).toBeVisible();

    await press('Projector view');
    expect(await see('2 of 72 present')).toBeVisible();
    expect(screen.UNSAFE_queryAllByType(Modal).filter(({ props }) => props.visible)).toEqual([]);
    await press('Leave projector view');
    expect(await control('Regenerate code')).toBeEnabled();
  });

  test('takes attendance by hand, and closes the block', async () => {
    const { id, roster } = await demo.todaysBlock(2);
    await launch('teacher', `blocks/${id}`);
    await press('Manual');
    await press(`Justified: ${roster[2].name}`);
    await waitFor(async () => expect(await control(`Justified: ${roster[2].name}`)).toBeSelected());
    await press(`Present: ${roster[3].name}`);
    await waitFor(async () => expect(await control(`Present: ${roster[3].name}`)).toBeSelected());
    await press('Close attendance');
    await press(/^Close and mark \d+ absent/);
    await waitFor(() => expect(Toast.show).toHaveBeenCalledWith('Attendance saved and closed', Toast.LONG));
    const closed = await demo.todaysBlock(2);
    expect(closed.state).toBe('closed');
    expect(closed.roster.slice(2, 5).map(({ mark }) => mark.status)).toEqual([
      'justified',
      'present',
      'absent',
    ]);
  });

  test('saves a logbook entry, emoji included', async () => {
    const { id, sectionId } = await demo.todaysBlock(2);
    await launch('teacher', `blocks/${id}`);
    await press('Add logbook entry');
    await type('Topic', 'Regla de la cadena 🧮');
    await type('Activities (optional)', 'Worked examples');
    await press('Save');
    await waitFor(async () =>
      expect(JSON.stringify(await demo.teacher.get(`/logbook?sectionId=${sectionId}`))).toContain(
        'cadena 🧮',
      ),
    );
    await openCourse();
    await press('Logbook');
    await pressText('Regla de la cadena 🧮');
    expect(await see('Worked examples')).toBeVisible();
  });

  test('gets typed text back after an expired session and a restart', async () => {
    await launch('teacher', `blocks/${(await demo.todaysBlock(1)).id}/logbook`);
    await type('Topic', 'Half a thought');
    require('@/platform/session/store').endSession('expired');
    await control('Password');
    await launch('teacher');
    expect(await control('Topic')).toHaveDisplayValue('Half a thought');
  });

  test('gets typed text back when the phone has ended the app in the background', async () => {
    await launch('teacher', `blocks/${(await demo.todaysBlock(2)).id}/logbook`);
    await type('Topic', 'Interrupted');
    setAppState('background');
    await restart();
    setAppState('active');
    expect(await control('Topic')).toHaveDisplayValue('Interrupted');
  });
});

describe("a phone's screen", () => screenCases(demo));

describe("a phone's system", () => systemCases(demo));

describe('an official', () => {
  test('shows the ID card, whose code moves on during a while in the background', async () => {
    await launch('official');
    await press('Show my ID card');
    expect(await see('Valid until')).toBeVisible();
    const payload = () => screen.UNSAFE_getByType(require('react-native-qrcode-svg').default).props.value;
    const before = payload();
    setAppState('background');
    const later = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 600_000);
    setAppState('active');
    const after = payload();
    later.mockRestore();
    expect(after).not.toBe(before);
  });

  test('reads the news', async () => {
    const item = (await demo.teacher.get('/news')).find(
      ({ sourcePortal }) => sourcePortal === 'Portal académico',
    );
    await launch('official', 'news');
    await pressText(item.title);
    expect(await see('Source: Portal académico')).toBeVisible();
  });

  test('opens an event', async () => {
    const [event] = await demo.teacher.get('/events');
    await launch('official', 'events');
    await pressText(event.title);
    expect(await see(event.description)).toBeVisible();
  });

  test('joins an activity', async () => {
    await launch('official', 'outreach');
    await press('Available');
    await pressText(/places left/);
    await press('Join');
    expect(await control('Leave')).toBeEnabled();
  });

  test('opens a portal signed in', async () => {
    await launch('official', 'links');
    await pressText('Opens signed in');
    await waitFor(() => expect(openBrowserAsync).toHaveBeenCalled());
    const { data } = await create().get(openBrowserAsync.mock.lastCall[0]);
    expect(data).toContain('Paulina Cáceres Antilef');
  });

  test("gets directions from the system's maps app", async () => {
    await launch('official', 'map');
    await pressText(/^Building/);
    await press('Directions');
    expect(openURL.mock.lastCall[0]).toMatch(Platform.OS === 'ios' ? /^maps:\/\/\?daddr=-3/ : /^geo:-3/);
  });

  test("reads today's menu", async () => {
    await launch('official', 'menu');
    expect(await see('$4,200')).toBeVisible();
  });

  test('signs out through the drawer, which empties the keychain', async () => {
    await launch('official');
    await press('More sections');
    // The drawer shows itself to screen readers as its animation ends, and none runs here.
    fireEvent.press(screen.getByLabelText('Settings', { includeHiddenElements: true }));
    await press('Sign out');
    await see('Sign out?');
    await press('Sign out');
    expect(await control('Password')).toHaveDisplayValue('');
    expect(device.keychain.size).toBe(0);
  });
});
