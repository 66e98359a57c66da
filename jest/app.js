import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, Modal } from 'react-native';

/** Lets promises finish, and `ms` pass on the fake clock that the router's test library installs. */
export const settle = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Launches the whole app at a route. It has no backend, so it makes no request. */
export async function launchApp(route = '/') {
  const app = renderRouter('./app', { initialUrl: route });
  await settle();
  await settle();
  return app;
}

/** Presses the first element with this test id, or a later one. */
export async function press(testId, at = 0) {
  fireEvent.press(screen.getAllByTestId(testId)[at]);
  await settle();
}

/** Android's back button, which goes to the modal in front. */
export async function pressSystemBack() {
  fireEvent(screen.UNSAFE_getAllByType(Modal).at(-1), 'requestClose');
  await settle();
}

/** Brings the app to the front at a later moment. As on a phone, no timer has run meanwhile. */
export async function returnFromBackground(moment) {
  jest.setSystemTime(moment);
  const { calls, results } = AppState.addEventListener.mock;
  const listening = calls.filter(
    ([type], at) => type === 'change' && !results[at].value.remove.mock.lastCall,
  );
  act(() => listening.forEach(([, listener]) => listener('active')));
  await settle();
}

export async function type(field, text) {
  fireEvent.changeText(screen.getByTestId(`input-${field}`), text);
  await settle();
}

export async function fill(fields) {
  for (const [field, value] of Object.entries(fields)) await type(field, String(value));
}

/** Checks that each `result-<name>` reads as given. */
export function expectResults(results) {
  for (const [name, value] of Object.entries(results))
    expect(screen.getByTestId(`result-${name}`)).toHaveTextContent(value);
}

/** The keypad that each field asks the phone for. */
export const keypads = (...fields) =>
  fields.map((field) => screen.getByTestId(`input-${field}`).props.inputMode);
