import Copy from 'lucide-react-native/icons/copy';
import QrCode from 'lucide-react-native/icons/qr-code';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { EmptyState } from '../../../components/EmptyState';
import { Fetched } from '../../../components/Fetched';
import { Grid } from '../../../components/Grid';
import { Page } from '../../../components/Page';
import { Panel } from '../../../components/Panel';
import { SectionTitle } from '../../../components/SectionTitle';
import { useSnack } from '../../../components/Snackbar';
import { useFailureText } from '../../../components/use-failure-text';
import { usePorts } from '../../../services/services-context';
import { useNow } from '../../../services/use-now';
import { CodeCard } from '../components/CodeCard';
import { MemberCard } from '../components/MemberCard';
import { SharedSummary } from '../components/SharedSummary';
import { useLinkCode } from '../hooks/use-link-code';
import { useLinks } from '../hooks/use-links';

export function ShareCodeScreen() {
  const { t } = useTranslation('sharing');
  const links = useLinks().data ?? [];
  return (
    <Page title={t('code.title')}>
      <CurrentCode />
      {links.length > 0 && <SectionTitle title={t('members')} />}
      {links.map(link => (
        <MemberCard key={link.id} link={link} />
      ))}
      <SectionTitle title={t('shared.title')} />
      <SharedSummary />
    </Page>
  );
}

function CurrentCode() {
  const { t } = useTranslation(['sharing', 'common']);
  const { device } = usePorts();
  const now = useNow();
  const snack = useSnack();
  const failureText = useFailureText();
  const { query, regenerate } = useLinkCode();
  const renew = {
    label: t('code.regenerate'),
    icon: RefreshCw,
    busy: regenerate.isPending,
    onPress: () =>
      regenerate.mutate(undefined, {
        onSuccess: () => snack({ message: t('code.regenerated') }),
        onError: error => snack({ message: failureText(error) }),
      }),
  };
  return (
    <Fetched query={query}>
      {live =>
        live && Date.parse(live.expiresAt) > now ? (
          <>
            <CodeCard {...live} />
            <Grid>
              <ActionButton {...renew} kind="tinted" />
              <ActionButton
                label={t('common:copy')}
                icon={Copy}
                onPress={() => {
                  device.copyText(live.code);
                  snack({ message: t('common:copied') });
                }}
              />
            </Grid>
          </>
        ) : (
          <Panel>
            <EmptyState
              icon={QrCode}
              title={t('code.endedTitle')}
              message={t('code.endedMessage')}
              action={renew}
            />
          </Panel>
        )
      }
    </Fetched>
  );
}
