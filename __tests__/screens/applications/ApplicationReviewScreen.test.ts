import { fireEvent, screen } from '@testing-library/react-native';
import type { ErrorCode, ProductRead } from '../../../src/services/api/schema';
import {
  getAlert,
  getButton,
  getField,
  getHeading,
  pressButton,
  pressControl,
  restartAndUnlock,
  setConnected,
} from '../../support/actions';
import {
  fillApplicationForm,
  renderApplicationForm,
  renderApplicationStep,
} from '../../support/forms';
import { flushUpdates, runAndFlush } from '../../support/renderApp';
import { buildCollateral, buildProduct } from '../../support/server/records';
import { Refusal } from '../../support/server/Refusal';

const SUBMIT_ROUTE = 'POST /applications/{id}/submit';

async function renderDeclaredReview() {
  const app = await renderApplicationStep(3);
  await pressControl('checkbox', /^I declare/);
  return app;
}

async function fillAllSteps() {
  const app = await renderApplicationForm({ collateral: [buildCollateral()] });
  await fillApplicationForm();
  await pressButton('Next');
  await pressControl('checkbox', 'Rice field');
  await pressButton('Review');
  return app;
}

describe('going back from Review & Submit', () => {
  it('keeps the collateral', async () => {
    await fillAllSteps();

    await pressButton('Back');

    expect(screen.getByRole('checkbox', { name: 'Rice field' })).toBeChecked();
  });

  it('keeps amount, term and purpose', async () => {
    await fillAllSteps();

    await pressButton('Back');
    await pressButton('Back');

    expect(getField('Amount')).toHaveDisplayValue('25,000,000');
    expect(screen.getByRole('radio', { name: '18 months' })).toBeChecked();
    expect(getButton('Purpose, Working capital')).toBeOnTheScreen();
    expect(getField('What will you use it for?')).toHaveDisplayValue(
      'Stock for my shop',
    );
  });

  it('keeps the collateral when the term is then changed', async () => {
    await fillAllSteps();
    await pressButton('Edit amount and term');
    await pressButton('One month more');

    await pressButton('Next');

    expect(screen.getByRole('checkbox', { name: 'Rice field' })).toBeChecked();
  });
});

describe('Submit', () => {
  it('sends the displayed values, version and maximum APR', async () => {
    const { server } = await fillAllSteps();
    await pressControl('checkbox', /^I declare/);

    await pressButton('Submit application');

    expect(server.listRequestBodies('POST /applications')).toEqual([
      {
        id: 'draft-1',
        productId: 'product-1',
        amount: 25_000_000,
        termMonths: 18,
        purposeCategory: 'working_capital',
        purposeText: 'Stock for my shop',
        collateralIds: ['collateral-1'],
      },
    ]);
    expect(server.listRequestBodies(SUBMIT_ROUTE)).toEqual([
      { version: 3, maxApr: '30.00' },
    ]);
  });

  it('leaves no draft or draft screen for the next start', async () => {
    const app = await renderDeclaredReview();
    await pressButton('Submit application');

    const { drafts } = await restartAndUnlock(app);

    expect(getHeading('Sabaidee, Noy')).toBeOnTheScreen();
    expect(drafts.hasDrafts()).toBe(false);
  });

  it('requires the declaration', async () => {
    const { server } = await renderApplicationStep(3);

    await pressButton('Submit application');

    expect(getAlert('Tick the declaration to submit.')).toBeOnTheScreen();
    expect(server.records.applications).toEqual([]);
  });

  it('is blocked offline, with a message that the draft is saved', async () => {
    await setConnected(await renderDeclaredReview(), false);

    await pressButton('Submit application');

    expect(getAlert('No connection, your draft is saved.')).toBeOnTheScreen();
  });

  it('does not repeat by itself when the connection returns', async () => {
    const app = await renderDeclaredReview();
    await setConnected(app, false);
    await pressButton('Submit application');

    await setConnected(app, true);

    expect(app.server.records.applications).toEqual([]);
  });

  it('gives one application and one submission when pressed twice on a slow connection', async () => {
    const { server } = await renderDeclaredReview();
    const releaseResponse = server.holdNextResponse('POST /applications');
    const button = getButton('Submit application');

    fireEvent.press(button);
    fireEvent.press(button);
    await flushUpdates();
    await runAndFlush(releaseResponse);

    expect(server.records.applications).toMatchObject([
      { status: 'submitted' },
    ]);
    expect(server.countRequests(SUBMIT_ROUTE)).toBe(1);
  });

  it.each(['POST /applications', SUBMIT_ROUTE] as const)(
    'gives one application and one submission when pressed again after a lost response to %s',
    async route => {
      const { server } = await renderDeclaredReview();
      server.loseNextResponse(route);
      await pressButton('Submit application');

      await pressButton('Try again');

      expect(screen.getByText('KD-100482')).toBeOnTheScreen();
      expect(server.records.applications).toMatchObject([
        { status: 'submitted' },
      ]);
      expect(server.countRequests(SUBMIT_ROUTE)).toBe(1);
    },
  );
});

describe('after a product change', () => {
  async function submitAfterProductChange(
    changes: Partial<ProductRead>,
    code: ErrorCode,
  ) {
    const { server } = await renderDeclaredReview();
    server.records.products = [buildProduct(changes)];
    server.respondOnce(SUBMIT_ROUTE, new Refusal(409, code));
    await pressButton('Submit application');
    return server;
  }

  it('shows the new APR and says that it has changed', async () => {
    await submitAfterProductChange({ maxApr: '36.00' }, 'max_apr_changed');

    expect(getAlert(/^The maximum APR has changed/)).toBeOnTheScreen();
    expect(screen.getByText('36%')).toBeOnTheScreen();
  });

  it('sends the new APR with the next press', async () => {
    const server = await submitAfterProductChange(
      { maxApr: '36.00' },
      'max_apr_changed',
    );

    await pressButton('Submit application');

    expect(server.listRequestBodies(SUBMIT_ROUTE)).toMatchObject([
      { maxApr: '30.00' },
      { maxApr: '36.00' },
    ]);
  });

  it('asks for an edit when the amount is outside the new range', async () => {
    await submitAfterProductChange({ maxAmount: 20_000_000 }, 'invalid_input');

    expect(getHeading('This loan has changed')).toBeOnTheScreen();
  });

  it('moves the input to another product when the product is inactive', async () => {
    await submitAfterProductChange(
      { id: 'product-2', nameEn: 'Farm loan' },
      'product_inactive',
    );

    await pressButton('Farm loan');

    expect(getHeading('Farm loan')).toBeOnTheScreen();
    expect(screen.getByText('25,000,000 LAK')).toBeOnTheScreen();
  });
});
