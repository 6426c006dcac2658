import { useController } from 'react-hook-form';

import { VISIBILITY_LABELS } from '../../utils/runText';
import { FieldFrame } from '../form/FieldFrame';
import { SegmentedControl } from '../SegmentedControl';

const VISIBILITY_HINTS = {
  open: 'Anyone can see the meeting point and join.',
  request: 'You approve each runner. Only then do they see the exact spot.',
  friends: 'Only your friends can see this run and join.',
  private: 'Only people you invite can see this run.',
};

export function VisibilityField() {
  const { field } = useController({ name: 'visibility' });
  return (
    <FieldFrame label="Who can join" hint={VISIBILITY_HINTS[field.value]}>
      <SegmentedControl
        label="Who can join"
        options={VISIBILITY_LABELS}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}
