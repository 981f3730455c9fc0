/** A customer's steps through the app. Each function starts where the previous one ends. */
import type { ParseKeys } from 'i18next';
import accounts from '../../dev/accounts.json';
import type { PreviewSettings } from '../../dev/preview/settings';
import { formatLocalPhoneNumber } from '../../src/utils/format';
import { receiveCode } from './api';
import type { AppDriver } from './AppDriver';

export const BUSINESS_LOAN = /Business loan|ເງິນກູ້ທຸລະກິດ/;
export const PURPOSE_TEXT = 'Stock for my shop before Lao New Year.';
export const LAND_DESCRIPTION = 'Rice field, Xaythany';

export async function fillRegistration(app: AppDriver, phone: string) {
  await app.fillField(
    'auth.identifierLabel.phone',
    formatLocalPhoneNumber(phone),
  );
  await app.fillField('auth.password', accounts.password);
  await app.getByRole('checkbox', 'register.acceptPrivacy').click();
}

async function enterCode(app: AppDriver, recipient: string) {
  await app.fillField('code.label', await receiveCode(recipient));
  await app.pressButton('common.continue');
}

export async function registerByPhone(app: AppDriver, phone: string) {
  await app.pressButton('auth.register');
  await fillRegistration(app, phone);
  await app.pressButton('auth.sendCode');
  await enterCode(app, phone);
}

export async function submitSignIn(
  app: AppDriver,
  phone: string,
  password = accounts.password,
) {
  await app.fillField(
    'auth.identifierLabel.phone',
    formatLocalPhoneNumber(phone),
  );
  await app.fillField('auth.password', password);
  await app.pressButton('auth.signIn');
}

export async function launchSignedIn(
  app: AppDriver,
  phone: string,
  settings?: Partial<PreviewSettings>,
) {
  await app.launchApp(settings);
  await app.pressButton('auth.signIn');
  await submitSignIn(app, phone);
  await app.page.getByText(app.t('home.greeting')).waitFor();
}

export async function unlockWithPassword(
  app: AppDriver,
  password = accounts.password,
) {
  await app.fillField('auth.password', password);
  await app.pressButton('lock.unlock');
}

async function fillAddress(app: AppDriver) {
  await app.chooseOption('kyc.province', /Vientiane Capital|ນະຄອນຫຼວງວຽງຈັນ/);
  await app.chooseOption('kyc.district', /Xaysetha|ໄຊເສດຖາ/);
  await app.fillField('kyc.village', 'Phonthan');
}

export async function fillIndividualDetails(app: AppDriver) {
  await app.fillField(
    'kyc.fullName',
    app.language === 'lo' ? 'ນ້ອຍ ພົມມະຈັນ' : 'Noy Phommachanh',
  );
  await app.chooseDate('kyc.dateOfBirth', '1990-05-15');
  await app.getByRole('radio', 'enums.Gender.female').click();
  await app.chooseOption(
    'kyc.maritalStatus',
    app.t('enums.MaritalStatus.married'),
  );
  await fillAddress(app);
  await app.chooseOption('kyc.occupation', app.t('enums.Occupation.trader'));
  await app.fillField('kyc.monthlyIncome', '6,500,000');
}

export async function fillDocumentDetails(app: AppDriver) {
  await app.fillField('kyc.number', '01-8765432');
  await app.chooseDate('kyc.issueDate', '2023-09-12');
}

export async function takeDocumentPhoto(app: AppDriver, side: ParseKeys) {
  await app.getRow(`${app.t(side)}: ${app.t('photos.action.camera')}`).click();
  await app.getRow(app.t('photos.remove', { label: app.t(side) })).waitFor();
}

/** From KYC Start to the ID Documents step, with everything but the photos filled in. */
export async function fillKycUntilPhotos(app: AppDriver) {
  await app.pressButton('common.next');
  await fillIndividualDetails(app);
  await app.pressButton('common.next');
  await fillDocumentDetails(app);
}

export async function submitIndividualKyc(app: AppDriver) {
  await fillKycUntilPhotos(app);
  await takeDocumentPhoto(app, 'idDocuments.front.national_id');
  await takeDocumentPhoto(app, 'idDocuments.back.national_id');
  await app.pressButton('idDocuments.submit');
}

export async function openApplicationForm(app: AppDriver) {
  await app.pressButton('loans.apply');
  await app.waitForText('products.title');
  await app.getRow(BUSINESS_LOAN).click();
  await app.pressButton('products.apply');
}

export async function fillApplicationForm(app: AppDriver) {
  await app.fillField('loan.amount', '25,000,000');
  await app.page
    .getByRole('radio', { name: app.t('common.monthCount', { count: 18 }) })
    .click();
  await app.chooseOption(
    'loan.purpose',
    app.t('enums.PurposeCategory.working_capital'),
  );
  await app.fillField('applicationForm.purposeText', PURPOSE_TEXT);
}

/** From the application form to Review & Submit, with the declaration accepted. */
export async function fillApplicationWithoutCollateral(app: AppDriver) {
  await fillApplicationForm(app);
  await app.pressButton('common.next');
  await app.pressButton('collateralPicker.review');
  await app.getByRole('checkbox', 'review.declaration').click();
}

export async function takeCollateralPhoto(app: AppDriver, number: number) {
  await app.pressButton('photos.source.camera');
  await app.getRow(app.t('photos.numbered', { number })).waitFor();
}

export async function fillLandCollateral(app: AppDriver) {
  await app.fillField('collateral.description', LAND_DESCRIPTION);
  await app.fillField('collateral.details.titleNumber', '0106-0482');
  await app.fillField('collateral.details.areaSquareMeters', '3,200');
  await app.fillField('collateral.estimatedValue', '180,000,000');
  await takeCollateralPhoto(app, 1);
  await takeCollateralPhoto(app, 2);
}

/** From Home to Review & Submit, with a new land item. */
export async function fillApplicationWithLand(app: AppDriver) {
  await openApplicationForm(app);
  await fillApplicationForm(app);
  await app.pressButton('common.next');
  await app.pressButton('collateral.add');
  await fillLandCollateral(app);
  await app.pressButton('common.save');
  await app.pressButton('collateralPicker.review');
}

/** Returns the reference of the submitted application. */
export async function declareAndSubmit(app: AppDriver): Promise<string> {
  await app.getByRole('checkbox', 'review.declarationWithCollateral').click();
  await app.pressButton('review.submit');
  return app.getText(/^KD-\d+$/).innerText();
}
