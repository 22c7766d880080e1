// The whole app, on a phone of fakes, against a real server.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal } from 'react-native';
import { scratchDatabase } from '../../testing/database';
import { PASSWORD, setUpFirm } from '../../testing/firm';
import { spawnServer } from '../../testing/serverProcess';
import App from '../App';
import { network } from './device/network';

let stopServer;

afterEach(async () => {
  await stopServer?.();
  stopServer = null;
  await AsyncStorage.clear();
});

/** As if the app had been built with this `EXPO_PUBLIC_API_URL`. */
export const buildWithAddress = (url) =>
  jest.replaceProperty(jest.requireActual('../constants/config'), 'SERVER_URL', url);

/**
 * Starts this test's server, with `environment` as its settings. Its company has an operator, a
 * dispatcher and the driver Sam, each able to call the API whatever the phone's network does.
 */
export async function openFirm(environment) {
  const place = await scratchDatabase();
  const server = await spawnServer(require.resolve('../../server/cli'), place, { environment });
  stopServer = () => server.stop('SIGKILL').then(place.remove);
  network.leadTo(server.url);
  buildWithAddress(network.url());

  const firm = await setUpFirm(server.url, server.setupToken);
  const [dispatcher, sam] = await Promise.all([
    firm.hire('dispatcher', 'Kim Reyes'),
    firm.hire('driver', 'Sam Whitaker'),
  ]);
  return { ...firm, dispatcher, sam };
}

export const launch = () => render(<App />);

/** Storage and the keychain stay as they are, for the next `launch`. */
export const kill = () => screen.unmount();

// In place of the whole element tree.
const SAYING_WHAT_IS_SHOWN = {
  onTimeout(error) {
    const texts = screen.queryAllByText(/\w/).flatMap(({ children }) => children);
    const words = texts.filter((text) => typeof text === 'string');
    error.message = `${error.message.split('\n')[0]}\nThe screen shows: ${words.join(' | ')}`;
    return error;
  },
};

const find = (query) => waitFor(query, SAYING_WHAT_IS_SHOWN);

/** Waits for text on the screen in front. */
export const shown = (text) => find(() => screen.getAllByText(text)[0]);

export const gone = (text) => find(() => expect(screen.queryAllByText(text).length).toBe(0));

/** Waits until a control can be pressed, and presses it. Of several, the last is on top. */
export async function press(name, role = 'button') {
  const controls = await find(() => screen.getAllByRole(role, { name, disabled: false }));
  fireEvent.press(controls.at(-1));
}

export const type = async (label, text) =>
  fireEvent.changeText(await find(() => screen.getByLabelText(label)), text);

export async function signIn({ email }) {
  await type('Email', email);
  await type('Password', PASSWORD);
  await press('Sign In');
}

/** Launches the app, signs in, and waits for the live feed. */
export async function launchAs(person) {
  launch();
  await signIn(person);
  await shown('Live');
}

/** Android gives Back to the topmost dialog if there is one, and otherwise to the app. */
export function pressAndroidBack() {
  const dialog = screen.UNSAFE_queryAllByType(Modal).findLast(({ props }) => props.visible ?? true);
  act(() =>
    dialog ? dialog.props.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress'),
  );
}
