import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import type { BiometricResult } from '../../src/services/device/types';
import { flushUpdates, restartApp, runAndFlush } from './renderApp';
import { PASSWORD } from './server/records';
import type { TestServices } from './services';
import { INACTIVITY_TIMEOUT_MS, moveClock } from './time';

type Name = string | RegExp;

export const getButton = (name: Name) => screen.getByRole('button', { name });
export const queryButton = (name: Name) =>
  screen.queryByRole('button', { name });
export const getHeading = (name: Name) => screen.getByRole('heading', { name });
export const queryHeading = (name: Name) =>
  screen.queryByRole('heading', { name });
export const getAlert = (name: Name) => screen.getByRole('alert', { name });
export const getField = (label: string) => screen.getByLabelText(label);

export async function pressControl(
  role: 'button' | 'checkbox' | 'radio' | 'switch' | 'tab',
  name: Name,
): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export const pressButton = (name: Name) => pressControl('button', name);
export const openTab = (name: string) => pressControl('tab', name);

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(getField(label), text);
  await flushUpdates();
}

/** The name of a picker's button is its label and its value, such as `Province, Choose`. */
export function openPicker(label: string): Promise<void> {
  return pressButton(new RegExp(`^${label}, `));
}

export async function chooseOption(
  label: string,
  option: string,
): Promise<void> {
  await openPicker(label);
  await pressControl('radio', option);
}

export async function chooseDate(label: string, date: string): Promise<void> {
  await openPicker(label);
  await fillField('Date picker', date);
}

export function setConnected({ device }: TestServices, isConnected: boolean) {
  return runAndFlush(() => device.connectivity.setValue(isConnected));
}

export function setAppActive({ device }: TestServices, isActive: boolean) {
  return runAndFlush(() => device.appLifecycle.setValue(isActive));
}

export function answerBiometricPrompt(
  { device }: TestServices,
  result: BiometricResult,
) {
  return runAndFlush(() => device.biometrics.answerPrompt(result));
}

/** Moves the app to the background, where no timer runs, and returns after `durationMs`. */
export async function suspendApp(
  services: TestServices,
  durationMs: number,
): Promise<void> {
  await setAppActive(services, false);
  moveClock(durationMs);
  await setAppActive(services, true);
}

export function lockApp(services: TestServices): Promise<void> {
  return suspendApp(services, INACTIVITY_TIMEOUT_MS);
}

export async function unlockWithPassword(password = PASSWORD): Promise<void> {
  await fillField('Password', password);
  await pressButton('Unlock');
}

export async function restartAndUnlock(
  previousServices: TestServices,
): Promise<TestServices> {
  const services = await restartApp(previousServices);
  await unlockWithPassword();
  return services;
}

export async function submitSignIn(
  phoneNumber = '20 5555 1234',
  password = PASSWORD,
): Promise<void> {
  await fillField('Phone number', phoneNumber);
  await fillField('Password', password);
  await pressButton('Sign in');
}

/** Starts on any tab. */
export async function signOut(): Promise<void> {
  await openTab('Profile');
  await pressButton('Sign out');
  await pressButton(/^(Yes,|Delete drafts and) sign out$/);
}

/** Returns the URIs of the rendered images, which are hidden from screen readers. */
export function listImageUris(): string[] {
  return screen
    .UNSAFE_queryAllByType(Image)
    .map(image => image.props.source.uri);
}
