import { useState } from 'react';

import type { Contact } from '@/src/api/types';

import { useDraftField, useUpdateDraft } from './use-drafts';

interface Recipient {
  recipient: string;
  typeRecipient: (text: string) => void;
  selectContact: (contact: Contact) => void;
}

/** The domain is the brand's public one, so the part before it is what identifies a contact. */
function revealsContact(text: string, contact: Contact): boolean {
  return text.toLowerCase().includes(contact.email.slice(0, contact.email.indexOf('@') + 1));
}

/**
 * The address in the To field: what the creator typed, or else a contact. Text that reveals a
 * contact stays in memory, because contacts must never reach the disk.
 */
export function useRecipient(brandId: string, contacts: Contact[]): Recipient {
  const typedRecipient = useDraftField(brandId, 'typedRecipient');
  const contactId = useDraftField(brandId, 'contactId');
  const updateDraft = useUpdateDraft(brandId);
  const [unstoredText, setUnstoredText] = useState<string>();
  // If the chosen contact was removed, the field is empty rather than addressed to someone else.
  const chosenContact = contactId ? contacts.find(({ id }) => id === contactId) : contacts[0];

  return {
    recipient: unstoredText ?? typedRecipient ?? chosenContact?.email ?? '',
    typeRecipient(text) {
      const contact = contacts.find((candidate) => revealsContact(text, candidate));
      setUnstoredText(contact && text);
      if (contact) updateDraft({ typedRecipient: null, contactId: contact.id });
      // Without contacts, an emptied field is left for an upgrade to fill in.
      else updateDraft({ typedRecipient: text === '' && contacts.length === 0 ? null : text });
    },
    selectContact({ id }) {
      setUnstoredText(undefined);
      updateDraft({ typedRecipient: null, contactId: id });
    },
  };
}
