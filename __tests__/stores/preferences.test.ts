import { createGuestServices, restartServices } from '../support/services';

it.each([
  ['en', 'en'],
  ['lo', 'lo'],
  ['th', 'lo'],
])(
  'starts a device with languageCode=%s in language=%s',
  async (languageCode, expected) => {
    const services = createGuestServices();
    services.device.appInfo.languageCode = languageCode;

    const { i18n } = await restartServices(services);

    expect(i18n.language).toBe(expected);
  },
);

it('keeps the chosen language after a restart', async () => {
  const services = createGuestServices();
  services.preferences.setState({ language: 'lo' });

  const { i18n } = await restartServices(services);

  expect(i18n.language).toBe('lo');
});
