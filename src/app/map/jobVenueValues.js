/**
 * The venue fields of the job form.
 *
 * @typedef {{ venueName: string, venueId: string | null, venuePoint: object | null }} JobVenueValues
 */

export const UNLINKED_VALUES = { venueId: null, venuePoint: null };

/** @returns {JobVenueValues} */
export function getVenueValues({ id, name, lat, lng }) {
  return { venueName: name, venueId: id, venuePoint: { lat, lng } };
}
