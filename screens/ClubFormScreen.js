import { useState } from 'react';

import { LIMITS } from 'kiezrun-functions/domain/limits';

import { CityField } from '../components/form/CityField';
import { FormLayout } from '../components/form/FormLayout';
import { TextField } from '../components/form/TextField';
import { Screen } from '../components/Screen';
import { StackHeader } from '../components/StackHeader';
import { useAdapters } from '../contexts/AdaptersContext';
import { useSession } from '../contexts/SessionContext';
import { useViewer } from '../contexts/ViewerContext';
import { useAppForm } from '../hooks/useAppForm';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useLiveData } from '../hooks/useLiveData';
import { getClubSource } from '../services/clubs';
import { getClubValues, validateClubValues } from '../utils/clubForm';

/** Edits the club `clubId` from its page, or without one starts a club. */
export function ClubFormScreen({ route }) {
  const editedClubId = route.params?.clubId;
  const { system } = useAdapters();
  const { callFunction } = useSession();
  const { homeCity } = useViewer();
  const [clubId] = useState(() => editedClubId ?? system.createId());
  const { data: club } = useLiveData(editedClubId && getClubSource(editedClubId));
  const form = useAppForm({
    defaultValues: getClubValues(club ?? { cityId: homeCity.id }),
    validate: validateClubValues,
  });
  const closeForm = useDiscardGuard(form.formState.isDirty);
  const isRetry = form.formState.submitCount > 0;

  async function saveClub(fields) {
    if (!editedClubId) await callFunction('createClub', { clubId, ...fields });
    // An earlier attempt may have created the club, with values that the user has changed since.
    if (editedClubId || isRetry) await callFunction('updateClub', { clubId, ...fields });
    closeForm(editedClubId ? null : { name: 'Club', params: { clubId } });
  }

  return (
    <Screen header={<StackHeader isForm title={editedClubId ? 'Edit club' : 'Start a club'} />}>
      <FormLayout
        form={form}
        submitLabel={editedClubId ? 'Save' : 'Start club'}
        onSubmit={() => form.submit(saveClub)}
      >
        <TextField
          name="name"
          label="Club name"
          placeholder="Canal Crew"
          lengthLimit={LIMITS.clubName.max}
          autoCapitalize="words"
        />
        <TextField
          name="description"
          label="Description (optional)"
          placeholder="Who you are, and when you usually run."
          lengthLimit={LIMITS.clubDescription.max}
          multiline
        />
        <CityField name="cityId" label="City" />
        <TextField
          name="areaName"
          label="Area (optional)"
          placeholder="Kreuzberg"
          lengthLimit={LIMITS.clubAreaName.max}
          autoCapitalize="words"
        />
      </FormLayout>
    </Screen>
  );
}
