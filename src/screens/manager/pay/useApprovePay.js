import { useConfirm } from '../../../components/ui';
import { useDevice } from '../../../context/DeviceContext';
import { useRunWithErrorDialog } from '../../../hooks/useErrorDialog';
import { usePayActions } from '../../../hooks/usePay';
import { formatCount, formatMoney } from '../../../utils/format';
import { formatMoneyChange, formatPeriod } from './payLabels';

function describeApproval(lines) {
  const [line] = lines;
  const period = formatPeriod(line.periodStart, line.periodEnd);
  const amount = formatMoney(
    lines.reduce((total, each) => total + Number((each.revised ?? each).earnings.amount), 0),
  );
  const payee = lines.length === 1 ? line.driver.name : formatCount(lines.length, 'driver');
  const outcome = line.difference
    ? `This changes the pay by ${formatMoneyChange(line.difference)}. The earlier approval stays on record.`
    : 'Approved figures are frozen, and any later change comes back for review.';
  return { title: `Approve ${amount} for ${payee}?`, message: `${period}. ${outcome}` };
}

/** Returns a function that confirms and approves lines. A refusal refetches the query. */
export function useApprovePay(query) {
  const { toast } = useDevice();
  const { approveLines } = usePayActions();
  const confirm = useConfirm();
  const runWithErrorDialog = useRunWithErrorDialog();

  return async (lines) => {
    const dialog = { icon: 'cash-check', confirmLabel: 'Approve pay', ...describeApproval(lines) };
    if (!(await confirm(dialog))) return;
    if (await runWithErrorDialog('Not approved', () => approveLines(lines))) {
      toast.show('Pay approved');
    } else {
      query.refetch();
    }
  };
}
