import type { CareLink } from '@daykeel/domain';
import { FieldError } from '../../../components/Field';
import { Column } from '../../../components/Layout';
import { SwitchRow } from '../../../components/SwitchRow';
import { useFailureText } from '../../../components/use-failure-text';
import { space } from '../../../theme';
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
    <Column>
      <SwitchRow {...row} on={on} onChange={next => change.mutate(next)} />

      {change.error && (
        <Column style={{ paddingBottom: space.md }}>
          <FieldError message={failureText(change.error)} />
        </Column>
      )}
    </Column>
  );
}
