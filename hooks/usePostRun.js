import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useAdapters } from '../contexts/AdaptersContext';
import { useOwnRuns } from '../contexts/OwnRunsContext';
import { useSession } from '../contexts/SessionContext';
import { getRefusalReason } from '../utils/errorText';
import { useDiscardGuard } from './useDiscardGuard';
import { useRunForm } from './useRunForm';

const getDraftKey = (templateRunId) => (templateRunId ? `runDrafts/${templateRunId}` : 'runDraft');

/** Skips a draft whose unconfirmed post succeeded, because submitting it would overwrite that run. */
function useInitialDraft(draftKey) {
  const { localStore } = useSession();
  const { participationsByRunId } = useOwnRuns();
  const [draft] = useState(() => {
    const storedDraft = localStore.read(draftKey);
    return participationsByRunId.has(storedDraft?.runId) ? undefined : storedDraft;
  });
  return draft;
}

/**
 * The form of a new run. Each change is stored as a draft, `{ runId, values, hasUnconfirmedPost }`,
 * which the form opens on next time. A copy of `templateRunId` has a draft of its own. `presetValues`
 * also apply to a restored draft.
 */
export function usePostRun({ defaultValues, presetValues, templateRunId }) {
  const { system } = useAdapters();
  const { localStore, callFunction } = useSession();
  const draftKey = getDraftKey(templateRunId);
  const draft = useInitialDraft(draftKey);
  // The id stays the same across retries and restarts, so that the server creates one run.
  const [attempt, setAttempt] = useState(() => ({
    runId: draft?.runId ?? system.createId(),
    hasUnconfirmedPost: draft?.hasUnconfirmedPost ?? false,
  }));
  const runForm = useRunForm({ ...(draft?.values ?? defaultValues), ...presetValues });
  const { control, getValues, reset, submit, formState } = runForm.form;
  const isRestored = attempt.runId === draft?.runId;

  const removeDraft = () => localStore.remove(draftKey);
  const closeForm = useDiscardGuard(formState.isDirty, removeDraft);

  // Compared and copied as JSON, because the form library mutates its values in place.
  const valuesJson = JSON.stringify(useWatch({ control }));
  const hasChanges = formState.isDirty || isRestored || attempt.hasUnconfirmedPost;
  useEffect(() => {
    if (hasChanges) localStore.write(draftKey, { ...attempt, values: JSON.parse(valuesJson) });
    else localStore.remove(draftKey);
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
    closeForm({ name: 'RunDetail', params: { runId } });
    await removeDraft();
  }

  function startOver() {
    reset({ ...defaultValues, ...presetValues });
    setAttempt({ runId: system.createId(), hasUnconfirmedPost: false });
  }

  return { runForm, isRestored, startOver, submitRun: () => submit(postRun) };
}
