import type { Collateral } from '../services/api/collateral';
import type {
  ApplicationRead,
  ApplicationStatus,
  ApplicationSummaryRead,
  ProductRead,
} from '../services/api/schema';
import type { ApplicationFormValues } from './forms/applicationForm';
import { amountField } from './forms/fields';
import type { LoanTerms } from './repayment';

const STAGES_AFTER_SUBMISSION = [
  'under_review',
  'approved',
  'disbursed',
] as const;

/** The statuses of a successful application, in order. */
export const LOAN_STAGES = ['submitted', ...STAGES_AFTER_SUBMISSION] as const;

export interface LoanSummary extends ApplicationSummaryRead {
  /** The draft has values that the server does not have. */
  isOnDeviceOnly?: boolean;
}

interface ApplicationDraft {
  id: string;
  values: ApplicationFormValues;
  updatedAt: string;
}

function summarizeDraft(
  { id, values, updatedAt }: ApplicationDraft,
  products: ProductRead[],
): LoanSummary {
  const product = products.find(candidate => candidate.id === values.productId);
  return {
    id,
    reference: null,
    status: 'draft',
    productNameLo: product?.nameLo ?? '',
    productNameEn: product?.nameEn ?? '',
    productCategory: product?.category ?? 'other',
    amount: amountField.safeParse(values.amount).data ?? null,
    termMonths: values.termMonths,
    approvedAmount: null,
    approvedTermMonths: null,
    createdAt: updatedAt,
    submittedAt: null,
    isOnDeviceOnly: true,
  };
}

/** A draft outlives its submission when the response to Submit is lost. */
export function isDraftSubmitted(
  draft: ApplicationDraft,
  applications: ApplicationSummaryRead[],
): boolean {
  return applications.some(
    ({ id, status }) => id === draft.id && status !== 'draft',
  );
}

/** Lists the device's drafts first, in place of their older copies on the server. */
export function mergeLoans(
  applications: ApplicationSummaryRead[],
  drafts: ApplicationDraft[],
  products: ProductRead[],
): LoanSummary[] {
  const unsentDrafts = drafts.filter(
    draft => !isDraftSubmitted(draft, applications),
  );
  return [
    ...unsentDrafts.map(draft => summarizeDraft(draft, products)),
    ...applications.filter(
      ({ id }) => !unsentDrafts.some(draft => draft.id === id),
    ),
  ];
}

function createTerms(
  amount: number | null,
  apr: string | null,
  termMonths: number | null,
): LoanTerms | null {
  return amount === null || apr === null || termMonths === null
    ? null
    : { amount, apr: Number(apr), termMonths };
}

export function getRequestedTerms(
  application: ApplicationRead,
): LoanTerms | null {
  return createTerms(
    application.amount,
    application.maxApr,
    application.termMonths,
  );
}

export function getApprovedTerms(
  application: ApplicationRead,
): LoanTerms | null {
  return createTerms(
    application.approvedAmount,
    application.approvedApr,
    application.approvedTermMonths,
  );
}

/** Returns every loan when `status` is undefined. */
export function filterLoans(
  loans: LoanSummary[],
  status: ApplicationStatus | undefined,
): LoanSummary[] {
  return loans.filter(loan => status === undefined || loan.status === status);
}

/** Returns -1 for a draft, rejected or withdrawn application. */
export function getStageIndex(status: ApplicationStatus): number {
  return LOAN_STAGES.findIndex(stage => stage === status);
}

export function getUpcomingStages(status: ApplicationStatus) {
  const stageIndex = getStageIndex(status);
  return stageIndex < 0 ? [] : STAGES_AFTER_SUBMISSION.slice(stageIndex);
}

/** Leaves out the items that were deleted or rejected after a draft chose them. */
export function selectUsableCollateral(
  items: Collateral[],
  ids: string[],
): Collateral[] {
  return items.filter(
    item => ids.includes(item.id) && item.status !== 'rejected',
  );
}
