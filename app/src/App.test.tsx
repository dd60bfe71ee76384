// The browser tests cannot load the phone's own files, nor catch text that stands outside a Text.
import {
  control,
  launch,
  press,
  pressAndroidBack,
  pressText,
  see,
  setAppState,
  setKeyboard,
  setUpApp,
  type,
} from './testing/app';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { create } from 'axios';
import { File } from 'expo-file-system';
import { openURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';
import { AccessibilityInfo, Keyboard, Modal, Platform, StyleSheet } from 'react-native';
import Toast from 'react-native-simple-toast';
import { device, INSETS } from './testing/device';

const demo = setUpApp();

async function todaysBlock(blockNo) {
  const blocks = await demo.teacher.get('/me/blocks?from=2027-04-14&to=2027-04-14');
  return demo.teacher.get(`/blocks/${blocks.find((block) => block.blockNo === blockNo).id}`);
}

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

  test('shares the register as a file', async () => {
    await openCourse();
    await press('Export the register');
    await press('Text file (.csv)');
    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    const [uri, { mimeType }] = shareAsync.mock.lastCall;
    expect(uri).toMatch(/\/exports\/attendance_.*2027-04-14\.csv$/);
    expect(mimeType).toBe('text/csv');
    expect(Buffer.from(await new File(uri).bytes()).toString()).toContain('Álvarez Carrasco, Francisca');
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
    const { code, roster } = await todaysBlock(2);
    expect(await control(`Attendance code: ${[...code.code].join(' ')}`)).toBeVisible();
    await demo.checkIn(roster[0].studentId, code.code);
    expect(await see(roster[0].name)).toBeVisible();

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
    const { id, roster } = await todaysBlock(2);
    await launch('teacher', `blocks/${id}`);
    await press('Manual');
    await press(`Justified: ${roster[2].name}`);
    await waitFor(async () => expect(await control(`Justified: ${roster[2].name}`)).toBeSelected());
    await press(`Present: ${roster[3].name}`);
    await waitFor(async () => expect(await control(`Present: ${roster[3].name}`)).toBeSelected());
    await press('Close attendance');
    await press(/^Close and mark \d+ absent/);
    await waitFor(() => expect(Toast.show).toHaveBeenCalledWith('Attendance saved and closed', Toast.LONG));
    const closed = await todaysBlock(2);
    expect(closed.state).toBe('closed');
    expect(closed.roster.slice(2, 5).map(({ mark }) => mark.status)).toEqual([
      'justified',
      'present',
      'absent',
    ]);
  });

  test('saves a logbook entry, emoji included', async () => {
    const { id, sectionId } = await todaysBlock(2);
    await launch('teacher', `blocks/${id}`);
    await press('Add logbook entry');
    await type('Topic', 'Regla de la cadena 🧮');
    await type('Activities', 'Worked examples');
    await press('Save');
    await waitFor(async () =>
      expect(JSON.stringify(await demo.teacher.get(`/logbook?sectionId=${sectionId}`))).toContain(
        'cadena 🧮',
      ),
    );
    await openCourse();
    await press('Logbook');
    expect(await see('Regla de la cadena 🧮')).toBeVisible();
  });
});

describe('on a phone', () => {
  const openBlock = async (path = '') => launch('teacher', `blocks/${(await todaysBlock(1)).id}${path}`);
  const page = () => screen.UNSAFE_getAllByProps({ role: 'main' }).at(-1);

  test('a screen keeps clear of the notch and the home bar, and sits right on the keyboard', async () => {
    await openBlock('/logbook');
    await control('Topic');
    expect(StyleSheet.flatten(page().props.style)).toMatchObject({
      paddingTop: INSETS.top,
      paddingBottom: INSETS.bottom,
    });
    setKeyboard(true);
    expect(StyleSheet.flatten(page().props.style).paddingBottom).toBe(0);
    expect(await control('Save')).toBeVisible();
  });

  test('the keyboard leaves room for the students found, and goes when a sheet opens', async () => {
    const dismiss = jest.spyOn(Keyboard, 'dismiss');
    await openBlock();
    await press('Manual');
    await control('Search name or number');
    setKeyboard(true);
    expect(screen.queryByLabelText('Add logbook entry')).toBeNull();
    dismiss.mockClear();
    await press(/Show history$/);
    await waitFor(() => expect(dismiss).toHaveBeenCalled());
    setKeyboard(false);
    await press('Close');
    expect(await control('Add logbook entry')).toBeVisible();
  });

  test("the screen reader says a field's error and a refusal", async () => {
    const spoken = () =>
      AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);
    await launch();
    await type('Institutional username', 'nobody');
    await press('Sign in');
    await waitFor(() => expect(spoken().at(-1)).toMatch(/^Password: /));
    await type('Password', 'wrong');
    await press('Sign in');
    await waitFor(() => expect(spoken().at(-1)).toMatch(/username or password/i));
  });

  if (Platform.OS === 'android') {
    test('the back button asks before it drops typed text, and closes the question', async () => {
      await openBlock('/logbook');
      await type('Topic', 'Half a thought');
      pressAndroidBack();
      fireEvent(await control('Discard'), 'requestClose');
      expect(screen.queryByLabelText('Discard')).toBeNull();
      expect(await control('Topic')).toHaveDisplayValue('Half a thought');
      pressAndroidBack();
      await press('Discard');
      expect(await see('Hello, Camila')).toBeVisible();
    });

    test('the back button closes the drawer, then leads Home', async () => {
      await launch('teacher', 'settings');
      await press('More sections');
      // The drawer is revealed by an animation, which does not run here.
      const entry = () => screen.getByLabelText('Outreach', { includeHiddenElements: true });
      // It reports its opening a turn later, which would undo an instant press.
      await act(() => new Promise((turn) => setTimeout(turn)));
      expect(entry()).toBeEnabled();
      pressAndroidBack();
      expect(await control('Sign out')).toBeVisible();
      expect(entry()).toBeDisabled();
      pressAndroidBack();
      expect(await see('Hello, Camila')).toBeVisible();
    });

    test('the back button leads Home from a section that a link opened', async () => {
      await launch('teacher', 'settings');
      await control('Sign out');
      pressAndroidBack();
      expect(await see('Hello, Camila')).toBeVisible();
    });
  }
});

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
