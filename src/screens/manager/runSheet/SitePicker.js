import { StyleSheet } from 'react-native';
import { PICKER_PAGE_SIZE, PickerResults } from '../../../components/pickers/PickerResults';
import {
  IconButton,
  ListRow,
  Row,
  SearchField,
  Sheet,
  Touchable,
  useConfirm,
} from '../../../components/ui';
import { useRunWithErrorDialog } from '../../../hooks/useErrorDialog';
import { useSearch } from '../../../hooks/useSearch';
import { useDeleteSite, useSiteList } from '../../../hooks/useSites';
import { spacing } from '../../../theme/tokens';

function SiteRow({ site, onSelect }) {
  const confirm = useConfirm();
  const deleteSite = useDeleteSite();
  const runWithErrorDialog = useRunWithErrorDialog();

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      icon: 'delete-outline',
      tone: 'danger',
      title: `Remove ${site.siteName}?`,
      message: 'It leaves the saved sites. Stops already on a run-sheet do not change.',
      confirmLabel: 'Remove site',
    });
    if (!isConfirmed) return;
    await runWithErrorDialog('Could not remove the site', () => deleteSite(site.id));
  }

  return (
    <Row style={styles.row}>
      <Touchable onPress={() => onSelect(site)} style={styles.site}>
        <ListRow title={site.siteName} subtitle={site.address} />
      </Touchable>
      <IconButton
        variant="plain"
        icon="delete-outline"
        label={`Remove ${site.siteName}`}
        onPress={confirmRemoval}
      />
    </Row>
  );
}

export function SitePicker({ onSelect, onClose }) {
  const { search, searchFieldProps } = useSearch();
  const list = useSiteList({ search, limit: PICKER_PAGE_SIZE });

  return (
    <Sheet isOpen onClose={onClose} title="Saved sites">
      <SearchField placeholder="Search name or address" {...searchFieldProps} />
      <PickerResults
        {...list}
        emptyMessage={
          search
            ? 'No site matches that search.'
            : 'No saved sites yet. Turn on “Save this site” when you add a stop.'
        }
        renderRow={(site) => <SiteRow key={site.id} site={site} onSelect={onSelect} />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, paddingRight: spacing.xs },
  site: { flex: 1 },
});
