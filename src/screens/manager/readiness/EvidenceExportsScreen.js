import { useState } from 'react';
import { Button, Card, EmptyState, Header, ListRow, ListScreen } from '../../../components/ui';
import { useEvidenceExports } from '../../../hooks/useEvidenceExports';
import { EvidenceExportCard } from './EvidenceExportCard';
import { NewExportSheet } from './NewExportSheet';

export function EvidenceExportsScreen({ navigation }) {
  const { query, items } = useEvidenceExports();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <ListScreen
      header={
        <Header title="Evidence exports" subtitle="Audit readiness" onBack={navigation.goBack} />
      }
      footer={<Button label="New export" icon="plus" onPress={() => setIsSheetOpen(true)} />}
      query={query}
      items={items}
      isGrouped={false}
      listHeader={
        <Card tone="tint">
          <ListRow
            isPadded={false}
            icon="file-certificate-outline"
            title="One ZIP for your auditor"
            subtitle="Inspections, defects and repairs, services, diaries and reports, with signatures and photos. It opens in any web browser."
          />
        </Card>
      }
      renderItem={({ item }) => <EvidenceExportCard key={item.id} evidenceExport={item} />}
      empty={
        <EmptyState
          illustration="document"
          title="No exports yet"
          message="Tap New export and choose the dates that your auditor asks for."
        />
      }
    >
      {isSheetOpen ? <NewExportSheet onClose={() => setIsSheetOpen(false)} /> : null}
    </ListScreen>
  );
}
