import { FormLayout } from '../components/form/FormLayout';
import { ProfileFields } from '../components/profile/ProfileFields';
import { Screen } from '../components/Screen';
import { StackHeader } from '../components/StackHeader';
import { useSession } from '../contexts/SessionContext';
import { useViewer } from '../contexts/ViewerContext';
import { useAppForm } from '../hooks/useAppForm';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { saveProfile } from '../services/profiles';
import { getProfileValues, validateProfileValues } from '../utils/profileForm';

export function EditProfileScreen() {
  const { db, userId } = useSession();
  const { profile } = useViewer();
  const form = useAppForm({
    defaultValues: getProfileValues(profile),
    validate: validateProfileValues,
  });
  const closeForm = useDiscardGuard(form.formState.isDirty);

  async function saveChanges(fields) {
    await saveProfile(db, userId, fields);
    closeForm();
  }

  return (
    <Screen header={<StackHeader isForm title="Edit profile" />}>
      <FormLayout form={form} submitLabel="Save" onSubmit={() => form.submit(saveChanges)}>
        <ProfileFields />
      </FormLayout>
    </Screen>
  );
}
