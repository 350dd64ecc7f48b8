import { useTranslation } from 'react-i18next';
import { Page } from '../../../components/Page';

export function MedicinesScreen() {
  const { t } = useTranslation();
  return <Page title={t('tabs.Medicines')}>{null}</Page>;
}
