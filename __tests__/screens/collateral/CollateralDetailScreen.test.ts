import { screen } from '@testing-library/react-native';
import type { LandCollateralRead } from '../../../src/services/api/schema';
import {
  fillField,
  getButton,
  getField,
  getHeading,
  openTab,
  pressButton,
  queryButton,
  submitSignIn,
  suspendApp,
} from '../../support/actions';
import { fillLandCollateral, renderCollateralForm } from '../../support/forms';
import { renderSignedInApp } from '../../support/renderApp';
import { buildCollateral } from '../../support/server/records';

async function openCollateral(overrides?: Partial<LandCollateralRead>) {
  const app = await renderSignedInApp({
    collateral: [buildCollateral(overrides)],
  });
  await openTab('Collateral');
  await pressButton('Rice field');
  return app;
}

describe('an unlocked item', () => {
  it('is edited in place and keeps its photos', async () => {
    const { server } = await openCollateral();
    await pressButton('Edit');
    await fillField('Description', 'Orchard');

    await pressButton('Save');

    expect(server.records.collateral).toEqual([
      buildCollateral({ description: 'Orchard' }),
    ]);
  });

  it('reopens for editing with its values after the session has expired', async () => {
    const app = await openCollateral();
    await pressButton('Edit');
    app.server.revokeSession();
    await suspendApp(app, 1000);

    await submitSignIn();

    expect(getField('Description')).toHaveDisplayValue('Rice field');
  });

  it('warns that an edit needs a new verification', async () => {
    await openCollateral({ status: 'verified' });

    await pressButton('Edit');

    expect(
      screen.getByText(
        'After a change, an officer must verify this item again.',
      ),
    ).toBeOnTheScreen();
  });
});

describe('Delete', () => {
  async function deleteOpenItem() {
    await pressButton('Delete');
    await pressButton('Yes, delete');
  }

  it('removes the item from the list', async () => {
    await openCollateral();

    await deleteOpenItem();

    expect(getHeading('No collateral yet')).toBeOnTheScreen();
  });

  it('deletes the photos that were picked on this phone', async () => {
    const { device } = await renderCollateralForm();
    await fillLandCollateral();
    await pressButton('Save');
    await openTab('Collateral');
    await pressButton('Rice field');

    await deleteOpenItem();

    expect([...device.photoFiles.fileNames]).toEqual([]);
  });

  it('deletes both sizes of a downloaded photo', async () => {
    const { device } = await openCollateral();
    await pressButton('Open: Photo 1');
    await pressButton('Close');

    await deleteOpenItem();

    expect([...device.photoFiles.fileNames]).toEqual([]);
  });

  it('keeps a photo that another item uses', async () => {
    const { device } = await renderSignedInApp({
      collateral: [
        buildCollateral(),
        buildCollateral({ id: 'collateral-2', description: 'Orchard' }),
      ],
    });
    await openTab('Collateral');
    await pressButton('Orchard');

    await deleteOpenItem();

    expect([...device.photoFiles.fileNames]).toEqual([
      'key-title.thumbnail.jpg',
    ]);
  });
});

describe('a locked item', () => {
  const lockingApplications = [{ id: 'application-1', reference: 'KD-100482' }];

  it('names the application that locks it, in place of Edit and Delete', async () => {
    await openCollateral({ lockingApplications });

    expect(getButton('Used in application KD-100482')).toBeOnTheScreen();
    expect(queryButton(/^(Edit|Delete)$/)).toBeNull();
  });

  it('is copied to a second item with the same details and photos', async () => {
    const { server } = await openCollateral({ lockingApplications });
    await pressButton('Make an editable copy');

    await pressButton('Save');

    expect(server.records.collateral).toEqual([
      buildCollateral({ id: expect.any(String) }),
      buildCollateral({ lockingApplications }),
    ]);
  });
});
