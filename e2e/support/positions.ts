import type { Coordinates } from '@/types/geo';

export { START_POSITION } from '../../dev/fakes/fakeLocation';

/** Page Road, 2.9 km from START_POSITION. */
export const SITE: Coordinates = { lat: 40.277297, lng: -76.786349 };
export const SITE_STREET = '418 Page Road';
export const SITE_AREA = 'Lawnton';
