import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { Placeholder } from './Placeholder';
import { useFailureText } from './use-failure-text';

/** Shows a query's data, or else that it is loading, offline or failed, with a way to retry. */
export function Fetched<T>({
  query,
  children,
}: {
  query: UseQueryResult<T>;
  children(data: T): ReactNode;
}) {
  const { t } = useTranslation();
  const failureText = useFailureText();
  if (query.data !== undefined) return children(query.data);
  if (!query.isError && !query.isPaused) return <Placeholder />;
  return (
    <EmptyState
      icon={CloudOff}
      color="quiet"
      title={t('loadFailed')}
      message={query.isPaused ? t('failure.unreachable') : failureText(query.error)}
      action={{ label: t('retry'), kind: 'tinted', onPress: () => void query.refetch() }}
    />
  );
}
