import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Billing, Product, ProductId } from '../../src/adapters/commerce/types';
import { showSheet } from './DevOverlay';
import { postJson } from './postJson';
import { SandboxSheet } from './SandboxSheet';

const RECEIPTS_KEY = 'dev.receipts';

const CATALOG: Record<ProductId, Product & { title: string; period: string }> = {
  single_request: { id: 'single_request', price: '0,99\u00a0€', title: 'Une demande', period: '' },
  watch_monthly: {
    id: 'watch_monthly',
    price: '2,99\u00a0€',
    title: 'Veille',
    period: ' par mois',
  },
};

async function readReceipts(): Promise<string[]> {
  return JSON.parse((await AsyncStorage.getItem(RECEIPTS_KEY)) ?? '[]');
}

function showPurchaseSheet(productId: ProductId) {
  const { title, price, period } = CATALOG[productId];
  return showSheet<'purchased' | 'cancelled' | 'failed'>((close) => (
    <SandboxSheet
      title={`${title} · ${price}${period}`}
      description="Achat de test. Rien ne sera débité."
      actions={[
        {
          label: 'Confirmer l’achat',
          testID: 'sandbox-succeed',
          onPress: () => close('purchased'),
        },
        { label: 'Annuler l’achat', testID: 'sandbox-cancel', onPress: () => close('cancelled') },
        { label: 'Simuler un échec', testID: 'sandbox-fail', onPress: () => close('failed') },
      ]}
    />
  ));
}

/** Returns a store whose receipts are issued by the dev server at `devUrl`. */
export function createFakeBilling(devUrl: string): Billing {
  return {
    getProducts: async () => Object.values(CATALOG),

    async purchase(productId) {
      const status = await showPurchaseSheet(productId);
      if (status !== 'purchased') return { status };
      const response = await postJson(`${devUrl}/store/purchases`, { productId });
      if (!response) return { status: 'failed' };
      const { receipt }: { receipt: string } = await response.json();
      await AsyncStorage.setItem(
        RECEIPTS_KEY,
        JSON.stringify([...(await readReceipts()), receipt]),
      );
      return { status, receipt };
    },

    restore: readReceipts,

    // The fake store never refunds an unacknowledged purchase.
    validate: async () => {},
  };
}
