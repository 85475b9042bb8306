import { act, configure, fireEvent, renderAsync, screen } from '@testing-library/react-native';

import { createApp } from '@/App';

configure({ asyncUtilTimeout: 20_000 });

/** react-native-draggable-flatlist reads this deprecated whenever its keys change. */
function ignoreInteractionManagerWarning() {
  const warnSpy = jest.spyOn(console, 'warn').mockImplementation(() => {});
  // React Native warns on the first read only.
  void jest.requireActual('react-native').InteractionManager;
  warnSpy.mockRestore();
}

beforeAll(ignoreInteractionManagerWarning);

/** Launches the whole app on `services`, and waits for Home. */
export async function renderApp(services) {
  const App = createApp(services);
  await renderAsync(<App />);
  await screen.findByLabelText('Topic');
}

/** Waits for the control with this role and accessible name, presses it and flushes updates. */
export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function openTab(name) {
  return pressButton(new RegExp(`^${name}, tab`));
}

export async function changeText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}
