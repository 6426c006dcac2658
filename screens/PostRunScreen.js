import { Button } from '../components/Button';
import { PlaceholderScreen } from '../components/PlaceholderScreen';
import { RunForm } from '../components/runForm/RunForm';
import { useViewer } from '../contexts/ViewerContext';
import { useAdministeredClubs } from '../hooks/useClubs';
import { useNow } from '../hooks/useNow';
import { usePostRun } from '../hooks/usePostRun';
import { useRun } from '../hooks/useRun';
import { getPhoneDate } from '../utils/dates';
import { getDefaultRunValues, getNextWeekdayDate, getRunValues } from '../utils/runForm';
import { UNAVAILABLE_RUN } from '../utils/runText';

function NewRunForm(formOptions) {
  const { runForm, isRestored, startOver, submitRun } = usePostRun(formOptions);
  return (
    <RunForm
      runForm={runForm}
      title="Post a run"
      headerAction={
        isRestored && <Button isCompact variant="link" label="Clear draft" onPress={startOver} />
      }
      submitLabel="Post run"
      onSubmit={submitRun}
    />
  );
}

function RunCopyForm({ templateRunId, todayDate }) {
  const template = useRun(templateRunId);
  const clubs = useAdministeredClubs();
  const { run, meetingPoint } = template;

  if (!meetingPoint) {
    const state = { ...template, isLoading: template.isLoading || template.isMeetingPointLoading };
    return <PlaceholderScreen state={state} unavailable={UNAVAILABLE_RUN} />;
  }
  const defaultValues = {
    ...getRunValues({ run, meetingPoint }),
    localDate: getNextWeekdayDate(run.localDate, todayDate),
    clubId: clubs.some(({ id }) => id === run.clubId) ? run.clubId : null,
  };
  return <NewRunForm defaultValues={defaultValues} templateRunId={templateRunId} />;
}

/** `templateRunId` fills the form from an earlier run; `clubId` preselects a club. */
export function PostRunScreen({ route }) {
  const { templateRunId, clubId } = route.params ?? {};
  const typicalPaceSec = useViewer().profile.paceMinSecPerKm;
  const todayDate = getPhoneDate(useNow());

  if (templateRunId) return <RunCopyForm templateRunId={templateRunId} todayDate={todayDate} />;
  return (
    <NewRunForm
      defaultValues={getDefaultRunValues({ typicalPaceSec, todayDate })}
      presetValues={clubId && { clubId }}
    />
  );
}
