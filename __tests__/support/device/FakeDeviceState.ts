import type {
  AppLifecycle,
  Connectivity,
} from '../../../src/services/device/types';

type Listener = (value: boolean) => void;

/** Whether the device is connected, or whether the app is active. It starts as true. */
export class FakeDeviceState implements AppLifecycle, Connectivity {
  private readonly listeners = new Set<Listener>();
  private value = true;

  subscribe(listener: Listener) {
    this.listeners.add(listener);
    listener(this.value);
    return () => {
      this.listeners.delete(listener);
    };
  }

  setValue(value: boolean): void {
    this.value = value;
    this.listeners.forEach(listener => listener(value));
  }
}
