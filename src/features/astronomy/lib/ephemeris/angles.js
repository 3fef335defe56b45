/** Angles are in radians. A published value is multiplied by its unit: `34 * ARCMINUTE`. */
export const FULL_TURN = 2 * Math.PI;
export const DEGREE = FULL_TURN / 360;
export const ARCMINUTE = DEGREE / 60;
export const ARCSECOND = ARCMINUTE / 60;
