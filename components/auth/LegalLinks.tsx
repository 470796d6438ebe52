import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Layout';
import { TextButton } from '@/components/ui/TextButton';
import { useOpenLegalPage } from '@/src/hooks/use-external-actions';

/** Links to the Terms and the Privacy Policy, after any `children`. */
export function LegalLinks({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const openLegalPage = useOpenLegalPage();
  return (
    <Row gap="xxl" isWrapping style={{ justifyContent: 'center' }}>
      {children}
      <TextButton role="link" label={t('common.terms')} onPress={() => openLegalPage('terms')} />
      <TextButton
        role="link"
        label={t('common.privacy')}
        onPress={() => openLegalPage('privacy')}
      />
    </Row>
  );
}
