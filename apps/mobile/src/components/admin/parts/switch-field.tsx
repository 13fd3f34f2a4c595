import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { RowGroup } from '@/components/ui/row-group';
import { SwitchRow } from '@/components/ui/switch-row';

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

export function SwitchField<Values extends FieldValues, Output>({
  label,
  hint,
  ...bound
}: Props<Values, Output>) {
  const { field } = useController(bound);
  return (
    <RowGroup>
      <SwitchRow label={label} hint={hint} value={Boolean(field.value)} onChange={field.onChange} />
    </RowGroup>
  );
}
