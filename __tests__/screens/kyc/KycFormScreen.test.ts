import { screen } from '@testing-library/react-native';
import {
  chooseDate,
  chooseOption,
  fillField,
  getAlert,
  getButton,
  getField,
  getHeading,
  pressButton,
  pressControl,
  restartAndUnlock,
} from '../../support/actions';
import {
  fillAddress,
  fillIndividualDetails,
  renderKycStart,
  takeDocumentPhotos,
} from '../../support/forms';
import { buildBusinessKyc, buildKyc } from '../../support/server/records';

async function openIndividualForm() {
  const app = await renderKycStart();
  await pressButton('Next');
  return app;
}

async function fillNationalId() {
  await fillField('Document number', '01-8765432');
  await chooseDate('Issue date', '2023-09-12');
  await takeDocumentPhotos();
}

it('sends the fields and the document of an individual', async () => {
  const { server } = await openIndividualForm();
  await fillIndividualDetails();
  await pressButton('Next');
  await fillNationalId();

  await pressButton('Submit for review');

  const { kind, fields, document } = buildKyc();
  expect(server.listRequestBodies('PUT /kyc')).toEqual([
    {
      kind,
      fields,
      document: { ...document, frontKey: 'key-1', backKey: 'key-2' },
    },
  ]);
});

it('sends the fields of a business', async () => {
  const { server } = await renderKycStart();
  await pressControl('radio', 'Business');
  await pressButton('Next');
  await fillField('Business name', 'Noy Textiles');
  await fillField('Registration number', 'ERC-4471');
  await chooseOption('Business type', 'Trade');
  await fillAddress();
  await fillField('Owner name', 'Noy Phommachanh');
  await fillField('Phone number', '020 5555 1234');
  await fillField('Monthly revenue', '40.000.000');
  await pressButton('Next');
  await fillNationalId();

  await pressButton('Submit for review');

  const { kind, fields } = buildBusinessKyc();
  expect(server.listRequestBodies('PUT /kyc')).toMatchObject([
    { kind, fields },
  ]);
});

it('stops an applicant under 18 with an inline error', async () => {
  await openIndividualForm();
  await chooseDate('Date of birth', '2010-01-01');

  await pressButton('Next');

  expect(getAlert('You must be at least 18 to apply.')).toBeOnTheScreen();
});

it('clears the district, in the draft too, when the province changes', async () => {
  const { drafts } = await openIndividualForm();
  await fillAddress();

  await chooseOption('Province', 'Champasak');

  expect(getButton('District, Choose')).toBeOnTheScreen();
  expect(drafts.listDrafts('kyc')).toMatchObject([
    { values: { province: '16', district: '' } },
  ]);
});

it('reopens the draft with its screen after a restart', async () => {
  const app = await openIndividualForm();
  await chooseDate('Date of birth', '1990-05-15');
  await fillField('Full name', 'ນ້ອຍ');

  await restartAndUnlock(app);

  expect(getHeading('About you')).toBeOnTheScreen();
  expect(getField('Full name')).toHaveDisplayValue('ນ້ອຍ');
  expect(getButton('Date of birth, 15 May 1990')).toBeOnTheScreen();
});

it('keeps the input of a later step when an earlier step changes', async () => {
  await openIndividualForm();
  await fillField('Village', 'Phonthan');
  await pressButton('Back');
  await pressControl('radio', 'Business');

  await pressButton('Next');

  expect(getField('Village')).toHaveDisplayValue('Phonthan');
});

it('says so when the draft cannot be written', async () => {
  const { device } = await openIndividualForm();
  device.storage.isWritable = false;

  await fillField('Full name', 'Noy');

  expect(
    screen.getByText(/^We cannot save your draft on this phone/),
  ).toBeOnTheScreen();
});
