import { useState } from 'react';
import * as v from 'valibot';

import { LIMITS } from 'kiezrun-functions/domain/limits';
import { messageBodySchema } from 'kiezrun-functions/domain/schemas';

import { FormLayout } from '../components/form/FormLayout';
import { TextField } from '../components/form/TextField';
import { Screen } from '../components/Screen';
import { StackHeader } from '../components/StackHeader';
import { useAdapters } from '../contexts/AdaptersContext';
import { useSession } from '../contexts/SessionContext';
import { useAppForm } from '../hooks/useAppForm';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { validateFields } from '../utils/validateFields';

const announcementSchema = v.object({ body: messageBodySchema });

export function AnnouncementScreen({ route }) {
  const { system } = useAdapters();
  const { callFunction } = useSession();
  // A retry of the same text reuses its id, so the server posts it once.
  const [messageIdsByBody] = useState(() => new Map());
  const form = useAppForm({
    defaultValues: { body: '' },
    validate: (values) => validateFields(announcementSchema, () => values),
  });
  const closeForm = useDiscardGuard(form.formState.isDirty);

  async function postAnnouncement({ body }) {
    const messageId = messageIdsByBody.get(body) ?? system.createId();
    messageIdsByBody.set(body, messageId);
    await callFunction('postAnnouncement', { runId: route.params.runId, messageId, body });
    closeForm();
  }

  return (
    <Screen header={<StackHeader isForm title="Pin an announcement" />}>
      <FormLayout form={form} submitLabel="Pin it" onSubmit={() => form.submit(postAnnouncement)}>
        <TextField
          name="body"
          label="Announcement"
          placeholder="Bring a light, the path is dark by now."
          hint="Stays on top of the run and its chat, for those who are going. It also reaches people who muted the chat."
          lengthLimit={LIMITS.message.max}
          multiline
          autoFocus
        />
      </FormLayout>
    </Screen>
  );
}
