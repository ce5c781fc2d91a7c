import { LocateStopsCard } from '../../../components/LocateStopsCard';
import {
  Banner,
  Button,
  Header,
  ListCard,
  ListRow,
  ResultHero,
  Screen,
  Section,
} from '../../../components/ui';
import { useRunWithErrorDialog } from '../../../hooks/useErrorDialog';
import { useImport } from '../../../hooks/useImport';
import { formatCount, formatInteger } from '../../../utils/format';
import { ImportGuide } from './ImportGuide';
import { IMPORT_KINDS } from './importLabels';
import { ImportPreview } from './ImportPreview';

const MAX_RESULT_ROW_COUNT = 5;

function groupRows(rows) {
  const filterRows = (status) => rows.filter((row) => row.status === status);
  return {
    invalidRows: filterRows('invalid'),
    newRows: filterRows('new'),
    existingRows: filterRows('existing'),
  };
}

function FileProblem({ header, message, onShareTemplate, onChooseFile }) {
  return (
    <Screen header={header} footer={<Button label="Choose another file" onPress={onChooseFile} />}>
      <ResultHero
        tone="warning"
        icon="file-alert-outline"
        title="Check this file"
        message={message}
      />
      <Button variant="text" label="Get the template" onPress={onShareTemplate} />
    </Screen>
  );
}

function ImportResult({ header, labels, groups: { newRows, existingRows }, onDone }) {
  const hiddenCount = newRows.length - MAX_RESULT_ROW_COUNT;
  const unlocatedShiftIds = newRows.flatMap((row) => row.unlocatedShiftId ?? []);
  return (
    <Screen header={header} footer={<Button label="Done" onPress={onDone} />}>
      <ResultHero
        title={`${formatCount(newRows.length, labels.noun)} imported`}
        message={newRows.length > 0 ? labels.outcome : null}
      />
      {unlocatedShiftIds.length > 0 ? (
        <LocateStopsCard
          shiftIds={[...new Set(unlocatedShiftIds)]}
          stopCount={unlocatedShiftIds.length}
        />
      ) : null}
      {newRows.length > 0 ? (
        <Section title="Imported" isCompact>
          <ListCard>
            {newRows.slice(0, MAX_RESULT_ROW_COUNT).map((row) => (
              <ListRow
                key={row.number}
                icon={labels.icon}
                title={row.title}
                subtitle={row.summary}
              />
            ))}
            {hiddenCount > 0 ? <ListRow title={`And ${formatInteger(hiddenCount)} more`} /> : null}
          </ListCard>
        </Section>
      ) : null}
      {existingRows.length > 0 ? (
        <Banner
          message={`Already in Haulbook, and not changed: ${formatCount(existingRows.length, labels.noun)}.`}
        />
      ) : null}
    </Screen>
  );
}

export function ImportScreen({ navigation, route }) {
  const { kind } = route.params;
  const labels = IMPORT_KINDS[kind];
  const { fileName, report, shareTemplate, chooseFile, importFile } = useImport(kind);
  const runWithErrorDialog = useRunWithErrorDialog();

  const header = <Header title={`Import ${kind}`} subtitle={fileName} onBack={navigation.goBack} />;
  const fileActions = {
    onShareTemplate: () => runWithErrorDialog('Could not get the template', shareTemplate),
    onChooseFile: () => runWithErrorDialog('Could not check the file', chooseFile),
  };

  if (!report) return <ImportGuide header={header} labels={labels} {...fileActions} />;
  if (report.fileError) {
    return <FileProblem header={header} message={report.fileError} {...fileActions} />;
  }
  const groups = groupRows(report.rows);
  if (report.isImported) {
    return (
      <ImportResult header={header} labels={labels} groups={groups} onDone={navigation.goBack} />
    );
  }
  return (
    <ImportPreview
      header={header}
      noun={labels.noun}
      report={report}
      groups={groups}
      onChooseFile={fileActions.onChooseFile}
      onImport={() => runWithErrorDialog('The import did not finish', importFile)}
    />
  );
}
