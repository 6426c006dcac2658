import { useState } from 'react';

import { isMeetingPointHidden } from 'kiezrun-functions/domain/participation';

import { PlaceholderScreen } from '../components/PlaceholderScreen';
import { RunForm } from '../components/runForm/RunForm';
import { useModal } from '../contexts/ModalContext';
import { useSession } from '../contexts/SessionContext';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useLiveData } from '../hooks/useLiveData';
import { useRun } from '../hooks/useRun';
import { useRunForm } from '../hooks/useRunForm';
import { getSeriesSource } from '../services/runs';
import { getChangedFields, getRunValues, validateRunValues } from '../utils/runForm';
import { SERIES_SCOPE_LABELS, UNAVAILABLE_RUN } from '../utils/runText';

const EXPOSURE_WARNINGS = {
  open: 'The exact meeting point becomes visible to everyone on Kiezrun.',
  friends: 'The exact meeting point becomes visible to all your friends.',
};

function EditRunForm({ run, storedValues }) {
  const { callFunction } = useSession();
  const { showDialog } = useModal();
  const [initialValues] = useState(storedValues);
  const runForm = useRunForm(initialValues);
  const { form } = runForm;
  const closeForm = useDiscardGuard(form.formState.isDirty);

  async function saveChanges(changedFields, seriesScope) {
    await callFunction('updateRun', { runId: run.id, seriesScope, changedFields });
    closeForm();
  }

  function confirmChanges(fields) {
    const changedFields = getChangedFields(validateRunValues(initialValues).output, fields);
    if (Object.keys(changedFields).length === 0) return closeForm();

    const warning = isMeetingPointHidden(run.visibility) && EXPOSURE_WARNINGS[fields.visibility];
    if (!run.seriesId && !warning) return saveChanges(changedFields, 'single');

    const scopeLabels = run.seriesId ? SERIES_SCOPE_LABELS : { single: 'Show it and save' };
    return showDialog({
      title: run.seriesId ? 'Change which runs?' : 'Show the meeting point?',
      message: warning,
      actions: Object.entries(scopeLabels).map(([seriesScope, label]) => ({
        label,
        variant: seriesScope === 'single' ? 'primary' : 'secondary',
        needsConnection: true,
        onPress: () => saveChanges(changedFields, seriesScope).catch(form.showError),
      })),
      cancelLabel: 'Keep editing',
    });
  }

  return (
    <RunForm
      runForm={runForm}
      title="Edit run"
      isSeries={Boolean(run.seriesId)}
      submitLabel="Save changes"
      onSubmit={() => form.submit(confirmChanges)}
    />
  );
}

export function EditRunScreen({ route }) {
  const runView = useRun(route.params.runId);
  const { run, meetingPoint, isHost } = runView;
  const series = useLiveData(isHost && run?.seriesId && getSeriesSource(run.seriesId));
  const isLoading = runView.isLoading || runView.isMeetingPointLoading || series.isLoading;

  if (!isHost || !meetingPoint || isLoading) {
    return <PlaceholderScreen state={{ ...runView, isLoading }} unavailable={UNAVAILABLE_RUN} />;
  }
  const repeatUntilDate = series.data?.untilDate;
  const storedValues = getRunValues({ run, meetingPoint, repeatUntilDate });
  return <EditRunForm run={run} storedValues={storedValues} />;
}
