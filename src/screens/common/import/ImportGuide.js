import {
  Button,
  Card,
  IconTile,
  ListCard,
  ListRow,
  Pill,
  Row,
  Screen,
  Section,
  Stack,
  Text,
} from '../../../components/ui';

export function ImportGuide({ header, labels, onShareTemplate, onChooseFile }) {
  return (
    <Screen
      header={header}
      footer={<Button icon="file-upload-outline" label="Choose file" onPress={onChooseFile} />}
    >
      <Card tone="tint">
        <Stack>
          <Row>
            <IconTile icon={labels.icon} />
            <Text variant="heading">{labels.headline}</Text>
          </Row>
          <Text color="secondary">Fill in the template, or use a spreadsheet of your own.</Text>
          <Button
            variant="secondary"
            size="small"
            icon="tray-arrow-down"
            label="Get the template"
            onPress={onShareTemplate}
          />
        </Stack>
      </Card>
      <Section title="Columns you need" isCompact>
        <Card>
          <Stack gap="sm">
            <Row wrap gap="sm">
              {labels.requiredColumns.map((heading) => (
                <Pill key={heading} tone="primary" label={heading} />
              ))}
            </Row>
            <Text>{labels.advice}</Text>
            <Text variant="meta" color="secondary">
              Optional: {labels.optionalColumns}.
            </Text>
          </Stack>
        </Card>
      </Section>
      <ListCard>
        <ListRow
          icon="file-delimited-outline"
          title="Save it as CSV UTF-8"
          subtitle="Write dates day first, like 25/03/2027"
        />
        <ListRow
          icon="eye-check-outline"
          title="Check it before it goes in"
          subtitle="Nothing already in Haulbook is changed"
        />
      </ListCard>
    </Screen>
  );
}
