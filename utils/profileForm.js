import { DEFAULT_CITY_ID, getCity } from 'kiezrun-functions/domain/cities';
import { profileFieldsSchema } from 'kiezrun-functions/domain/schemas';

import { formatPace } from './pace';
import { parseOptional, parsePace } from './parseInput';
import { validateFields } from './validateFields';

/** Falls back to the default city for an id that the bundled list lacks. */
export const getKnownCity = (cityId) => getCity(cityId) ?? getCity(DEFAULT_CITY_ID);

export function getProfileValues({ displayName, photoUrl, homeCityId, paceMinSecPerKm }) {
  return {
    displayName: displayName ?? '',
    photoUrl: photoUrl ?? null,
    homeCityId: getKnownCity(homeCityId).id,
    paceMinSecPerKm: paceMinSecPerKm ? formatPace(paceMinSecPerKm) : '',
  };
}

export function validateProfileValues(values) {
  return validateFields(profileFieldsSchema, (read) => ({
    ...values,
    homeCity: getCity(values.homeCityId).name,
    paceMinSecPerKm: read('paceMinSecPerKm', parseOptional(parsePace, values.paceMinSecPerKm)),
  }));
}
