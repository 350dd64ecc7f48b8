import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, size, useLook } from '../theme';
import { Column } from './Layout';

/** Grey blocks that hold the place of what is loading. */
export function Placeholder({ rows = 3, height = size.hero }: { rows?: number; height?: number }) {
  const { t } = useTranslation();
  const { colors } = useLook();
  return (
    <Column gap="md" accessible role="progressbar" aria-label={t('loading')}>
      {Array.from({ length: rows }, (_, row) => (
        <View
          key={row}
          style={{
            height,
            borderRadius: radius.card,
            backgroundColor: colors.field,
            opacity: 1 - row / (rows + 1),
          }}
        />
      ))}
    </Column>
  );
}
