import { Column } from '../../../components/Layout';
import { Logo } from '../../../components/Logo';
import { Text } from '../../../components/Text';
import { size, space } from '../../../theme';

/** The logo, large title and one sentence that each sign-in screen opens with. */
export function Opening({ title, message }: { title: string; message: string }) {
  return (
    <Column gap="sm" align="center" style={{ paddingBottom: space.md }}>
      <Logo size={size.mainButton} />
      <Text variant="title" role="heading" centered style={{ paddingTop: space.sm }}>
        {title}
      </Text>
      <Text color="quiet" centered>
        {message}
      </Text>
    </Column>
  );
}
