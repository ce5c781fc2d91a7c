import { Banner, Button, Card, ListScreen, Stack, StatRow, Text } from '../../../components/ui';
import { formatCount, formatInteger, formatList } from '../../../utils/format';
import { ImportRow } from './ImportRow';

const getRowKey = (row) => String(row.number);
const renderRow = ({ item }) => <ImportRow row={item} />;

function PreviewBanner({ invalidCount, newCount }) {
  if (invalidCount > 0) {
    const message = `Fix ${formatCount(invalidCount, 'row')} in your file, then choose it again. Nothing has been imported.`;
    return <Banner tone="danger" message={message} />;
  }
  if (newCount > 0) return null;
  return <Banner tone="success" message="Everything in this file is already in Haulbook." />;
}

export function ImportPreview({ header, noun, report, groups, onChooseFile, onImport }) {
  const { invalidRows, newRows, existingRows } = groups;
  const canImport = invalidRows.length === 0 && newRows.length > 0;

  return (
    <ListScreen
      header={header}
      query={{ data: report }}
      items={[...invalidRows, ...newRows, ...existingRows]}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      listHeader={
        <>
          <Card tone="primary">
            <Stack gap="sm">
              <Text variant="meta" color="onPrimarySecondary">
                {formatCount(report.rows.length, 'row')} checked
              </Text>
              <StatRow
                stats={[
                  { value: formatInteger(newRows.length), label: 'new' },
                  { value: formatInteger(existingRows.length), label: 'already in' },
                  { value: formatInteger(invalidRows.length), label: 'to fix' },
                ]}
              />
            </Stack>
          </Card>
          <PreviewBanner invalidCount={invalidRows.length} newCount={newRows.length} />
          {report.ignoredColumns.length > 0 ? (
            <Banner
              tone="warning"
              message={`Left out, as the heading is not in the template: ${formatList(report.ignoredColumns)}.`}
            />
          ) : null}
        </>
      }
      footer={
        <Stack gap="xs">
          {canImport ? (
            <Button label={`Import ${formatCount(newRows.length, noun)}`} onPress={onImport} />
          ) : null}
          <Button
            variant={canImport ? 'text' : 'primary'}
            label={invalidRows.length > 0 ? 'Choose the fixed file' : 'Choose another file'}
            onPress={onChooseFile}
          />
        </Stack>
      }
    />
  );
}
