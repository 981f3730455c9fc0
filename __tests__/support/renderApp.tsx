import { act, render, screen } from '@testing-library/react-native';
import App from '../../App';
import type { Records } from './server/records';
import {
  createGuestServices,
  createSignedInServices,
  recreateServices,
  type TestServices,
} from './services';

const FRAME_MS = 16;
// React renders only when `act` returns, so a chain of requests and renders takes several frames.
const FRAMES_PER_FLUSH = 8;

/** Runs `action`, then the responses, renders and screen transitions that follow from it. */
export async function runAndFlush(action: () => unknown): Promise<void> {
  await act(async () => {
    await action();
  });
  await flushUpdates();
}

export async function flushUpdates(): Promise<void> {
  for (let frame = 0; frame < FRAMES_PER_FLUSH; frame += 1) {
    await act(() => jest.advanceTimersByTimeAsync(FRAME_MS));
  }
}

export function advanceTime(durationMs: number): Promise<void> {
  return runAndFlush(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function renderApp(services: TestServices): Promise<TestServices> {
  render(<App services={services} />);
  await flushUpdates();
  return services;
}

export function renderGuestApp(records?: Partial<Records>) {
  return renderApp(createGuestServices(records));
}

export async function renderSignedInApp(records?: Partial<Records>) {
  return renderApp(await createSignedInServices(records));
}

/** A cold start. A signed-in app opens locked. */
export function restartApp(services: TestServices) {
  screen.unmount();
  return renderApp(recreateServices(services));
}
