import { screen } from '@testing-library/react-native';
import {
  fillField,
  getAlert,
  getField,
  getHeading,
  listImageUris,
  pressButton,
  pressControl,
  restartAndUnlock,
  setConnected,
} from '../../support/actions';
import { KYC_VALUES } from '../../support/drafts';
import { renderIdDocuments, takeDocumentPhotos } from '../../support/forms';
import {
  renderApp,
  renderSignedInApp,
  runAndFlush,
} from '../../support/renderApp';
import { buildKyc } from '../../support/server/records';
import { createSignedInServices } from '../../support/services';

const PENDING_TITLE = 'We are checking your details';

describe('Submit', () => {
  it('waits for the photos before it shows the pending status', async () => {
    const { server } = await renderIdDocuments();
    const releaseResponse = server.holdNextResponse('POST /media');
    await takeDocumentPhotos();
    await pressButton('Submit for review');

    await runAndFlush(releaseResponse);

    expect(getHeading(PENDING_TITLE)).toBeOnTheScreen();
  });

  it('deletes the draft', async () => {
    const { drafts } = await renderIdDocuments();
    await takeDocumentPhotos();

    await pressButton('Submit for review');

    expect(drafts.hasDrafts()).toBe(false);
  });

  it('is blocked for a National ID without a back photo', async () => {
    const { server } = await renderIdDocuments();
    await pressButton('Front: Take photo');

    await pressButton('Submit for review');

    expect(
      getAlert('Add a photo of the back of your National ID.'),
    ).toBeOnTheScreen();
    expect(server.records.kyc).toBeNull();
  });

  it('is blocked offline, with a message that the draft is saved', async () => {
    const app = await renderIdDocuments();
    await takeDocumentPhotos();
    await setConnected(app, false);

    await pressButton('Submit for review');

    expect(getAlert('No connection, your draft is saved.')).toBeOnTheScreen();
  });

  it('shows the pending status when it is repeated after a lost response', async () => {
    const { server } = await renderIdDocuments();
    await takeDocumentPhotos();
    server.loseNextResponse('POST /kyc/submit');
    await pressButton('Submit for review');

    await pressButton('Try again');

    expect(getHeading(PENDING_TITLE)).toBeOnTheScreen();
  });
});

describe('the draft', () => {
  it('reopens with its text and photo after the process is killed', async () => {
    const app = await renderIdDocuments();
    await fillField('Document number', 'P7654321');
    await pressButton('Front: Take photo');

    await restartAndUnlock(app);

    expect(getField('Document number')).toHaveDisplayValue('P7654321');
    expect(listImageUris()).toEqual(['file:///photos/photo-1.jpg']);
  });

  it.each([
    ['pending', 0],
    ['approved', 0],
    ['rejected', 1],
  ] as const)(
    'with status=%s on the server leaves %d drafts once Home opens',
    async (status, draftCount) => {
      const services = await createSignedInServices({
        kyc: buildKyc({ status }),
      });
      services.drafts.saveDraft('kyc', 'kyc', KYC_VALUES);

      await renderApp(services);

      expect(services.drafts.listDrafts('kyc')).toHaveLength(draftCount);
    },
  );
});

describe('after a rejection', () => {
  const rejectedKyc = buildKyc({
    status: 'rejected',
    rejectionReason: 'photo_unclear',
    officerNote: 'The number is blurred.',
  });

  async function openKycStatus() {
    const app = await renderSignedInApp({ kyc: rejectedKyc });
    await pressButton('Verify Your Identity (KYC)');
    return app;
  }

  it('the status screen shows the translated reason and the note', async () => {
    await openKycStatus();

    expect(screen.getByText('The photo is not clear')).toBeOnTheScreen();
    expect(screen.getByText('The number is blurred.')).toBeOnTheScreen();
  });

  it('Edit & Resubmit keeps all fields and photos', async () => {
    const { server } = await openKycStatus();
    await pressButton('Edit & Resubmit');
    await pressButton('Next');
    await pressButton('Next');

    await pressButton('Submit for review');

    const { kind, fields, document } = rejectedKyc;
    expect(server.listRequestBodies('PUT /kyc')).toEqual([
      { kind, fields, document },
    ]);
  });

  it('Edit & Resubmit can change the kind', async () => {
    await openKycStatus();
    await pressButton('Edit & Resubmit');
    await pressControl('radio', 'Business');

    await pressButton('Next');

    expect(getHeading('About your business')).toBeOnTheScreen();
  });
});
