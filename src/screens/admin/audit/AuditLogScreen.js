import { useState } from 'react';
import { ChipRow, EmptyState, Header, ListScreen } from '../../../components/ui';
import { useAuditActors, useAuditEntries } from '../../../hooks/useAuditLog';
import { AuditEntryRow } from './AuditEntryRow';
import { SUBJECT_OPTIONS } from './auditWording';

const renderEntry = ({ item }) => <AuditEntryRow entry={item} />;

export function AuditLogScreen({ navigation }) {
  const [filters, setFilters] = useState({});
  const { query, items } = useAuditEntries(filters);
  const actorOptions = [
    { value: undefined, label: 'Anyone', icon: 'account-multiple-outline' },
    ...useAuditActors().map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <ListScreen
      header={
        <Header title="Audit log" subtitle="Entries cannot be edited" onBack={navigation.goBack} />
      }
      query={query}
      items={items}
      renderItem={renderEntry}
      listHeader={
        <>
          <ChipRow
            options={SUBJECT_OPTIONS}
            value={filters.subjectTable}
            onChange={(subjectTable) => setFilters({ ...filters, subjectTable })}
          />
          {actorOptions.length > 1 ? (
            <ChipRow
              options={actorOptions}
              value={filters.actorId}
              onChange={(actorId) => setFilters({ ...filters, actorId })}
            />
          ) : null}
        </>
      }
      empty={
        filters.subjectTable || filters.actorId ? (
          <EmptyState
            illustration="search"
            title="No changes match"
            action={{ label: 'Clear filters', onPress: () => setFilters({}) }}
          />
        ) : (
          <EmptyState
            illustration="document"
            title="No changes yet"
            message="Each change by a manager or an admin is recorded here."
          />
        )
      }
    />
  );
}
