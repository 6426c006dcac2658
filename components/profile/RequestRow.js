import { Button } from '../Button';
import { PersonRow } from './PersonRow';

/** A request to accept or decline. `onRespond(isAccepted)` returns a promise. */
export function RequestRow({ acceptLabel = 'Approve', isAcceptDisabled, onRespond, ...rowProps }) {
  const renderActions = (name) => (
    <>
      <Button
        isCompact
        needsConnection
        variant="secondary"
        icon="close"
        accessibilityLabel={`Decline ${name}`}
        onPress={() => onRespond(false)}
      />
      <Button
        isCompact
        needsConnection
        label={acceptLabel}
        accessibilityLabel={`${acceptLabel} ${name}`}
        isDisabled={isAcceptDisabled}
        onPress={() => onRespond(true)}
      />
    </>
  );
  return <PersonRow {...rowProps} renderActions={renderActions} />;
}
