import { useState } from 'react';

import type { Contact } from '@/src/api/types';

import { useDraftText, useUpdateDraft } from './use-drafts';

interface Recipient {
  recipient: string;
  typeRecipient: (text: string) => void;
  selectContact: (email: string) => void;
}

/**
 * The address in the To field: what the creator typed, or else a contact. Text that began as a
 * contact stays in memory even after an edit, because contacts must never reach the disk.
 */
export function useRecipient(brandId: string, contacts: Contact[]): Recipient {
  const typedRecipient = useDraftText(brandId, 'typedRecipient');
  const updateDraft = useUpdateDraft(brandId);
  const [contactText, setContactText] = useState<string>();
  const firstContact = contacts[0];
  const recipient = typedRecipient ?? (firstContact ? (contactText ?? firstContact.email) : '');

  return {
    recipient,
    typeRecipient(text) {
      // Emptying the field ends the contact's text. Whatever follows is the creator's own.
      const isEditingContact = typedRecipient === null && firstContact && text.length > 1;
      if (isEditingContact) setContactText(text);
      else updateDraft({ typedRecipient: text === '' && !firstContact ? null : text });
    },
    selectContact(email) {
      setContactText(email);
      updateDraft({ typedRecipient: null });
    },
  };
}
