import type { JobRequest } from '../src/modules/jobs/jobs.validation.js';

export type JobSite = Pick<JobRequest, 'lat' | 'lng' | 'addressFull' | 'addressArea'>;
type JobDescription = Pick<JobRequest, 'instructions' | 'requirements'>;

function createSite(street: string, addressArea: string, lat: number, lng: number): JobSite {
  return { addressFull: `${street}, ${addressArea}`, addressArea, lat, lng };
}

/** Points on real streets east of Harrisburg, Pennsylvania. The house numbers are invented. */
export const SAMPLE_SITES = [
  createSite('418 Page Road', 'Lawnton', 40.277297, -76.786349),
  createSite('27 Dana Drive', 'Progress', 40.269244, -76.819289),
  createSite('903 Woodvale Road', 'Colonial Park', 40.299411, -76.831761),
  createSite('64 Springford Terrace', 'Lower Paxton', 40.300958, -76.769129),
  createSite('310 Francis L Cadden Parkway', 'Paxtang', 40.260962, -76.816007),
  createSite('152 Marshall Street', 'Steelton', 40.234492, -76.829171),
  createSite('8 Deimler Lane', 'Rutherford', 40.258083, -76.76378),
  createSite('1275 Eisenhower Boulevard', 'Highspire', 40.215243, -76.791119),
];

const DESCRIPTION_BY_CATEGORY_NAME: Record<string, JobDescription> = {
  Electrical: {
    instructions: 'The hallway lights flicker and one outlet is dead. The panel is in the garage.',
    requirements: ['Bring a voltage tester', 'Take off boots indoors'],
  },
  'Appliance repair': {
    instructions: 'The washer stops before the spin cycle and does not drain.',
    requirements: ['Bring a bucket and towels'],
  },
};

const DEFAULT_DESCRIPTION: JobDescription = {
  instructions: 'Ring the bell at the side door and I will show you what needs doing.',
  requirements: ['Bring your own tools'],
};

export function getSampleDescription(categoryName: string): JobDescription {
  return DESCRIPTION_BY_CATEGORY_NAME[categoryName] ?? DEFAULT_DESCRIPTION;
}
