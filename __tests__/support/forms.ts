import type { SavedRoute } from '../../src/navigation/types';
import {
  chooseDate,
  chooseOption,
  fillField,
  pressButton,
  pressControl,
} from './actions';
import {
  APPLICATION_ROUTES,
  APPLICATION_VALUES,
  COLLATERAL_ROUTES,
  DRAFT_ID,
  KYC_ROUTES,
  KYC_VALUES,
} from './drafts';
import { renderApp } from './renderApp';
import type { Records } from './server/records';
import { createSignedInServices, type TestServices } from './services';

/** A field shows its error once typing has paused for this long. */
export const ERROR_DELAY_MS = 900;

function renderRoutes(services: TestServices, routes: SavedRoute[]) {
  services.drafts.routeStore.setState({ routes });
  return renderApp(services);
}

export async function renderKycStart() {
  return renderRoutes(
    await createSignedInServices({ kyc: null }),
    KYC_ROUTES.slice(0, 1),
  );
}

/** Opens the last KYC step, with everything filled in but the photos. */
export async function renderIdDocuments() {
  const services = await createSignedInServices({ kyc: null });
  services.drafts.saveDraft('kyc', 'kyc', KYC_VALUES);
  return renderRoutes(services, KYC_ROUTES);
}

export async function renderApplicationForm(records?: Partial<Records>) {
  return renderRoutes(
    await createSignedInServices(records),
    APPLICATION_ROUTES.slice(0, 1),
  );
}

/** Opens step 2 (collateral) or step 3 (review) of a valid application. */
export async function renderApplicationStep(
  step: 2 | 3,
  records?: Partial<Records>,
) {
  const services = await createSignedInServices(records);
  services.drafts.saveDraft('application', DRAFT_ID, APPLICATION_VALUES);
  return renderRoutes(services, APPLICATION_ROUTES.slice(0, step));
}

export async function renderCollateralForm() {
  return renderRoutes(await createSignedInServices(), COLLATERAL_ROUTES);
}

export async function fillAddress(): Promise<void> {
  await chooseOption('Province', 'Vientiane Capital');
  await chooseOption('District', 'Xaysetha');
  await fillField('Village', 'Phonthan');
}

export async function fillIndividualDetails(): Promise<void> {
  await fillField('Full name', 'Noy Phommachanh');
  await chooseDate('Date of birth', '1990-05-15');
  await pressControl('radio', 'Female');
  await chooseOption('Marital status', 'Married');
  await fillAddress();
  await chooseOption('Occupation', 'Trader');
  await fillField('Monthly income', '6,500,000');
}

export async function takeDocumentPhotos(): Promise<void> {
  await pressButton('Front: Take photo');
  await pressButton('Back: Take photo');
}

export async function fillApplicationForm(): Promise<void> {
  await fillField('Amount', '25,000,000');
  await pressControl('radio', '18 months');
  await chooseOption('Purpose', 'Working capital');
  await fillField('What will you use it for?', 'Stock for my shop');
}

/** Fills in every field and adds two photos. */
export async function fillLandCollateral(): Promise<void> {
  await fillField('Description', 'Rice field');
  await fillField('Title number', '0106-0482');
  await fillField('Area', '3,200');
  await fillField('Estimated value', '180,000,000');
  await pressButton('Camera');
  await pressButton('Photos');
}
