import { LINK_CODE_LIFE, toIso, type CareLink, type LinkCode } from '@daykeel/domain';
import Copy from 'lucide-react-native/icons/copy';
import QrCode from 'lucide-react-native/icons/qr-code';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useTranslation } from 'react-i18next';
import { ActionButton, type ActionButtonProps } from '../../../components/ActionButton';
import { EmptyState } from '../../../components/EmptyState';
import { Fetched } from '../../../components/Fetched';
import { Row } from '../../../components/Layout';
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
      <CurrentCode links={links} />
      {links.length > 0 && <SectionTitle title={t('members')} />}
      {links.map(link => (
        <MemberCard key={link.id} link={link} />
      ))}
      <SectionTitle title={t('shared.title')} />
      <SharedSummary />
    </Page>
  );
}

function CurrentCode({ links }: { links: CareLink[] }) {
  const { t } = useTranslation(['sharing', 'common']);
  const { device } = usePorts();
  const now = useNow();
  const snack = useSnack();
  const failureText = useFailureText();
  const { query, regenerate } = useLinkCode();
  const renew: ActionButtonProps = {
    kind: 'tinted',
    label: t('code.regenerate'),
    icon: RefreshCw,
    busy: regenerate.isPending,
    onPress: () =>
      regenerate.mutate(undefined, {
        onSuccess: () => snack({ message: t('code.regenerated') }),
        onError: error => snack({ message: failureText(error) }),
      }),
  };

  function whatBecameOf({ expiresAt }: LinkCode) {
    const madeAt = toIso(Date.parse(expiresAt) - LINK_CODE_LIFE);
    const name = links.find(link => link.createdAt >= madeAt)?.memberName;
    const outcome = name
      ? ({ icon: UserCheck, color: 'good', title: t('code.usedBy', { name }) } as const)
      : { icon: QrCode, title: t('code.ended') };
    return (
      <Panel>
        <EmptyState {...outcome} message={t('code.endedMessage')} action={renew} />
      </Panel>
    );
  }

  return (
    <Fetched query={query}>
      {shown =>
        shown.ended || Date.parse(shown.expiresAt) <= now ? (
          whatBecameOf(shown)
        ) : (
          <>
            <CodeCard {...shown} />
            <Row wrap>
              <ActionButton {...renew} style={{ flexGrow: 1 }} />
              <ActionButton
                label={t('common:copy')}
                icon={Copy}
                style={{ flexGrow: 1 }}
                onPress={() => {
                  device.copyText(shown.code);
                  snack({ message: t('common:copied') });
                }}
              />
            </Row>
          </>
        )
      }
    </Fetched>
  );
}
