import { createPhoneNumber, registerCustomer, submitKyc } from '../support/api';
import { approveKyc, rejectKyc } from '../support/console';
import * as flows from '../support/flows';
import { holdRequests } from '../support/network';
import type { Tour } from './types';

export const tourKyc: Tour = async (app, visitScreen, office) => {
  const phone = createPhoneNumber();
  await app.launchApp({ library: 'denied' });
  await flows.registerByPhone(app, phone);
  await visitScreen('start', 'kycStart.title');
  await app.pressButton('common.next');
  await app.waitForText('kycForm.titles.individual');
  await app.pressButton('common.next');
  await visitScreen('form-errors', 'validation.required');
  await app.getRow(new RegExp(`^${app.t('kyc.province')}`)).click();
  await visitScreen('province-sheet', 'kyc.province');
  await app.pressButton('common.close');
  await flows.fillIndividualDetails(app);
  await visitScreen('form', 'kyc.monthlyIncome');
  await app.pressButton('common.next');

  await flows.fillDocumentDetails(app);
  await app.pressRow('photos.action.library');
  await visitScreen(
    'permission-denied',
    'photos.problems.library.denied.title',
  );
  await app.pressButton('common.close');
  const releaseUploads = await holdRequests(app.page, '/media');
  await flows.takeDocumentPhoto(app, 'idDocuments.front.national_id');
  await app.pressButton('idDocuments.submit');
  await visitScreen('documents', 'validation.back_photo_required');
  await flows.takeDocumentPhoto(app, 'idDocuments.back.national_id');
  await app.pressButton('idDocuments.submit');
  await visitScreen('documents-uploading', 'photos.uploadingAll');
  releaseUploads();

  await visitScreen('pending', 'kycStatus.summaryTitle');
  await app.pressButton('common.back');
  await visitScreen('home-pending', 'activity.kyc_submitted');
  await app.pressButton('home.verifyIdentity');
  await approveKyc(office, phone);
  await visitScreen('approved', 'kycStatus.approved.title');
};

export const tourRejectedKyc: Tour = async (app, visitScreen, office) => {
  const customer = await registerCustomer();
  await submitKyc(customer);
  await rejectKyc(office, customer.phone, {
    note: 'Please take the back of your card again in daylight.',
  });
  await flows.launchSignedIn(app, customer.phone);
  await visitScreen('home', 'kycStatus.rejected.title');
  await app.pressButton('home.verifyIdentity');
  await visitScreen('status', 'kycStatus.resubmit');
  await app.pressButton('kycStatus.resubmit');
  await app.page.getByRole('radio').last().click();
  await app.pressButton('common.next');
  await visitScreen('business-form', 'kycForm.titles.business');
};
