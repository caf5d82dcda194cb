import { getPhoneSuffix, isSamePhone } from '../../../domain/customers/phoneNumbers';
import { getNameKey } from '../recordChanges';

interface Contact {
  name: string;
  phone?: string;
  email?: string | null;
}

function listKeys({ name, phone = '', email }: Contact): string[] {
  const suffix = getPhoneSuffix(phone);
  const keys = [suffix && `phone/${suffix}`, email && `email/${email}`].filter(Boolean);
  return (keys.length > 0 ? keys : ['none']).map((key) => `${key}/${getNameKey(name)}`);
}

function isSameContact(first: Contact, second: Contact): boolean {
  if (first.email && first.email === second.email) return true;
  const [firstPhone = '', secondPhone = ''] = [first.phone, second.phone];
  return getPhoneSuffix(firstPhone) === '' || isSamePhone(firstPhone, secondPhone);
}

/**
 * Finds a customer by name together with phone or e-mail, or by name alone among those who have
 * neither. A phone alone is not enough, because a household shares one.
 */
export class CustomerIndex<Value> {
  private readonly contactsByKey = new Map<string, Map<Value, Contact>>();

  add(contact: Contact, value: Value): void {
    for (const key of listKeys(contact)) {
      const contacts = this.contactsByKey.get(key) ?? new Map<Value, Contact>();
      this.contactsByKey.set(key, contacts.set(value, contact));
    }
  }

  findAll(contact: Contact): Value[] {
    const entries = listKeys(contact).flatMap((key) => [...(this.contactsByKey.get(key) ?? [])]);
    const matches = entries.filter(([, candidate]) => isSameContact(contact, candidate));
    return [...new Set(matches.map(([value]) => value))];
  }
}
