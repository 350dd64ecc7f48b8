import type { Medicine } from '@daykeel/domain';
import { useTranslation } from 'react-i18next';
import { StoredPhoto } from '../../../components/StoredPhoto';

/** The whole photo, large enough to hold a box against; nothing if there is none. */
export function MedicinePhoto({ medicine: { name, photoUri } }: { medicine: Medicine }) {
  const { t } = useTranslation('medicines');
  if (!photoUri) return null;
  return (
    <StoredPhoto
      photoUri={photoUri}
      label={t('photo.of', { name })}
      resizeMode="contain"
      style={{ width: '100%', aspectRatio: 16 / 9 }}
    />
  );
}
