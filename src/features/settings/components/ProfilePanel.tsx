import { userSchema } from '@daykeel/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { FormField } from '../../../components/Field';
import { Column, Row } from '../../../components/Layout';
import { Monogram } from '../../../components/Monogram';
import { Panel } from '../../../components/Panel';
import { RoundButton } from '../../../components/RoundButton';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useUser } from '../../../services/session/use-session';
import { useLook } from '../../../theme';
import { useChangeableUser } from '../hooks/use-profile';

const nameSchema = userSchema.pick({ displayName: true });

export function ProfilePanel() {
  const { t } = useTranslation(['settings', 'common']);
  const { largeText } = useLook();
  const user = useUser();
  const [editing, setEditing] = useState(false);
  return (
    <Panel>
      <Row gap="md">
        {!largeText && <Monogram name={user.displayName} />}
        <Column fill>
          <Text variant="section">{user.displayName}</Text>
          <Text variant="detail" color="quiet">
            {t(`common:roles.${user.role}`)}
          </Text>
        </Column>
        <RoundButton icon={Pencil} label={t('name.change')} onPress={() => setEditing(true)} />
      </Row>
      <Text variant="caption" color="quiet">
        {t('signedInAs', { email: user.email })}
      </Text>
      {editing && <NameSheet onClose={() => setEditing(false)} />}
    </Panel>
  );
}

function NameSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation(['settings', 'common']);
  const [{ displayName }, change] = useChangeableUser();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(nameSchema),
    defaultValues: { displayName },
  });
  const save = handleSubmit(name => change(name) && onClose());
  return (
    <Sheet title={t('name.change')} onClose={onClose}>
      <FormField
        control={control}
        name="displayName"
        label={t('name.label')}
        autoFocus
        autoComplete="name"
        onSubmitEditing={save}
      />
      <ActionButton label={t('common:save')} height="main" onPress={save} />
    </Sheet>
  );
}
