import { expect, type APIRequestContext } from '@playwright/test';

import { DEV_URL } from './urls';

/** Calls the dev server's controls, which server/dev/control defines. */
export function createDevControls(request: APIRequestContext) {
  async function post(path, data = {}) {
    const response = await request.post(DEV_URL + path, { data });
    await expect(response).toBeOK();
    return response.status() === 204 ? undefined : response.json();
  }

  return {
    createAccount: (email) => post('/accounts', { email }),
    grantCredits: (email, count) => post('/credits', { email, count }),
    subscribe: (email) => post('/subscriptions', { email }),
    /** `past` is `{parcelId, daysAgo?, reason?, steps?, isUnreported?}`. Returns `{id}`. */
    createRequest: (email, past) => post('/requests', { email, ...past }),
    setClock: (now) => post('/clock', { now }),
    setZone: (parcelId, code, type) => post('/zones', { parcelId, code, type }),
    publishSale: (parcelId) => post('/sales', { parcelId }),
    setFailure: (provider, failure) => post('/failures', { provider, failure }),
    /** Buys at the store, without telling the API. Returns `{receipt}`. */
    buyProduct: (productId) => post('/store/purchases', { productId }),
    runDailyJob: () => post('/daily-job'),
    /** Ends the clock change and the provider failures. */
    reset: () => post('/reset'),
    listMessages: async (to) =>
      (await request.get(`${DEV_URL}/messages`, { params: { to } })).json(),
  };
}
