import { screen } from '@testing-library/react-native';
import {
  listImageUris,
  pressButton,
  restartAndUnlock,
} from '../support/actions';
import { renderCollateralForm, renderIdDocuments } from '../support/forms';
import { renderApp, runAndFlush } from '../support/renderApp';
import { createSignedInServices } from '../support/services';

describe('after the process is killed while the camera is open', () => {
  it('the photo joins the field that opened the camera', async () => {
    const app = await renderIdDocuments();
    app.device.photoPicker.holdNextPick();
    await pressButton('Back: Take photo');

    const { drafts } = await restartAndUnlock(app);

    expect(drafts.findDraft('kyc', 'kyc')?.values).toMatchObject({
      frontPhotoId: '',
      backPhotoId: 'photo-1.jpg',
    });
  });

  it('the photo follows the earlier photos', async () => {
    const app = await renderCollateralForm();
    await pressButton('Camera');
    app.device.photoPicker.holdNextPick();
    await pressButton('Camera');

    await restartAndUnlock(app);

    expect(listImageUris()).toEqual([
      'file:///photos/photo-1.jpg',
      'file:///photos/photo-2.jpg',
    ]);
  });

  it('a second restart does not add the photo again', async () => {
    const app = await renderCollateralForm();
    app.device.photoPicker.holdNextPick();
    await pressButton('Camera');
    const restartedApp = await restartAndUnlock(app);

    await restartAndUnlock(restartedApp);

    expect(listImageUris()).toEqual(['file:///photos/photo-1.jpg']);
  });
});

it('a photo that arrives while the app is unmounted joins the form at the next mount', async () => {
  const app = await renderCollateralForm();
  const releasePick = app.device.photoPicker.holdNextPick();
  await pressButton('Camera');
  screen.unmount();
  await runAndFlush(releasePick);

  await renderApp(app);

  expect(listImageUris()).toEqual(['file:///photos/photo-1.jpg']);
});

it('sign-out clears a pending pick', async () => {
  const { photoPicks, session } = await createSignedInServices();
  await photoPicks.pickPhotos({ fieldId: 'photoIds', source: 'camera' }, 1);

  await session.signOut();

  expect(photoPicks.findPendingPick('photoIds')).toBeNull();
});
