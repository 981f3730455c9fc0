import type { TokensRead } from '../../../src/services/api/schema';
import { CHALLENGE, PROVINCES } from './publicRecords';
import {
  buildApplication,
  buildCollateral,
  buildDraftApplication,
  buildKyc,
  TIMESTAMP,
  type Records,
} from './records';
import { Refusal } from './Refusal';
import type { Handlers } from './types';

function findRecord<Item extends { id: string }>(items: Item[], id: string) {
  const item = items.find(candidate => candidate.id === id);
  if (!item) {
    throw new Refusal(404, 'not_found');
  }
  return item;
}

function omitRecord<Item extends { id: string }>(items: Item[], id: string) {
  return items.filter(item => item.id !== id);
}

/** Stores and returns `records` without validation. A test injects the refusals that it needs. */
export function createHandlers(
  records: Records,
  issueTokens: () => TokensRead,
): Handlers {
  return {
    'GET /institution': () => records.institution,
    'GET /privacy-notice': () => records.privacyNotice,
    'GET /provinces': () => PROVINCES,

    'POST /auth/register': () => CHALLENGE,
    'POST /auth/forgot': () => CHALLENGE,
    'POST /auth/resend': () => CHALLENGE,
    'POST /auth/verify': issueTokens,
    'POST /auth/reset': issueTokens,
    'POST /auth/refresh': issueTokens,
    'POST /auth/login': ({ body }) => {
      if (body.password !== records.password) {
        throw new Refusal(401, 'invalid_credentials');
      }
      return issueTokens();
    },
    'POST /auth/logout': () => {},
    'POST /auth/change-password': () => {},

    'GET /me': () => records.user,
    'PATCH /me': ({ body }) => Object.assign(records.user, body),
    'GET /activity': () => records.activity,
    'GET /products': () => records.products,
    'GET /deletion-requests': () => records.deletionRequests,
    'POST /deletion-requests': () => {
      const request = {
        id: 'deletion-1',
        status: 'open',
        createdAt: TIMESTAMP,
      } as const;
      records.deletionRequests = [request];
      return request;
    },

    'POST /media': ({ body }) => ({
      key: body.file.replace(/^photo-(\d+)\.jpg$/, 'key-$1'),
    }),
    'GET /media/{key}': ({ id }) => ({
      url: `/media-files?token=${id}.full`,
      thumbnailUrl: `/media-files?token=${id}.thumbnail`,
    }),
    'GET /media-files': () => {},

    'GET /kyc': () => records.kyc,
    'PUT /kyc': ({ body }) => {
      if (records.kyc?.status === 'pending') {
        throw new Refusal(409, 'kyc_locked');
      }
      records.kyc = {
        ...buildKyc({ status: 'draft', submittedAt: null, decidedAt: null }),
        ...body,
      };
      return records.kyc;
    },
    'POST /kyc/submit': () => {
      if (!records.kyc) {
        throw new Refusal(404, 'not_found');
      }
      records.kyc = {
        ...records.kyc,
        status: 'pending',
        submittedAt: TIMESTAMP,
      };
      return records.kyc;
    },

    'GET /applications': () => records.applications,
    'GET /applications/{id}': ({ id }) => findRecord(records.applications, id),
    'POST /applications': ({ body }) => {
      const id = body.id ?? `application-${records.applications.length + 1}`;
      if (
        records.applications.some(item => item.id === id && item.submittedAt)
      ) {
        throw new Refusal(409, 'application_locked');
      }
      const draft = buildDraftApplication({
        ...body,
        id,
        collateralIds: body.collateralIds ?? [],
      });
      records.applications = [draft, ...omitRecord(records.applications, id)];
      return draft;
    },
    'DELETE /applications/{id}': ({ id }) => {
      records.applications = omitRecord(records.applications, id);
    },
    'POST /applications/{id}/submit': ({ id }) => {
      const { status, reference, submittedAt, timeline } = buildApplication();
      return Object.assign(findRecord(records.applications, id), {
        status,
        reference,
        submittedAt,
        timeline,
      });
    },
    'POST /applications/{id}/withdraw': ({ id }) => {
      const { status, timeline } = buildApplication({ status: 'withdrawn' });
      return Object.assign(findRecord(records.applications, id), {
        status,
        timeline,
      });
    },

    'GET /collateral': () => records.collateral,
    'POST /collateral': ({ body }) => {
      const id = body.id ?? `collateral-${records.collateral.length + 1}`;
      const item = { ...buildCollateral(), ...body, id };
      records.collateral = [item, ...omitRecord(records.collateral, id)];
      return item;
    },
    'DELETE /collateral/{id}': ({ id }) => {
      records.collateral = omitRecord(records.collateral, id);
    },
  };
}
