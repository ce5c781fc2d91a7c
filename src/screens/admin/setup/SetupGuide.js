import { useNavigation } from '@react-navigation/native';
import {
  Button,
  Card,
  Icon,
  IconTile,
  Pill,
  ProgressBar,
  Row,
  Stack,
  Text,
} from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { useSetupProgress } from '../../../hooks/useOperator';
import { listSetupSteps } from './setupSteps';

function CurrentStep({ step }) {
  const navigation = useNavigation();
  const isAdmin = useUser().role === 'admin';
  const { icon, title, message, managerMessage = message, action, importKind } = step;

  return (
    <Card tone="tint">
      <Stack>
        <Row>
          <IconTile icon={icon} />
          <Text variant="heading" role="heading">
            {title}
          </Text>
        </Row>
        <Text color="secondary">{isAdmin ? message : managerMessage}</Text>
        {isAdmin && action ? (
          <Button
            label={action.label}
            onPress={() => navigation.navigate(action.routeName, action.params)}
          />
        ) : null}
        {isAdmin && importKind ? (
          <Button
            variant="secondary"
            size="small"
            label="Import a spreadsheet"
            onPress={() => navigation.navigate('Import', { kind: importKind })}
          />
        ) : null}
      </Stack>
    </Card>
  );
}

function StepRow({ step: { title, isDone } }) {
  return (
    <Row accessible aria-label={`${title}: ${isDone ? 'done' : 'to do'}`}>
      <Icon
        name={isDone ? 'check-circle' : 'checkbox-blank-circle-outline'}
        color={isDone ? 'success' : 'secondary'}
      />
      <Text variant="label" color={isDone ? 'text' : 'secondary'}>
        {title}
      </Text>
    </Row>
  );
}

/** Leads a new operator to its first signed inspection, and renders nothing from then on. */
export function SetupGuide() {
  const progress = useSetupProgress();
  if (!progress || progress.hasInspection) return null;

  const steps = listSetupSteps(progress);
  const currentStep = steps.find((step) => !step.isDone);
  const doneCount = steps.filter((step) => step.isDone).length;

  return (
    <Card>
      <Stack>
        <Row justify="space-between">
          <Text variant="title">Get started</Text>
          <Pill tone="primary" label={`${doneCount} of ${steps.length} done`} />
        </Row>
        <ProgressBar aria-label="Set-up progress" value={doneCount / steps.length} />
        {steps.map((step) =>
          step === currentStep ? (
            <CurrentStep key={step.key} step={step} />
          ) : (
            <StepRow key={step.key} step={step} />
          ),
        )}
      </Stack>
    </Card>
  );
}
