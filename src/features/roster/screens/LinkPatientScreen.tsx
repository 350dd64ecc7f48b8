import { careProblems, LINK_CODE_LENGTH, tidyLinkCode } from '@daykeel/domain';
import Link from 'lucide-react-native/icons/link';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { CodeBoxes } from '../../../components/CodeBoxes';
import { GlyphTile } from '../../../components/Glyph';
import { Column } from '../../../components/Layout';
import { Page } from '../../../components/Page';
import { Text } from '../../../components/Text';
import { useProblemText } from '../../../i18n/use-problem-text';
import { useStack, type ScreenProps } from '../../../navigation/screen-types';
import { size, space, useLook } from '../../../theme';
import { useLinkPatient } from '../hooks/use-link-patient';

const fitted = (typed: string) => tidyLinkCode(typed).slice(0, LINK_CODE_LENGTH);

/** A code that comes in a link is only filled in: linking always takes a tap. */
export function LinkPatientScreen({ route }: ScreenProps<'LinkPatient'>) {
  const given = fitted(route.params?.code ?? '');
  return <CodeForm key={given} given={given} />;
}

function CodeForm({ given }: { given: string }) {
  const { t } = useTranslation('roster');
  const { largeText } = useLook();
  const stack = useStack();
  const problemText = useProblemText();
  const { link, busy, error, clearError } = useLinkPatient();
  const [code, setCode] = useState(given);
  const [problem, setProblem] = useState<string>();

  function submit() {
    if (code.length < LINK_CODE_LENGTH) setProblem(careProblems.linkCodeIncomplete);
    else link(code);
  }

  return (
    <Page
      title={t('link.enter')}
      footer={<ActionButton label={t('link.submit')} height="main" busy={busy} onPress={submit} />}
    >
      <Column align="center" gap="lg" style={{ paddingVertical: space.lg }}>
        {!largeText && <GlyphTile icon={Link} size={size.hero} />}
        <Text color="quiet" centered>
          {t('link.enterHint')}
        </Text>
      </Column>
      <CodeBoxes
        label={t('link.code')}
        length={LINK_CODE_LENGTH}
        kind="letters"
        value={code}
        error={problemText(problem) ?? error}
        onChange={typed => {
          if (busy) return;
          setCode(fitted(typed));
          setProblem(undefined);
          clearError();
        }}
      />
      <ActionButton
        label={t('link.scanInstead')}
        icon={QrCode}
        kind="plain"
        onPress={() => stack.replace('ScanCode')}
      />
    </Page>
  );
}
