import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Banner } from './Banner';
import { useFailureText } from './use-failure-text';

/** Says why a request failed, and nothing while there is no error. */
export function FailureBanner({ error }: { error: unknown }) {
  const failureText = useFailureText();
  return error ? (
    <Banner urgent tone="danger" icon={CircleAlert} title={failureText(error)} />
  ) : null;
}
