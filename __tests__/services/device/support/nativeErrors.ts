/** Returns the error that JavaScript receives when a native module rejects. */
export function createNativeError(code: string, message: string): Error {
  return Object.assign(new Error(message), { code });
}

export function muteWarnings(): void {
  jest.spyOn(console, 'warn').mockImplementation();
}
