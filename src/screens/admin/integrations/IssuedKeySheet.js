import { Banner, Button, ListCard, Sheet } from '../../../components/ui';
import { ConnectionDetails, SelectableValue } from './ConnectionDetails';

export function IssuedKeySheet({ integration, apiKey, onClose }) {
  return (
    <Sheet
      isOpen
      title="New API key"
      subtitle={`Enter these in ${integration.name}.`}
      onClose={onClose}
      footer={<Button label="I have copied it" onPress={onClose} />}
    >
      <Banner tone="warning" message="The key is shown only now. Press and hold it to copy." />
      <ListCard tone="tint">
        <SelectableValue label="API key" value={apiKey} />
      </ListCard>
      <ConnectionDetails kind={integration.kind} apiKey={apiKey} />
    </Sheet>
  );
}
