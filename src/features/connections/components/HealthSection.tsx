import { HEALTH_TYPES, type HealthType } from '@daykeel/domain';
import Watch from 'lucide-react-native/icons/watch';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ActionButton } from '../../../components/ActionButton';
import { GlyphTile } from '../../../components/Glyph';
import { RowGroup } from '../../../components/Panel';
import { Placeholder } from '../../../components/Placeholder';
import { Sheet } from '../../../components/Sheet';
import { useAttempt, useSnack } from '../../../components/Snackbar';
import { SwitchRow } from '../../../components/SwitchRow';
import { Text } from '../../../components/Text';
import { useFailureText } from '../../../components/use-failure-text';
import { barredTypes } from '../health/health-state';
import { useHealthConnection } from '../hooks/use-health-connection';
import { HealthBanners } from './HealthBanners';
import { HealthStatus } from './HealthStatus';
import { HealthUnavailable } from './HealthUnavailable';
import { KeepOrRemove } from './KeepOrRemove';
import { TypeSwitches } from './TypeSwitches';

export function HealthSection() {
  const { t } = useTranslation('connections');
  const [snack, attempt, failureText] = [useSnack(), useAttempt(), useFailureText()];
  const { connection, settings } = useHealthConnection();
  const availability = useStore(connection.activity, activity => activity.availability);
  const [refused, setRefused] = useState<HealthType[]>([]);
  const [leaving, setLeaving] = useState(false);

  const follow = (asking: Promise<HealthType[] | void>) =>
    void asking.then(
      types => setRefused(types ?? []),
      (error: unknown) => snack({ message: failureText(error) }),
    );

  function switchAll(on: boolean) {
    if (!on) setLeaving(true);
    else if (settings.types.length === 0) snack({ message: t('chooseOne') });
    else follow(connection.connect());
  }

  function disconnect(readings: 'keep' | 'remove') {
    setLeaving(false);
    setRefused([]);
    if (attempt(() => connection.disconnect(readings)))
      snack({ message: t('health.disconnected') });
  }

  if (availability === null) return <Placeholder rows={1} />;
  return (
    <>
      {availability === 'available' ? (
        <>
          <RowGroup>
            <SwitchRow
              leading={<GlyphTile icon={Watch} />}
              title={t('health.name')}
              detail={t('health.purpose')}
              on={settings.on}
              onChange={switchAll}
            />
            {settings.on && <HealthStatus />}
          </RowGroup>
          <HealthBanners refused={refused} onFix={() => follow(connection.fixPermissions())} />
          <Text variant="label" color="quiet">
            {t(settings.on ? 'health.typesOn' : 'health.typesOff')}
          </Text>
          <TypeSwitches
            offered={HEALTH_TYPES}
            chosen={settings.types}
            barred={barredTypes(settings)}
            onSwitch={(type, on) => follow(connection.switchType(type, on))}
          />
        </>
      ) : (
        <HealthUnavailable availability={availability} />
      )}
      {settings.on && (
        <ActionButton
          label={t('health.disconnect')}
          kind="tinted"
          tone="danger"
          onPress={() => setLeaving(true)}
        />
      )}
      {leaving && (
        <Sheet title={t('health.disconnectTitle')} onClose={() => setLeaving(false)}>
          <KeepOrRemove confirmLabel={t('health.disconnect')} onConfirm={disconnect} />
        </Sheet>
      )}
    </>
  );
}
