/** MapKit has no build for browsers, where the list does the whole job. */
export const YandexMap = () => null;
