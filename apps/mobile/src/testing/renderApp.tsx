import { serializeStoredValue } from '@leeward/core';
import { createInMemoryServices, type InMemoryServices } from '@leeward/dev/stand-ins/createInMemoryServices';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../App';

export const TODAY = '2027-01-08';

/** Long enough for pending promises and the mocked native animations, and short against any exercise. */
const SETTLE_MS = 50;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(`${TODAY}T12:00:00`) });
});

afterEach(() => {
  jest.clearAllTimers();
});

/** Advances in steps, because React runs the effects that start the next timer only between them. */
export async function advanceTime(durationMs: number): Promise<void> {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= 1000) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(1000, remainingMs)));
  }
}

/** Runs `action`, such as a change to a stand-in, and lets the app react to it. */
export async function settleAfter(action: () => unknown): Promise<void> {
  await act(() => Promise.resolve(action()));
  await advanceTime(SETTLE_MS);
}

interface RenderOptions {
  services?: InMemoryServices;
  /** Values to store before launch, by storage key. */
  storedValues?: Record<string, unknown>;
}

/** Launches the whole app on in-memory services and fake timers. */
export async function renderApp({
  services = createInMemoryServices(),
  storedValues = {},
}: RenderOptions = {}): Promise<InMemoryServices> {
  for (const [key, value] of Object.entries(storedValues)) {
    services.storage.values.set(key, serializeStoredValue(value));
  }
  render(<App services={services} />);
  await advanceTime(SETTLE_MS);
  return services;
}

export async function restartApp(services: InMemoryServices): Promise<void> {
  screen.unmount();
  await renderApp({ services });
}

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(SETTLE_MS);
}

export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(SETTLE_MS);
}

export function getStoredValue(services: InMemoryServices, key: string): unknown {
  const text = services.storage.values.get(key);
  return text === undefined ? undefined : JSON.parse(text).data;
}
