import { useState } from 'react';

import type { Contact } from '@/src/api/types';

import { useDraftField, useUpdateDraft } from './use-drafts';

interface Recipient {
  recipient: string;
  typeRecipient: (text: string) => void;
  selectContact: (contactIndex: number) => void;
}

/**
 * The address in the To field: what the creator typed, or else a contact. Text that began as a
 * contact stays in memory even after an edit, because contacts must never reach the disk.
 */
export function useRecipient(brandId: string, contacts: Contact[]): Recipient {
  const typedRecipient = useDraftField(brandId, 'typedRecipient') ?? null;
  const contact = contacts[useDraftField(brandId, 'contactIndex') ?? 0] ?? contacts[0];
  const updateDraft = useUpdateDraft(brandId);
  const [editedAddress, setEditedAddress] = useState<string>();

  return {
    recipient: typedRecipient ?? (contact ? (editedAddress ?? contact.email) : ''),
    typeRecipient(text) {
      // Once at most one character remains, whatever follows is the creator's own text.
      const isEditingContact = typedRecipient === null && contact && text.length > 1;
      if (isEditingContact) setEditedAddress(text);
      else updateDraft({ typedRecipient: text === '' && !contact ? null : text });
    },
    selectContact(contactIndex) {
      setEditedAddress(undefined);
      updateDraft({ typedRecipient: null, contactIndex });
    },
  };
}
