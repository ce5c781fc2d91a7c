import { RadioCard, Stack } from '../../../components/ui';
import { ROLE_LABELS } from '../../../utils/labels';

const ROLE_OPTIONS = [
  { role: 'driver', icon: 'steering', description: 'Their own inspections, shifts and diary' },
  { role: 'manager', icon: 'monitor-dashboard', description: 'The whole fleet and its alerts' },
  { role: 'admin', icon: 'shield-account-outline', description: 'Also users and settings' },
];

export function RoleOptions({ value, onChange }) {
  return (
    <Stack gap="sm" role="radiogroup" aria-label="Role">
      {ROLE_OPTIONS.map(({ role, icon, description }) => (
        <RadioCard
          key={role}
          icon={icon}
          title={ROLE_LABELS[role]}
          description={description}
          isSelected={role === value}
          onPress={() => onChange(role)}
        />
      ))}
    </Stack>
  );
}
