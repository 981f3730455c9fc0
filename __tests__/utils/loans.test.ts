import {
  getUpcomingStages,
  mergeLoans,
  selectUsableCollateral,
} from '../../src/utils/loans';
import { APPLICATION_VALUES } from '../support/drafts';
import {
  buildApplication,
  buildCollateral,
  buildDraftApplication,
  buildProduct,
  TIMESTAMP,
} from '../support/server/records';

describe('mergeLoans', () => {
  const draft = {
    id: 'draft-1',
    values: APPLICATION_VALUES,
    updatedAt: TIMESTAMP,
  };

  it("lists the device's drafts first", () => {
    expect(
      mergeLoans([buildApplication()], [draft], [buildProduct()]),
    ).toMatchObject([
      { id: 'draft-1', productNameEn: 'Business loan', isOnDeviceOnly: true },
      { id: 'application-1' },
    ]);
  });

  it("replaces the server's copy of a draft", () => {
    const serverCopy = buildDraftApplication({
      id: draft.id,
      amount: 2_000_000,
    });

    expect(mergeLoans([serverCopy], [draft], [])).toMatchObject([
      { amount: 25_000_000 },
    ]);
  });

  it('omits a draft that the server has as submitted', () => {
    const application = buildApplication({ id: draft.id });

    expect(mergeLoans([application], [draft], [])).toEqual([application]);
  });
});

it.each([
  ['submitted', ['under_review', 'approved', 'disbursed']],
  ['approved', ['disbursed']],
  ['disbursed', []],
  ['rejected', []],
] as const)('getUpcomingStages(%j) returns %j', (status, expected) => {
  expect(getUpcomingStages(status)).toEqual(expected);
});

it('selectUsableCollateral omits rejected, deleted and unselected items', () => {
  const usableItem = buildCollateral({ id: 'usable' });
  const items = [
    usableItem,
    buildCollateral({ id: 'rejected', status: 'rejected' }),
    buildCollateral({ id: 'unselected' }),
  ];

  expect(
    selectUsableCollateral(items, ['usable', 'rejected', 'deleted']),
  ).toEqual([usableItem]);
});
