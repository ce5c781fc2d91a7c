import { useState } from 'react';
import { ReorderRow } from '../../../components/ReorderRow';
import {
  Banner,
  Button,
  Header,
  IconButton,
  ListCard,
  ListRow,
  QueryState,
  Screen,
  Section,
  Text,
} from '../../../components/ui';
import { useDevice } from '../../../context/DeviceContext';
import { areItemsEqual, MAX_ITEM_COUNT, moveItem } from '../../../domain/checklist';
import { useChecklists, usePublishChecklist } from '../../../hooks/useChecklists';
import { useConfirmDiscard, useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useRunWithErrorDialog } from '../../../hooks/useErrorDialog';
import { formatCount } from '../../../utils/format';
import { getChecklistItemIcon, VEHICLE_TYPE_LABELS } from '../../../utils/labels';
import { ChecklistItemSheet } from './ChecklistItemSheet';

const NEW_ITEM = { code: null, label: '', guidance: '', commonFaults: [] };

function ChecklistEditor({ latestChecklist, title, onRefresh, onBack }) {
  const { toast } = useDevice();
  const publishChecklist = usePublishChecklist();
  const runWithErrorDialog = useRunWithErrorDialog();
  const confirmDiscard = useConfirmDiscard();
  // The edited version is held here, so that another admin's version never replaces a draft.
  const [checklist, setChecklist] = useState(latestChecklist);
  const [items, setItems] = useState(checklist.items);
  const [openItem, setOpenItem] = useState(null);
  const [isReordering, setIsReordering] = useState(false);
  const [isPublishing, setIsPublishing] = useState(false);

  const isDirty = !areItemsEqual(items, checklist.items);
  const isOutdated = !isPublishing && latestChecklist.version > checklist.version;
  const isFull = items.length >= MAX_ITEM_COUNT;
  const isOpenItemRequired = checklist.requiredCodes.includes(openItem?.code);
  const otherItems = items.filter((item) => item !== openItem);
  const markSaved = useDiscardGuard(isDirty);

  function closeSheetWith(nextItems) {
    setItems(nextItems);
    setOpenItem(null);
  }

  function saveItem(values) {
    const savedItem = { code: openItem.code, ...values };
    if (openItem === NEW_ITEM) closeSheetWith([...items, savedItem]);
    else closeSheetWith(items.map((item) => (item === openItem ? savedItem : item)));
  }

  async function loadLatest() {
    if (isDirty && !(await confirmDiscard())) return;
    setChecklist(latestChecklist);
    setItems(latestChecklist.items);
  }

  async function publishDraft() {
    setIsPublishing(true);
    const isPublished = await runWithErrorDialog('Checklist not published', () =>
      publishChecklist({
        vehicleType: checklist.vehicleType,
        baseVersion: checklist.version,
        items,
      }),
    );
    if (isPublished) {
      toast.show('Checklist published');
      markSaved();
      onBack();
    } else {
      setIsPublishing(false);
      onRefresh();
    }
  }

  return (
    <Screen
      header={
        <Header
          title={title}
          subtitle={isDirty ? 'Changes not published yet' : `Version ${checklist.version}`}
          onBack={onBack}
          trailing={
            <IconButton
              icon="plus"
              label="Add item"
              variant="secondary"
              isDisabled={isFull}
              onPress={() => setOpenItem(NEW_ITEM)}
            />
          }
        />
      }
      footer={
        isOutdated ? (
          <Banner
            tone="warning"
            message={`Version ${latestChecklist.version} was published while this was open.`}
            action={{ label: 'Load it', onPress: loadLatest }}
          />
        ) : (
          <Button
            label={isDirty ? `Publish version ${checklist.version + 1}` : 'No changes to publish'}
            isDisabled={!isDirty}
            onPress={publishDraft}
          />
        )
      }
    >
      {isFull ? <Banner message={`A checklist holds up to ${MAX_ITEM_COUNT} items.`} /> : null}
      <Section
        title={formatCount(items.length, 'item')}
        action={{
          label: isReordering ? 'Done' : 'Reorder',
          onPress: () => setIsReordering(!isReordering),
        }}
      >
        <ListCard>
          {items.map((item, index) =>
            isReordering ? (
              <ReorderRow
                key={item.label}
                label={item.label}
                index={index}
                itemCount={items.length}
                onMove={(toIndex) => setItems(moveItem(items, index, toIndex))}
              />
            ) : (
              <ListRow
                key={item.label}
                icon={getChecklistItemIcon(item.code)}
                title={item.label}
                subtitle={item.guidance}
                onPress={() => setOpenItem(item)}
              />
            ),
          )}
        </ListCard>
      </Section>
      <Text variant="meta" color="secondary">
        Drivers get a new version at their next inspection. Signed inspections keep their wording.
      </Text>
      {openItem ? (
        <ChecklistItemSheet
          item={openItem}
          otherLabels={otherItems.map(({ label }) => label)}
          isRequired={isOpenItemRequired}
          onSave={saveItem}
          onRemove={
            isOpenItemRequired || openItem === NEW_ITEM ? null : () => closeSheetWith(otherItems)
          }
          onClose={() => setOpenItem(null)}
        />
      ) : null}
    </Screen>
  );
}

export function ChecklistEditorScreen({ navigation, route }) {
  const { vehicleType } = route.params;
  const query = useChecklists();
  const title = `${VEHICLE_TYPE_LABELS[vehicleType]} checklist`;

  if (!query.data) {
    return (
      <Screen header={<Header title={title} onBack={navigation.goBack} />}>
        <QueryState query={query} />
      </Screen>
    );
  }
  return (
    <ChecklistEditor
      latestChecklist={query.data.items.find((checklist) => checklist.vehicleType === vehicleType)}
      title={title}
      onRefresh={query.refetch}
      onBack={navigation.goBack}
    />
  );
}
