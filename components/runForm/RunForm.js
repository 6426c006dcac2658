import { View } from 'react-native';

import { LIMITS } from 'kiezrun-functions/domain/limits';

import { FormLayout } from '../form/FormLayout';
import { TextField } from '../form/TextField';
import { Screen } from '../Screen';
import { StackHeader } from '../StackHeader';
import { ClubField } from './ClubField';
import { MeetingPointField } from './MeetingPointField';
import { PaceFields } from './PaceFields';
import { RepeatFields } from './RepeatFields';
import { StartFields } from './StartFields';
import { VisibilityField } from './VisibilityField';

/** `runForm` comes from `useRunForm`. `isSeries` is true when editing a date of a series. */
export function RunForm({ runForm, title, headerAction, isSeries = false, submitLabel, onSubmit }) {
  const { form, scrollRef, trackFields } = runForm;
  return (
    <Screen header={<StackHeader isForm title={title} trailing={headerAction} />}>
      <FormLayout form={form} scrollRef={scrollRef} submitLabel={submitLabel} onSubmit={onSubmit}>
        <View onLayout={trackFields('title')}>
          <TextField
            name="title"
            label="Title"
            placeholder="After-work canal loop"
            lengthLimit={LIMITS.title.max}
          />
        </View>
        <StartFields isSeries={isSeries} onLayout={trackFields('localDate')} />
        <MeetingPointField onLayout={trackFields('meetLat', 'meetAddress')} />
        <PaceFields
          onLayout={trackFields('distanceKm', 'paceFromSec', 'paceToSec', 'paceGroups')}
        />
        <VisibilityField />
        <RepeatFields isSeries={isSeries} onLayout={trackFields('repeatUntilDate')} />
        <View onLayout={trackFields('vibe')}>
          <TextField
            name="vibe"
            label="Vibe (optional)"
            placeholder="Easy and chatty, coffee after."
            lengthLimit={LIMITS.vibe.max}
            multiline
          />
        </View>
        <View onLayout={trackFields('capacity')}>
          <TextField
            name="capacity"
            label="Capacity (optional)"
            placeholder="No limit"
            unit="runners"
            hint="You count as one of them."
            inputMode="numeric"
          />
        </View>
        <ClubField onLayout={trackFields('clubId')} />
      </FormLayout>
    </Screen>
  );
}
