import { useFocusEffect } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { ApiError, hasErrorCode } from '../services/api/ApiError';
import type { Kyc } from '../services/api/kyc';
import { queryKeys } from '../services/queryKeys';
import {
  createKycFormValues,
  getKycDetailsSchema,
  type IdDocument,
  type KycFormValues,
} from '../utils/forms/kycForm';
import type { DraftSource } from './useFormDraft';
import { useServices } from './useServices';
import { useStackNavigation } from './useStackNavigation';

// A customer has one KYC profile, and so one draft.
const KYC_DRAFT_ID = 'kyc';

export function useKyc() {
  const { api } = useServices();
  return useQuery({ queryKey: queryKeys.kyc, queryFn: api.getKyc });
}

/** The name of the customer, or of the owner of a business. */
export function useCustomerName(): string | undefined {
  const kyc = useKyc().data;
  return kyc?.kind === 'business' ? kyc.fields.ownerName : kyc?.fields.fullName;
}

/** Returns a function that opens the KYC status, or the first step if nothing was submitted. */
export function useOpenKyc() {
  const navigation = useStackNavigation();
  const kyc = useKyc().data;
  return () => navigation.navigate(kyc?.submittedAt ? 'KycStatus' : 'KycStart');
}

export function createKycDraftSource(kyc: Kyc | null): DraftSource<'kyc'> {
  return {
    kind: 'kyc',
    id: KYC_DRAFT_ID,
    initialValues: createKycFormValues(kyc),
  };
}

/** Deletes a draft that outlived its submission, as after a lost response to Submit. */
export function useSubmittedKycDraftCleanup(): void {
  const { drafts } = useServices();
  const status = useKyc().data?.status;

  useFocusEffect(
    useCallback(() => {
      if (status === 'pending' || status === 'approved') {
        drafts.deleteDraft('kyc', KYC_DRAFT_ID);
      }
    }, [drafts, status]),
  );
}

export function useSubmitKyc() {
  const { api, drafts, uploadQueue } = useServices();
  const queryClient = useQueryClient();

  async function saveAndSubmit(
    values: KycFormValues,
    { frontPhotoId, backPhotoId, ...document }: IdDocument,
  ) {
    const details = getKycDetailsSchema(values.kind).safeParse(values).data;
    if (!details) {
      throw new ApiError(
        'invalid_input',
        'the previous step has invalid values',
      );
    }
    const photoIds = backPhotoId ? [frontPhotoId, backPhotoId] : [frontPhotoId];
    await uploadQueue.sendWithPhotos(photoIds, getKey =>
      api.saveKyc({
        ...details,
        document: {
          ...document,
          frontKey: getKey(frontPhotoId),
          backKey: backPhotoId && getKey(backPhotoId),
        },
      }),
    );
    return api.submitKyc();
  }

  return async (values: KycFormValues, document: IdDocument) => {
    const kyc = await saveAndSubmit(values, document).catch(
      (error: unknown) => {
        // An earlier submit succeeded and its response was lost.
        if (hasErrorCode(error, 'kyc_locked')) {
          return api.getKyc();
        }
        throw error;
      },
    );
    queryClient.setQueryData(queryKeys.kyc, kyc);
    queryClient.invalidateQueries({ queryKey: queryKeys.live });
    drafts.deleteDraft('kyc', KYC_DRAFT_ID);
  };
}
