import type { Reading } from '@daykeel/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { Grid } from '../../../components/Grid';
import { Page } from '../../../components/Page';
import { useAttempt, useSnack } from '../../../components/Snackbar';
import { StoredPhoto } from '../../../components/StoredPhoto';
import { useIsCramped } from '../../../components/use-is-cramped';
import { useMeasureText } from '../../../components/use-measure-text';
import type { ScreenProps } from '../../../navigation/screen-types';
import { useRecords } from '../../../services/records/use-records';
import { ReadingFacts } from '../components/ReadingFacts';
import { ReadingGone } from '../components/ReadingGone';
import { ReadingHeadline } from '../components/ReadingHeadline';
import { useReadingActions } from '../hooks/use-reading-actions';
import { addressOf, findReading } from '../reading-lookup';

export function ReadingDetailScreen({ navigation, route }: ScreenProps<'ReadingDetail'>) {
  const { t } = useTranslation(['readings', 'common']);
  const text = useMeasureText();
  const cramped = useIsCramped();
  const snack = useSnack();
  const attempt = useAttempt();
  const actions = useReadingActions();
  const records = useRecords('reading');
  // A deleted reading stays on screen while the screen slides away.
  const [deleted, setDeleted] = useState<Reading>();
  const found = useMemo(() => findReading(records, route.params), [records, route.params]);
  const reading = deleted ?? found;
  if (!reading) return <ReadingGone />;

  const remove = () =>
    attempt(() => {
      const undo = actions.remove(reading);
      setDeleted(reading);
      snack({
        message: t('detail.deleted'),
        action: { label: t('common:undo'), onPress: () => attempt(undo) },
      });
      navigation.goBack();
    });

  return (
    <Page
      title={text.name(reading.type)}
      footer={
        <Grid gap="sm">
          <ActionButton
            label={t('common:delete')}
            icon={cramped ? undefined : Trash}
            kind="tinted"
            tone="danger"
            height="main"
            disabled={deleted !== undefined}
            onPress={remove}
          />
          <ActionButton
            label={t('common:edit')}
            icon={cramped ? undefined : Pencil}
            height="main"
            onPress={() => navigation.navigate('EditReading', addressOf(reading))}
          />
        </Grid>
      }
    >
      <ReadingHeadline reading={reading} />
      <ReadingFacts reading={reading} />
      {reading.photoUri ? (
        <StoredPhoto
          photoUri={reading.photoUri}
          label={t('detail.photo')}
          resizeMode="contain"
          style={{ width: '100%', aspectRatio: 1 }}
        />
      ) : null}
    </Page>
  );
}
