import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import {
  fillField,
  getAlert,
  getButton,
  getField,
  getHeading,
  openTab,
  pressButton,
  pressControl,
  queryButton,
  restartAndUnlock,
  setConnected,
} from '../../support/actions';
import { fillLandCollateral, renderCollateralForm } from '../../support/forms';
import { runAndFlush } from '../../support/renderApp';
import { Refusal } from '../../support/server/Refusal';

describe('Save', () => {
  it('stores one record and each photo once after filling in offline, restarting and reconnecting', async () => {
    const app = await renderCollateralForm();
    await setConnected(app, false);
    await fillLandCollateral();
    await restartAndUnlock(app);
    await setConnected(app, true);

    await pressButton('Save');

    expect(app.server.listRequestBodies('POST /media')).toEqual([
      { file: 'photo-1.jpg' },
      { file: 'photo-2.jpg' },
    ]);
    expect(app.server.listRequestBodies('POST /collateral')).toEqual([
      {
        id: 'draft-1',
        type: 'land',
        description: 'Rice field',
        estimatedValue: 180_000_000,
        details: { titleNumber: '0106-0482', areaSquareMeters: 3200 },
        photoKeys: ['key-1', 'key-2'],
      },
    ]);
  });

  it('lists the item as unverified instead of its draft', async () => {
    await renderCollateralForm();
    await fillLandCollateral();

    await pressButton('Save');

    await openTab('Collateral');
    expect(getButton('Rice field')).toHaveTextContent(/Unverified/);
  });

  it('is blocked offline, with a message that the draft is saved', async () => {
    const app = await renderCollateralForm();
    await setConnected(app, false);
    await fillLandCollateral();

    await pressButton('Save');

    expect(getAlert('No connection, your draft is saved.')).toBeOnTheScreen();
  });

  it('does not repeat by itself when the connection returns', async () => {
    const app = await renderCollateralForm();
    await setConnected(app, false);
    await fillLandCollateral();
    await pressButton('Save');

    await setConnected(app, true);

    expect(app.server.countRequests('POST /collateral')).toBe(0);
  });

  it('stores one record when it is repeated after a lost response', async () => {
    const { server } = await renderCollateralForm();
    await fillLandCollateral();
    server.loseNextResponse('POST /collateral');
    await pressButton('Save');

    await pressButton('Try again');

    expect(server.countRequests('POST /collateral')).toBe(2);
    expect(server.records.collateral).toHaveLength(1);
  });

  it('shows the combined progress of the photos that it waits for', async () => {
    const { device, server } = await renderCollateralForm();
    server.holdNextResponse('POST /media');
    await fillLandCollateral();
    await runAndFlush(() => device.fileTransfer.reportProgress(0.5));

    await pressButton('Save');

    expect(
      screen.getByRole('progressbar', { name: 'Uploading your photos' }),
    ).toHaveAccessibilityValue({ now: 25 });
  });

  it.each(['description', 'titleNumber'])(
    "shows the server's error for %s beside the field",
    async fieldName => {
      const { server } = await renderCollateralForm();
      await fillLandCollateral();
      server.respondOnce(
        'POST /collateral',
        new Refusal(422, 'invalid_input', {
          fields: { [fieldName]: 'invalid_characters' },
        }),
      );

      await pressButton('Save');

      expect(screen.getByRole('alert')).toHaveTextContent(
        'Remove any unusual characters.',
      );
    },
  );

  it('is disabled while a picked photo is being resized', async () => {
    const { device } = await renderCollateralForm();
    device.photoPicker.holdNextPick();

    await pressButton('Photos');

    expect(getButton('Save')).toBeDisabled();
  });

  it('focuses the first invalid input after the type has changed', async () => {
    await renderCollateralForm();
    await pressControl('radio', 'Vehicle');
    await fillField('Description', 'Motorbike');

    await pressButton('Save');

    expect(
      jest.mocked(TextInput.prototype.focus).mock.contexts.at(-1),
    ).toHaveProperty('props.aria-label', 'Plate');
  });

  it('asks for a photo when there is none', async () => {
    await renderCollateralForm();

    await pressButton('Save');

    expect(getAlert('Add at least one photo.')).toBeOnTheScreen();
  });
});

describe('draft', () => {
  it('reopens with its screen, type, text and photo after a restart', async () => {
    const app = await renderCollateralForm();
    await pressControl('radio', 'Vehicle');
    await fillField('Plate', 'ກກ 1234');
    await pressButton('Camera');

    await restartAndUnlock(app);

    expect(getHeading('Add collateral')).toBeOnTheScreen();
    expect(getField('Plate')).toHaveDisplayValue('ກກ 1234');
    expect(getButton('Open: Photo 1')).toBeOnTheScreen();
  });

  it('keeps a photo when Back is pressed during its resize', async () => {
    const { device } = await renderCollateralForm();
    const finishResize = device.photoPicker.holdNextPick();
    await pressButton('Camera');
    await pressButton('Back');

    await runAndFlush(finishResize);

    expect(getButton('Open: Photo 1')).toBeOnTheScreen();
  });

  it('reopens from the Collateral tab', async () => {
    await renderCollateralForm();
    await fillField('Description', 'Rice field');
    await pressButton('Back');
    await openTab('Collateral');

    await pressButton('Saved on this phone');

    expect(getField('Description')).toHaveDisplayValue('Rice field');
  });

  it('keeps the details of a type while another type is selected', async () => {
    await renderCollateralForm();
    await fillField('Title number', '0106-0482');
    await pressControl('radio', 'Vehicle');

    await pressControl('radio', 'Land');

    expect(getField('Title number')).toHaveDisplayValue('0106-0482');
  });

  it('is deleted with its photos by Discard', async () => {
    const { device, drafts } = await renderCollateralForm();
    await pressButton('Camera');
    await pressButton('Discard changes');

    await pressButton('Discard');

    expect(drafts.hasDrafts()).toBe(false);
    expect(device.photoFiles.fileNames.size).toBe(0);
  });
});

it('offers no photo source after the tenth photo', async () => {
  await renderCollateralForm();

  for (let photoCount = 0; photoCount < 10; photoCount += 1) {
    await pressButton('Camera');
  }

  expect(queryButton(/^(Camera|Photos)$/)).toBeNull();
});
