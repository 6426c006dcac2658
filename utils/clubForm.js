import { getCity } from 'kiezrun-functions/domain/cities';
import { clubFieldsSchema } from 'kiezrun-functions/domain/schemas';

import { getKnownCity } from './profileForm';
import { validateFields } from './validateFields';

export function getClubValues({ name, description, cityId, areaName }) {
  return {
    name: name ?? '',
    description: description ?? '',
    cityId: getKnownCity(cityId).id,
    areaName: areaName ?? '',
  };
}

export function validateClubValues(values) {
  return validateFields(clubFieldsSchema, () => ({
    ...values,
    city: getCity(values.cityId).name,
    areaName: values.areaName.trim() || null,
  }));
}
