import type { SendRequest } from './client';
import type { operations } from './schema';

type CreateOperation = operations['create_collateral'];
type CollateralCreate =
  CreateOperation['requestBody']['content']['application/json'];
export type Collateral =
  CreateOperation['responses'][201]['content']['application/json'];

export function createCollateralApi(send: SendRequest) {
  return {
    listCollateral: () => send<Collateral[]>({ url: '/collateral' }),
    /** Creates the item `data.id`, or updates it if it exists. */
    saveCollateral: (data: CollateralCreate) =>
      send<Collateral>({ method: 'POST', url: '/collateral', data }),
    deleteCollateral: (id: string) =>
      send({ method: 'DELETE', url: `/collateral/${id}` }),
  };
}
