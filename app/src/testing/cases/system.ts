import { act, screen, waitFor } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { RefreshControl } from 'react-native';
import { control, launch, press, restart, see, setAirplaneMode, setAppState } from '../app';

const YESTERDAY = '2027-04-13';

/** The radio, a restart, the device's language, and gestures that a browser lacks. */
export function systemCases(demo) {
  test('marks made in airplane mode outlive a restart, and are sent when the radio returns', async () => {
    const blocks = await demo.teacher.get(`/me/blocks?from=${YESTERDAY}&to=${YESTERDAY}`);
    const { id } = blocks.find(({ state }) => state === 'incomplete');
    const firstRow = async () => (await demo.teacher.get(`/blocks/${id}`)).roster[0];
    const { name } = await firstRow();
    await launch('teacher');
    await require('@/features/courses').prefetch();
    setAirplaneMode(true);
    await restart(`blocks/${id}`);
    selectionAsync.mockClear();
    await press(`Justified: ${name}`);
    await see('Offline · 1 mark saved on this phone');
    expect(selectionAsync).toHaveBeenCalledTimes(1);

    await restart(`blocks/${id}`);
    expect(await control(`Justified: ${name}`)).toBeSelected();
    expect((await firstRow()).mark?.status).not.toBe('justified');
    setAirplaneMode(false);
    await see('Back online · nothing left to send');
    expect((await firstRow()).mark.status).toBe('justified');
  });

  test('the ID card opens in airplane mode, with its code and its watermark', async () => {
    await launch('official', 'id-card');
    await see('Valid until');
    setAirplaneMode(true);
    await restart('id-card');
    expect(await see(/^Offline/)).toBeVisible();
    expect(await see(/^New code in/)).toBeVisible();
  });

  test('pulling a list fetches it again, and spins until then', async () => {
    const [event] = await demo.teacher.get('/events');
    await launch('official', 'events');
    await see(event.title);
    const pull = () => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props;
    act(() => pull().onRefresh());
    expect(pull().refreshing).toBe(true);
    await waitFor(() => expect(pull().refreshing).toBe(false));
  });

  test("the app follows the device's language when it comes back to the front", async () => {
    await launch('teacher');
    await see('Hello, Camila');
    setAppState('background');
    getLocales.mockReturnValueOnce([{ languageCode: 'pt' }, { languageCode: 'es' }]);
    setAppState('active');
    expect(await see('Hola, Camila')).toBeVisible();
    setAppState('active');
    expect(await see('Hello, Camila')).toBeVisible();
  });
}
