import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useAdapters } from '../contexts/AdaptersContext';
import { useSession } from '../contexts/SessionContext';
import { getRefusalReason } from '../utils/errorText';
import { useDiscardGuard } from './useDiscardGuard';
import { useRunForm } from './useRunForm';

const getDraftKey = (templateRunId) => (templateRunId ? `runDrafts/${templateRunId}` : 'runDraft');

/**
 * The form of a new run. Each change is stored as a draft, `{ runId, values, hasUnconfirmedPost }`,
 * which the form opens on next time. A copy of `templateRunId` has a draft of its own. `presetValues`
 * also apply to a restored draft.
 */
export function usePostRun({ defaultValues, presetValues, templateRunId }) {
  const navigation = useNavigation();
  const { system } = useAdapters();
  const { localStore, callFunction } = useSession();
  const draftKey = getDraftKey(templateRunId);
  const [draft] = useState(() => localStore.read(draftKey));
  // The id stays the same across retries and restarts, so that the server creates one run.
  const [attempt, setAttempt] = useState(() => ({
    runId: draft?.runId ?? system.createId(),
    hasUnconfirmedPost: draft?.hasUnconfirmedPost ?? false,
  }));
  const runForm = useRunForm({ ...(draft?.values ?? defaultValues), ...presetValues });
  const { control, getValues, reset, submit, formState } = runForm.form;
  const isRestored = attempt.runId === draft?.runId;

  const removeDraft = () => localStore.remove(draftKey);
  const liftGuard = useDiscardGuard(formState.isDirty, removeDraft);

  // Compared and copied as JSON, because the form library mutates its values in place.
  const valuesJson = JSON.stringify(useWatch({ control }));
  const hasChanges = formState.isDirty || isRestored;
  useEffect(() => {
    if (hasChanges) localStore.write(draftKey, { ...attempt, values: JSON.parse(valuesJson) });
  }, [hasChanges, localStore, draftKey, attempt, valuesJson]);

  async function postRun(fields) {
    const { runId, hasUnconfirmedPost } = attempt;
    const unconfirmedAttempt = { runId, hasUnconfirmedPost: true };
    await localStore.write(draftKey, { ...unconfirmedAttempt, values: getValues() });
    try {
      await callFunction('createRun', { runId, ...fields });
    } catch (error) {
      if (!getRefusalReason(error)) setAttempt(unconfirmedAttempt);
      throw error;
    }
    // An earlier attempt may have created the run, with values that the user has changed since.
    if (hasUnconfirmedPost) {
      await callFunction('updateRun', { runId, seriesScope: 'following', changedFields: fields });
    }
    liftGuard();
    navigation.replace('RunDetail', { runId });
    await removeDraft();
  }

  function startOver() {
    reset({ ...defaultValues, ...presetValues });
    setAttempt({ runId: system.createId(), hasUnconfirmedPost: false });
    removeDraft();
  }

  return { runForm, isRestored, startOver, submitRun: () => submit(postRun) };
}
