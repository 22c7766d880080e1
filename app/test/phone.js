// The whole app, on a phone of fakes, against a real server.
import assert from 'node:assert';
import { inspect } from 'node:util';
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

/** As if the app had been built with this value for one of the constants in config.js. */
export const buildWith = (name, value) =>
  jest.replaceProperty(jest.requireActual('../constants/config'), name, value);

/**
 * Starts this test's server, with `environment` as its settings. Its company has an operator, a
 * dispatcher and the driver Sam, each able to call the API whatever the phone's network does.
 */
export async function openFirm(environment) {
  const place = await scratchDatabase();
  const server = await spawnServer(require.resolve('../../server/cli'), place, { environment });
  stopServer = () => server.stop('SIGKILL').then(place.remove);
  network.leadTo(server.url);
  buildWith('SERVER_URL', network.url());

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

function sayWhatIsShown({ message }) {
  const texts = screen.queryAllByText(/\w/).flatMap(({ children }) => children);
  const words = texts.filter((text) => typeof text === 'string');
  return `${message}\nThe screen shows: ${words.join(' | ')}`;
}

/** Tries `attempt` until it stops throwing. */
export async function eventually(attempt) {
  try {
    return await waitFor(attempt);
  } catch (error) {
    throw new Error(sayWhatIsShown(error));
  }
}

// Not `findBy`, which prints the whole element tree. Of several matches, the last is on top.
const find = (by, ...query) =>
  eventually(
    () => screen[`queryAllBy${by}`](...query).at(-1) ?? assert.fail(`No ${inspect(query)}`),
  );

/** Waits for text on the screen in front. */
export const shown = (text) => find('Text', text);

export const gone = (text) => eventually(() => expect(screen.queryAllByText(text).length).toBe(0));

export const storedText = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

/** Waits until some text would outlast the app. */
export const stored = (text) => eventually(async () => expect(await storedText()).toContain(text));

/** Waits until a control can be pressed, and presses it. */
export async function press(name, role = 'button') {
  fireEvent.press(await find('Role', role, { name, disabled: false }));
}

export const type = async (label, text) =>
  fireEvent.changeText(await find('LabelText', label), text);

/** Picks from a dropdown, whose list is a window of its own under a hidden anchor. */
export async function choose(label, option) {
  await press(new RegExp(`^${label}: `));
  fireEvent.press(await find('LabelText', option, { includeHiddenElements: true }));
}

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
