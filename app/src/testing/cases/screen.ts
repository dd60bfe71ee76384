import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  Keyboard,
  Linking,
  Platform,
  ScrollView,
  StyleSheet,
  TextInput,
} from 'react-native';
import { control, launch, press, pressAndroidBack, see, setKeyboard, type } from '../app';
import { INSETS } from '../device';

/** Safe areas, the keyboard, the screen reader and Android's back button. */
export function screenCases(demo) {
  const openBlock = async (path = '') => launch('teacher', `blocks/${(await demo.todaysBlock(1)).id}${path}`);
  const page = () => screen.UNSAFE_getAllByProps({ role: 'main' }).at(-1);

  test('a link that arrives at Sign-in waits for it, and Back then leads Home', async () => {
    await launch();
    await type('Institutional username', 'teacher');
    const [, onLink] = Linking.addEventListener.mock.lastCall;
    // In development, React Navigation calls the link unhandled although it keeps it.
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    act(() => onLink({ url: 'universitystaff://app/courses/MAT120-1' }));
    await type('Password', 'demo');
    await press('Sign in');
    await control('Notify students');
    await press('Back');
    expect(await see('Hello, Camila')).toBeVisible();
  });

  test('a screen keeps clear of the notch and the home bar, and sits right on the keyboard', async () => {
    await openBlock('/logbook');
    await control('Topic');
    expect(StyleSheet.flatten(page().props.style)).toMatchObject({
      paddingTop: INSETS.top,
      paddingBottom: INSETS.bottom,
      paddingLeft: INSETS.left,
      paddingRight: INSETS.right,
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
    await press('Done');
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

  if (Platform.OS === 'ios') {
    test('the keyboard brings the field being typed in into view', async () => {
      await openBlock('/logbook');
      await control('Topic');
      // Jest's ScrollView has no inner view.
      for (const { props } of screen.UNSAFE_getAllByType(ScrollView))
        if (props.innerViewRef) props.innerViewRef.current = {};
      const measureLayout = (_, onMeasured) => onMeasured(20, 400, 350, 120);
      const focus = jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({ measureLayout });
      setKeyboard(true);
      focus.mockRestore();
      expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 360 });
    });
  }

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
      const isOpen = () => screen.UNSAFE_getAllByProps({ role: 'dialog' })[0].props['aria-modal'];
      // It reports its opening a turn later, which would undo an instant press.
      await act(() => new Promise((turn) => setTimeout(turn)));
      expect(isOpen()).toBe(true);
      pressAndroidBack();
      expect(await control('Sign out')).toBeVisible();
      expect(isOpen()).toBe(false);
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
}
