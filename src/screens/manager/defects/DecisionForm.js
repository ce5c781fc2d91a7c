import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { SignaturePad } from '../../../components/signature';
import {
  Banner,
  Button,
  FieldError,
  Header,
  ListCard,
  ListRow,
  QueryState,
  Screen,
  Sheet,
} from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { useDevice } from '../../../context/DeviceContext';
import { listReports } from '../../../domain/defectHistory';
import { useDefect, useRecordDefectDecision } from '../../../hooks/useDefects';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { formatExcerpt, joinDetails } from '../../../utils/format';
import { DEFECT_SEVERITY_BADGES, getChecklistItemIcon } from '../../../utils/labels';
import { DefectEventRow } from './DefectEventRow';
import { describeRemainingHold, getDefectTitle } from './defectLabels';

const FIELDS_BY_ERROR_CODE = { deferral_date_invalid: 'deferredUntil' };

function OutcomeBanner({ defect }) {
  if (defect.otherMajorDefects.length > 0) {
    return <Banner tone="warning" message={describeRemainingHold(defect)} />;
  }
  if (!defect.outOfServiceSince) return null;
  return <Banner tone="success" message={`Signing returns ${defect.vehicle.rego} to service.`} />;
}

function SignatureField({ control }) {
  const { name } = useUser();
  const { field, fieldState } = useController({ control, name: 'signature' });
  return (
    <SignaturePad
      value={field.value}
      onChange={field.onChange}
      caption={name}
      error={fieldState.error?.message}
    />
  );
}

function UnseenReportsButton({ reports, onRead }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Banner tone="warning" message="A new report has arrived. Read it before you sign." />
      <Button label="Read the new report" onPress={() => setIsOpen(true)} />
      <Sheet
        isOpen={isOpen}
        title="New report"
        onClose={() => setIsOpen(false)}
        footer={<Button label="I have read it" onPress={onRead} />}
      >
        <ListCard>
          {reports.map((report) => (
            <DefectEventRow key={report.id} event={report} />
          ))}
        </ListCard>
      </Sheet>
    </>
  );
}

/**
 * The screen on which a manager signs a decision about the defect in the route's params. It cannot
 * be signed while the defect has more reports than params.seenReportCount.
 */
export function DecisionForm({ decision, title, submitLabel, form, children }) {
  const navigation = useNavigation();
  const { defectId, seenReportCount } = useRoute().params;
  const { haptics } = useDevice();
  const query = useDefect(defectId);
  const recordDecision = useRecordDefectDecision();
  const { errors, isDirty } = useFormState({ control: form.control });
  const markSaved = useDiscardGuard(isDirty);

  async function saveDecision(values) {
    try {
      await recordDecision(defectId, decision, { ...values, seenReportCount });
    } catch (error) {
      if (error.code !== 'defect_changed') throw error;
      // Once the new report has loaded, the footer asks the manager to read it.
      if ((await query.refetch()).isError) throw error;
      return;
    }
    haptics.success();
    markSaved();
    navigation.goBack();
  }

  const { submit, errorMessage } = useFormSubmit(form, saveDecision, FIELDS_BY_ERROR_CODE);
  const defect = query.data;
  const unseenReports = defect ? listReports(defect).slice(seenReportCount) : [];

  const footer =
    unseenReports.length > 0 ? (
      <UnseenReportsButton
        reports={unseenReports}
        onRead={() => navigation.setParams({ seenReportCount: defect.reportCount })}
      />
    ) : (
      <>
        <FieldError message={errorMessage ?? errors.signature?.message} />
        <Button label={submitLabel} icon="draw" onPress={submit} />
      </>
    );

  return (
    <Screen
      header={<Header title={title} subtitle={defect?.vehicle.rego} onBack={navigation.goBack} />}
      footer={defect && footer}
    >
      <QueryState query={query}>
        {() => (
          <>
            <ListCard>
              <ListRow
                icon={getChecklistItemIcon(defect.itemCode)}
                tone={DEFECT_SEVERITY_BADGES[defect.severity].tone}
                title={joinDetails(
                  getDefectTitle(defect),
                  DEFECT_SEVERITY_BADGES[defect.severity].label,
                )}
                subtitle={formatExcerpt(defect.note)}
              />
            </ListCard>
            {children}
            {decision === 'deferral' ? null : <OutcomeBanner defect={defect} />}
            <SignatureField control={form.control} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
