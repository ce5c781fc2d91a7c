import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import {
  Banner,
  Button,
  FieldError,
  FormTextField,
  Header,
  ListCard,
  Screen,
  Section,
  SwitchRow,
} from '../../../components/ui';
import { useDevice } from '../../../context/DeviceContext';
import { integrationSchema, SCOPES_BY_KIND } from '../../../domain/integration';
import { MAX_SHORT_TEXT_LENGTH } from '../../../domain/validation';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useIntegrationActions } from '../../../hooks/useIntegrations';
import { KIND_LABELS, SCOPE_LABELS } from './integrationLabels';

const FIELDS_BY_ERROR_CODE = { secret_required: 'secret' };

// Traccar has none, because Haulbook never calls it.
const ENDPOINT_LABELS = {
  api: {
    title: 'Webhook (optional)',
    url: 'Webhook address',
    urlHint: 'Haulbook posts deliveries, defects and odometers here.',
    secret: 'Signing secret',
    secretHint: '16 characters or more, shared with the other system.',
  },
  fleetbase: {
    title: 'Connection',
    url: 'Fleetbase address',
    urlHint: 'The address of its API, not of its console.',
    secret: 'Fleetbase API key',
    secretHint: 'Create one in Fleetbase, under Developers.',
  },
};

function buildFormValues(kind, integration) {
  if (integration) {
    const { name, scopes, isEnabled, url } = integration;
    return { kind, name, scopes, isEnabled, url: url ?? '', secret: '' };
  }
  const defaults = { kind, isEnabled: true, url: '', secret: '' };
  if (kind === 'api') return { ...defaults, name: '', scopes: [] };
  return { ...defaults, name: KIND_LABELS[kind].name, scopes: SCOPES_BY_KIND[kind] };
}

function ScopeSection({ control, kind }) {
  const { field, fieldState } = useController({ control, name: 'scopes' });

  function setScope(scope, isOn) {
    const otherScopes = field.value.filter((other) => other !== scope);
    field.onChange(isOn ? [...otherScopes, scope] : otherScopes);
  }

  return (
    <Section title="What it can do" isCompact>
      <FieldError message={fieldState.error?.message} />
      <ListCard>
        {SCOPES_BY_KIND[kind].map((scope) => (
          <SwitchRow
            key={scope}
            label={SCOPE_LABELS[scope].name}
            hint={SCOPE_LABELS[scope].description}
            value={field.value.includes(scope)}
            onChange={(isOn) => setScope(scope, isOn)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

function EndpointSection({ control, labels, hasSecret }) {
  return (
    <Section title={labels.title} isCompact>
      <FormTextField
        control={control}
        name="url"
        label={labels.url}
        hint={labels.urlHint}
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="secret"
        label={labels.secret}
        hint={
          hasSecret
            ? 'One is saved. Leave this blank to keep it.'
            : `${labels.secretHint} It is never shown again.`
        }
        autoComplete="off"
        isPassword
      />
    </Section>
  );
}

/** route.params holds the kind to add, or the kind and the integration to edit. */
export function IntegrationFormScreen({ navigation, route }) {
  const { kind, integration } = route.params;
  const { toast } = useDevice();
  const { createIntegration, updateIntegration } = useIntegrationActions();
  const form = useForm({
    resolver: zodResolver(integrationSchema),
    defaultValues: buildFormValues(kind, integration),
  });
  const { control, formState } = form;
  const markSaved = useDiscardGuard(formState.isDirty);

  async function saveIntegration(details) {
    const { id, name } = integration
      ? await updateIntegration(integration.id, details)
      : await createIntegration(details);
    toast.show(`${name} saved`);
    markSaved();
    if (integration) navigation.goBack();
    else navigation.replace('Integration', { integrationId: id });
  }

  const { submit, errorMessage } = useFormSubmit(form, saveIntegration, FIELDS_BY_ERROR_CODE);

  return (
    <Screen
      header={
        <Header
          title={integration ? 'Edit integration' : 'Add integration'}
          subtitle={KIND_LABELS[kind].name}
          onBack={navigation.goBack}
        />
      }
      footer={
        <>
          {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
          <Button label="Save integration" onPress={submit} />
        </>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        hint="Shown on the records that it sends."
        autoCapitalize="words"
        maxLength={MAX_SHORT_TEXT_LENGTH}
      />
      <ScopeSection control={control} kind={kind} />
      {kind in ENDPOINT_LABELS ? (
        <EndpointSection
          control={control}
          labels={ENDPOINT_LABELS[kind]}
          hasSecret={integration?.hasSecret}
        />
      ) : null}
    </Screen>
  );
}
