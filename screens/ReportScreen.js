import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import * as v from 'valibot';

import { LIMITS } from 'kiezrun-functions/domain/limits';
import { createTextSchema, REPORT_REASONS } from 'kiezrun-functions/domain/schemas';

import { FieldFrame } from '../components/form/FieldFrame';
import { FormLayout } from '../components/form/FormLayout';
import { TextField } from '../components/form/TextField';
import { Icon } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { Screen } from '../components/Screen';
import { StackHeader } from '../components/StackHeader';
import { useAdapters } from '../contexts/AdaptersContext';
import { useSession } from '../contexts/SessionContext';
import { useShowToast } from '../contexts/ToastContext';
import { useAppForm } from '../hooks/useAppForm';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { validateFields } from '../utils/validateFields';

const TARGET_NAMES = { user: 'person', run: 'run', club: 'club', message: 'message' };
const REASON_LABELS = {
  spam: 'Spam or a scam',
  harassment: 'Harassment or hate',
  unsafe: 'Unsafe or threatening',
  inappropriate: 'Inappropriate content',
  impersonation: 'Pretending to be someone else',
  other: 'Something else',
};

const reportSchema = v.object({
  reason: v.picklist(REPORT_REASONS),
  details: createTextSchema(LIMITS.reportDetails),
});

function ReasonField() {
  const { field, fieldState } = useController({ name: 'reason' });
  return (
    <FieldFrame label="What’s wrong?" errorText={fieldState.error?.message}>
      <View role="radiogroup" aria-label="What’s wrong?">
        {REPORT_REASONS.map((reason) => {
          const isSelected = field.value === reason;
          const icon = isSelected ? 'radio-button-on' : 'radio-button-off';
          return (
            <ListRow
              key={reason}
              role="radio"
              aria-checked={isSelected}
              leading={
                <Icon name={icon} size={24} color={isSelected ? 'accentText' : 'textMuted'} />
              }
              title={REASON_LABELS[reason]}
              accessory={null}
              onPress={() => field.onChange(reason)}
            />
          );
        })}
      </View>
    </FieldFrame>
  );
}

/** The route's params are `createReport`'s `targetType`, `targetId` and `conversationId`. */
export function ReportScreen({ route }) {
  const { system } = useAdapters();
  const { callFunction } = useSession();
  const showToast = useShowToast();
  const [reportId] = useState(system.createId);
  const form = useAppForm({
    defaultValues: { reason: null, details: '' },
    validate: (values) => validateFields(reportSchema, () => values),
  });
  const closeForm = useDiscardGuard(Boolean(form.formState.dirtyFields.details));

  async function sendReport(fields) {
    await callFunction('createReport', { reportId, ...route.params, ...fields });
    showToast({ text: 'Thank you. Your report was sent.' });
    closeForm();
  }

  return (
    <Screen
      header={<StackHeader isForm title={`Report this ${TARGET_NAMES[route.params.targetType]}`} />}
    >
      <FormLayout form={form} submitLabel="Send report" onSubmit={() => form.submit(sendReport)}>
        <ReasonField />
        <TextField
          name="details"
          label="Details (optional)"
          hint="Only moderators see your report. In an emergency, call the emergency services."
          lengthLimit={LIMITS.reportDetails.max}
          multiline
        />
      </FormLayout>
    </Screen>
  );
}
