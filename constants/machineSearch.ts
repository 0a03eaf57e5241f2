export const SEARCH_RADIUS_METERS = 5000;

/** The precision of a position that is sent or stored: about 100 m. */
export const COORDINATE_DECIMAL_COUNT = 3;

export const QUERY_TIMEOUT_MS = 10_000;
