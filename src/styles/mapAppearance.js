export const VENUE_KIND_ICONS = { courthouse: "bank", police: "shield", bar: "scale-balance" };

/** Mapbox zoom levels, named by what fills a phone's screen. */
export const ZOOM_LEVELS = { country: 3.5, city: 11, district: 13, venue: 15, building: 19 };
