import type { SendRequest } from './client';
import type {
  ApplicationCreate,
  ApplicationRead,
  ApplicationSubmit,
  ApplicationSummaryRead,
  ProductRead,
} from './schema';

export function createApplicationsApi(send: SendRequest) {
  return {
    listProducts: () => send<ProductRead[]>({ url: '/products' }),
    listApplications: () =>
      send<ApplicationSummaryRead[]>({ url: '/applications' }),
    getApplication: (id: string) =>
      send<ApplicationRead>({ url: `/applications/${id}` }),
    /** Creates the draft `data.id`, or updates it if it exists. */
    saveApplication: (data: ApplicationCreate) =>
      send<ApplicationRead>({ method: 'POST', url: '/applications', data }),
    deleteApplication: (id: string) =>
      send({ method: 'DELETE', url: `/applications/${id}` }),
    submitApplication: (id: string, data: ApplicationSubmit) =>
      send<ApplicationRead>({
        method: 'POST',
        url: `/applications/${id}/submit`,
        data,
      }),
    withdrawApplication: (id: string) =>
      send<ApplicationRead>({
        method: 'POST',
        url: `/applications/${id}/withdraw`,
      }),
  };
}
