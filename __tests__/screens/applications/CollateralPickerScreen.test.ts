import { screen } from '@testing-library/react-native';
import {
  pressButton,
  pressControl,
  restartAndUnlock,
} from '../../support/actions';
import { fillLandCollateral, renderApplicationStep } from '../../support/forms';
import { buildCollateral } from '../../support/server/records';
import { Refusal } from '../../support/server/Refusal';

const GARDEN = buildCollateral({ description: 'Garden' });

const getCheckbox = (name: string) => screen.getByRole('checkbox', { name });

it('does not let rejected collateral be chosen', async () => {
  await renderApplicationStep(2, {
    collateral: [{ ...GARDEN, status: 'rejected' }],
  });

  expect(getCheckbox('Garden')).toBeDisabled();
});

it('does not let an eleventh item be chosen', async () => {
  const plots = Array.from({ length: 10 }, (_, index) =>
    buildCollateral({ id: `plot-${index}`, description: `Plot ${index}` }),
  );
  await renderApplicationStep(2, { collateral: [...plots, GARDEN] });

  for (const { description } of plots) {
    await pressControl('checkbox', description);
  }

  expect(getCheckbox('Garden')).toBeDisabled();
});

it('adds a new item to the choice', async () => {
  await renderApplicationStep(2, { collateral: [GARDEN] });
  await pressControl('checkbox', 'Garden');
  await pressButton('Add collateral');
  await fillLandCollateral();

  await pressButton('Save');

  expect(getCheckbox('Rice field')).toBeChecked();
  expect(getCheckbox('Garden')).toBeChecked();
});

it('keeps the choice when an item is added while the list cannot be loaded', async () => {
  const app = await renderApplicationStep(2, { collateral: [GARDEN] });
  await pressControl('checkbox', 'Garden');
  await app.device.storage.removeItem('queries');
  app.server.handlers['GET /collateral'] = () => {
    throw new Refusal(503, 'service_unavailable');
  };
  const { drafts } = await restartAndUnlock(app);
  await pressButton('Add collateral');
  await fillLandCollateral();

  await pressButton('Save');

  expect(drafts.listDrafts('application')).toMatchObject([
    { values: { collateralIds: [GARDEN.id, expect.any(String)] } },
  ]);
});

it('reopens with its choice after a restart', async () => {
  const app = await renderApplicationStep(2, { collateral: [GARDEN] });
  await pressControl('checkbox', 'Garden');

  await restartAndUnlock(app);

  expect(getCheckbox('Garden')).toBeChecked();
});
