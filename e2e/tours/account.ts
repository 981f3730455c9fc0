import { createPhoneNumber, registerCustomer } from '../support/api';
import { createApprovedCustomer } from '../support/console';
import * as flows from '../support/flows';
import type { Tour } from './types';

export const tourAccount: Tour = async (app, visitScreen) => {
  const phone = createPhoneNumber();
  await app.launchApp();
  await visitScreen('welcome', 'welcome.title');
  await app.pressButton('help.title');
  await app.pressButton('help.faq.apr.question');
  await visitScreen('help', 'help.faq.apr.answer');
  await app.pressButton('common.back');

  await app.pressButton('auth.register');
  await flows.fillRegistration(app, '12345');
  await visitScreen('register-error', 'validation.invalid_phone');
  await app.pressButton('register.readPrivacy');
  await visitScreen('privacy-notice', 'privacy.title');
  await app.pressButton('common.back');
  await app.fillField('auth.identifierLabel.phone', phone);
  await app.pressButton('auth.sendCode');
  await app.fillField('code.label', '4072');
  await visitScreen('verify-code', 'code.title');
  await app.pressButton('code.change');

  await app.pressButton('register.signInInstead');
  await flows.submitSignIn(app, phone);
  await visitScreen('sign-in-refused', 'errors.invalid_credentials');
  await app.pressButton('auth.forgotPassword');
  await visitScreen('forgot-password', 'forgotPassword.title');
  await app.fillField('auth.identifierLabel.phone', phone);
  await app.pressButton('auth.sendCode');
  await visitScreen('reset-password', 'auth.newPassword');
};

export const tourProfile: Tour = async (app, visitScreen, office) => {
  const customer = await createApprovedCustomer(office, {
    fullName: 'Noy Phommachanh',
  });
  await flows.launchSignedIn(app, customer.phone, { biometrics: 'success' });
  await visitScreen('biometric-offer', 'biometrics.offerTitle');
  await app.pressButton('biometrics.enable');
  await visitScreen('home-ready', 'kycStatus.approved.title');
  await app.openTab('Profile');
  await visitScreen('profile', 'biometrics.setting');
  await app.pressRow('profile.appearance');
  await visitScreen('appearance', 'profile.appearances.dark');
  await app.pressButton('common.close');

  await app.pressRow('changePassword.title');
  await visitScreen('change-password', 'changePassword.subtitle');
  await app.pressButton('common.back');
  await app.pressRow('licences.title');
  await visitScreen('licences', 'licences.dataTitle');
  await app.pressButton('common.back');

  await app.pressRow('deletion.request');
  await visitScreen('deletion', 'deletion.title');
  await app.pressButton('deletion.request');
  await visitScreen('deletion-confirm', 'deletion.confirmTitle');
  await app.pressButton('deletion.confirm');
  await visitScreen('deletion-open', 'deletion.openTitle');
  await app.pressButton('common.back');
  await app.pressButton('signOut.action');
  await visitScreen('sign-out', 'signOut.title');
};

export const tourLock: Tour = async (app, visitScreen) => {
  const customer = await registerCustomer();
  await flows.launchSignedIn(app, customer.phone, { biometrics: 'success' });
  await app.pressButton('biometrics.enable');
  await app.waitForText('home.noActivity');
  await app.restartApp({ biometrics: 'cancelled' });
  await visitScreen('biometrics', 'lock.useBiometrics');
  await app.pressButton('lock.usePassword');
  await flows.unlockWithPassword(app, 'wrong-password-1');
  await visitScreen('wrong-password', 'validation.wrong_password');
};
