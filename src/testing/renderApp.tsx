import { act, configure, fireEvent, renderAsync, screen } from '@testing-library/react-native';

import { createApp } from '@/App';

import { createTestServices } from './testServices';

configure({ asyncUtilTimeout: 20_000 });

/** react-native-draggable-flatlist reads this deprecated whenever its keys change. */
function ignoreInteractionManagerWarning() {
  const warnSpy = jest.spyOn(console, 'warn').mockImplementation(() => {});
  // React Native warns on the first read only.
  void jest.requireActual('react-native').InteractionManager;
  warnSpy.mockRestore();
}

beforeAll(ignoreInteractionManagerWarning);

/** Renders the whole app on `services`, without waiting for a screen. */
export async function mountApp(services) {
  const App = createApp(services);
  await renderAsync(<App />);
}

/** Renders the whole app on `services`, and waits for Home. */
export async function renderApp(services) {
  await mountApp(services);
  await screen.findByLabelText('Topic');
}

/** Like `renderApp`, on new services that it creates from `serviceOptions` and returns. */
export async function renderHome(serviceOptions) {
  const services = await createTestServices(serviceOptions);
  await renderApp(services);
  return services;
}

/** React Native rejects a string outside `Text`, but the test renderer and the browser do not. */
function findUnwrappedStrings(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(findUnwrappedStrings);
}

/** Waits for the control with this role and accessible name, presses it and flushes updates. */
export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
  expect([screen.toJSON()].flat().flatMap(findUnwrappedStrings)).toEqual([]);
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Both presses arrive before React renders again. */
export async function pressButtonTwice(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export function openTab(name) {
  return pressButton(new RegExp(`^${name}, tab`));
}

export async function changeText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function submitTopic() {
  await changeText('Topic', 'How volcanoes work');
  await pressButton('Generate');
}
