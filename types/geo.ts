export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Position extends Coordinates {
  /** Direction of travel, clockwise from north; null when unknown. */
  headingDegrees: number | null;
}
