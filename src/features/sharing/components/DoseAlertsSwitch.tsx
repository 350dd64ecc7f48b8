import type { CareLink } from '@daykeel/domain';
import { FieldError } from '../../../components/Field';
import { Column } from '../../../components/Layout';
import { RowGroup } from '../../../components/Panel';
import { SwitchRow } from '../../../components/SwitchRow';
import { useFailureText } from '../../../components/use-failure-text';
import { useDoseAlerts } from '../hooks/use-links';

interface DoseAlertsSwitchProps {
  link: CareLink;
  title: string;
  detail: string;
  disabled?: boolean;
}

export function DoseAlertsSwitch({ link, ...row }: DoseAlertsSwitchProps) {
  const change = useDoseAlerts(link);
  const failureText = useFailureText();
  const on = change.isPending ? change.variables : link.doseAlertsWanted && link.doseAlertsAllowed;
  return (
    <Column gap="xs">
      <RowGroup>
        <SwitchRow {...row} on={on} onChange={next => change.mutate(next)} />
      </RowGroup>
      <FieldError message={change.error ? failureText(change.error) : undefined} />
    </Column>
  );
}
