import { type ReactNode, type Ref, useImperativeHandle, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeContact } from '@/components/brands/brand-text';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Pill } from '@/components/ui/Pill';
import { Touchable } from '@/components/ui/Touchable';
import { SIZES } from '@/constants/tokens';
import { openPaywall } from '@/src/hooks/navigation';
import { useBrand, useContacts } from '@/src/hooks/use-brands';
import { useIsPro } from '@/src/hooks/use-entitlement';
import { useRecipient } from '@/src/hooks/use-recipient';

import { EmailLine } from './EmailLine';

interface RecipientLineProps {
  brandId: string;
  /** Receives the current address, so that the parent need not render on each keystroke. */
  valueRef: Ref<string>;
}

export function RecipientLine({ brandId, valueRef }: RecipientLineProps): ReactNode {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const contactCount = useBrand(brandId).data?.contactCount ?? 0;
  const { data: loadedContacts = [] } = useContacts(brandId);
  const contacts = isPro ? loadedContacts : [];
  const { recipient, typeRecipient, selectContact } = useRecipient(brandId, contacts);
  const [isChoosing, setIsChoosing] = useState(false);
  useImperativeHandle(valueRef, () => recipient, [recipient]);

  return (
    <EmailLine label={t('pitch.to')}>
      <Input
        aria-label={t('pitch.to')}
        placeholder={t('pitch.toPlaceholder')}
        value={recipient}
        onChangeText={typeRecipient}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      {!isPro && contactCount > 0 && recipient === '' && (
        <Touchable
          onPress={openPaywall}
          style={{ minHeight: SIZES.touchTarget, justifyContent: 'center' }}
        >
          <Pill tint="gold" icon="lock-closed" label={t('pitch.getContact')} />
        </Touchable>
      )}
      {contacts.some(({ email }) => email !== recipient) && (
        <IconButton
          icon="people-outline"
          color="primary"
          label={t('pitch.chooseContact')}
          onPress={() => setIsChoosing(true)}
        />
      )}
      {isChoosing && (
        <OptionSheet
          title={t('pitch.chooseContact')}
          onClose={() => setIsChoosing(false)}
          optionGroups={[
            contacts.map((contact) => ({
              ...describeContact(contact),
              isSelected: contact.email === recipient,
              onSelect: () => selectContact(contact),
            })),
          ]}
        />
      )}
    </EmailLine>
  );
}
