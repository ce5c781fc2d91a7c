import { Banner, Button, ListCard, Sheet } from '../../../components/ui';
import { ConnectionDetails } from './ConnectionDetails';
import { CopyableValue } from './CopyableValue';

export function IssuedKeySheet({ integration, apiKey, onClose }) {
  return (
    <Sheet
      isOpen
      title="New API key"
      subtitle={`Enter these in ${integration.name}.`}
      onClose={onClose}
      footer={<Button label="I have copied it" onPress={onClose} />}
    >
      <Banner tone="warning" message="Copy the key now. It is not shown again." />
      <ListCard tone="tint">
        <CopyableValue label="API key" value={apiKey} />
      </ListCard>
      <ConnectionDetails kind={integration.kind} apiKey={apiKey} />
    </Sheet>
  );
}
