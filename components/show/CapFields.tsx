import { AmountField, type FieldProps } from '@/components/ui/Field';
import { Toggle } from '@/components/ui/Toggle';

interface Props extends Omit<FieldProps, 'label'> {
  noBudget: boolean;
  onNoBudget: (noBudget: boolean) => void;
}

export function CapFields({ noBudget, onNoBudget, ...field }: Props) {
  return (
    <>
      <Toggle label="No budget" value={noBudget} onChange={onNoBudget} />
      {!noBudget && <AmountField label="Cap" large placeholder="0" {...field} />}
    </>
  );
}
