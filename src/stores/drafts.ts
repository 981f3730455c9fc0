import type { SavedRoute } from '../navigation/types';
import type { ApplicationFormValues } from '../utils/forms/applicationForm';
import type { CollateralFormValues } from '../utils/forms/collateralForm';
import type { KycFormValues } from '../utils/forms/kycForm';
import type { Persistence } from './persistence';

export interface DraftValues {
  kyc: KycFormValues;
  application: ApplicationFormValues;
  collateral: CollateralFormValues;
}

export type DraftKind = keyof DraftValues;

export interface Draft<Kind extends DraftKind> {
  id: string;
  values: DraftValues[Kind];
  updatedAt: string;
}

type DraftsState = { [Kind in DraftKind]: Draft<Kind>[] };

/** Unsent form values, newest first, and the screens that were open on them. */
export function createDrafts(persistence: Persistence) {
  const store = persistence.createPersistedStore<DraftsState>('drafts', {
    kyc: [],
    application: [],
    collateral: [],
  });
  const routeStore = persistence.createPersistedStore<{ routes: SavedRoute[] }>(
    'routes',
    { routes: [] },
  );

  function listDrafts<Kind extends DraftKind>(kind: Kind): Draft<Kind>[] {
    return store.getState()[kind];
  }

  function listOtherDrafts<Kind extends DraftKind>(kind: Kind, id: string) {
    return listDrafts(kind).filter(draft => draft.id !== id);
  }

  return {
    store,
    routeStore,
    listDrafts,

    findDraft: <Kind extends DraftKind>(kind: Kind, id: string) =>
      listDrafts(kind).find(draft => draft.id === id),

    hasDrafts: () =>
      Object.values(store.getState()).some(drafts => drafts.length > 0),

    hasPhoto: (photoId: string) =>
      listDrafts('collateral').some(({ values }) =>
        values.photoIds.includes(photoId),
      ) ||
      listDrafts('kyc').some(({ values }) =>
        [values.frontPhotoId, values.backPhotoId].includes(photoId),
      ),

    saveDraft<Kind extends DraftKind>(
      kind: Kind,
      id: string,
      values: DraftValues[Kind],
    ): void {
      const draft = { id, values, updatedAt: new Date().toISOString() };
      store.setState({ [kind]: [draft, ...listOtherDrafts(kind, id)] });
    },

    deleteDraft(kind: DraftKind, id: string): void {
      store.setState({ [kind]: listOtherDrafts(kind, id) });
    },

    deleteAllDrafts(): void {
      store.setState(store.getInitialState());
      routeStore.setState({ routes: [] });
    },
  };
}

export type Drafts = ReturnType<typeof createDrafts>;
