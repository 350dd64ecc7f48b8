import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { Image, View, type ImageResizeMode, type ImageStyle, type StyleProp } from 'react-native';
import { usePhoto } from '../services/photos/use-photo';
import { radius, themedStyles } from '../theme';
import { Glyph } from './Glyph';

interface StoredPhotoProps {
  photoUri: string | null | undefined;
  /** On the care side: whose photo it is. */
  patientId?: string;
  /** Without a label the photo is decoration, and a screen reader passes over it. */
  label?: string;
  /** Gives the size. */
  style: StyleProp<ImageStyle>;
  resizeMode?: ImageResizeMode;
  /** Shown while there is no photo, in place of the grey frame. */
  fallback?: ReactNode;
}

export function StoredPhoto({
  photoUri,
  patientId,
  label,
  style,
  resizeMode,
  fallback,
}: StoredPhotoProps) {
  const styles = useStyles();
  const uri = usePhoto(photoUri, patientId);
  if (uri) {
    return (
      <Image
        source={{ uri }}
        accessible={Boolean(label)}
        aria-label={label}
        aria-hidden={!label}
        resizeMode={resizeMode}
        style={[styles.photo, style]}
      />
    );
  }
  return (
    fallback ?? (
      <View style={[styles.photo, styles.empty, style]}>
        <Glyph icon={ImageIcon} color="quiet" />
      </View>
    )
  );
}

const useStyles = themedStyles(({ colors }) => ({
  photo: { borderRadius: radius.field, backgroundColor: colors.field },
  empty: { alignItems: 'center', justifyContent: 'center' },
}));
