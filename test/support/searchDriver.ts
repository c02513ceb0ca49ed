import { FRANCE_CAMERA } from '../../src/domain/camera';
import { pressButton } from './actions';
import { renderMap } from './mapDriver';

export const openSearch = () => pressButton(/^Rechercher une adresse/);

export async function renderSearch() {
  const app = await renderMap({ camera: FRANCE_CAMERA });
  await openSearch();
  return app;
}
