import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';
import { Page } from '../components/Page';

function Crashed({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <Page>
      <EmptyState
        icon={TriangleAlert}
        color="caution"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('retry'), onPress: onRetry }}
      />
    </Page>
  );
}

/** Catches a screen that fails to render, so that the app offers a way on and reminders keep running. */
export class CrashNet extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    return <Crashed onRetry={() => this.setState({ crashed: false })} />;
  }
}
