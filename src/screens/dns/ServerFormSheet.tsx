import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { DiscardDialog } from '../../components/DiscardDialog';
import { Sheet } from '../../components/Sheet';
import { useStores } from '../../hooks/useStores';
import type { DnsProfile } from '../../types/dns';
import { createId } from '../../utils/createId';
import { isSameJson } from '../../utils/equality';
import { type DnsForm, isIncompleteAddress, validateDnsForm } from '../../utils/validateDnsForm';
import { FormField } from './FormField';

const FIELDS = [
  { name: 'name', label: 'Name', placeholder: 'Home router', inputMode: 'text' },
  { name: 'primary', label: 'Primary address', placeholder: '192.168.1.1', inputMode: 'decimal' },
  { name: 'secondary', label: 'Secondary address', placeholder: 'Optional', inputMode: 'decimal' },
] as const;

interface ServerFormSheetProps {
  /** Undefined adds a server. */
  profile: DnsProfile | undefined;
  onClose: () => void;
}

export function ServerFormSheet({ profile, onClose }: ServerFormSheetProps): ReactNode {
  const { dns } = useStores();
  const profiles = useStore(dns.state, state => state.profiles);
  const initialForm: DnsForm = {
    name: profile?.name ?? '',
    primary: profile?.primary ?? '',
    secondary: profile?.secondary ?? '',
  };
  const [id] = useState(() => profile?.id ?? createId());
  const [form, setForm] = useState(initialForm);
  const [touchedFields, setTouchedFields] = useState<(keyof DnsForm)[]>([]);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const otherNames = profiles.filter(other => other.id !== id).map(other => other.name);
  const { server, errors } = validateDnsForm(form, otherNames);
  const hasChanges = !isSameJson(form, initialForm);
  const title = profile ? 'Edit server' : 'Custom server';

  /** An error waits for the field's blur only while more typing could fix it. */
  function getShownError(name: keyof DnsForm): string | undefined {
    const isIncomplete = name === 'name' ? form.name === '' : isIncompleteAddress(form[name]);
    return isIncomplete && !touchedFields.includes(name) ? undefined : errors[name];
  }

  async function saveAndClose(): Promise<void> {
    setTouchedFields(FIELDS.map(field => field.name));
    if (server && (await dns.saveProfile(id, server))) {
      onClose();
    }
  }

  async function deleteAndClose(storedProfile: DnsProfile): Promise<void> {
    if (await dns.deleteProfile(storedProfile)) {
      onClose();
    }
  }

  return (
    <>
      <Sheet
        label={title}
        closesOnSwipe={!hasChanges}
        isCovered={isConfirmingDiscard}
        onClose={hasChanges ? () => setIsConfirmingDiscard(true) : onClose}
      >
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <View>
          {FIELDS.map(({ name, ...fieldProps }) => (
            <FormField
              key={name}
              {...fieldProps}
              defaultValue={initialForm[name]}
              error={getShownError(name)}
              onChangeText={text => setForm(current => ({ ...current, [name]: text }))}
              onBlur={() => setTouchedFields(current => [...current, name])}
            />
          ))}
        </View>
        <ButtonRow>
          {profile ? (
            <Button label="Delete" variant="destructive" onPress={() => deleteAndClose(profile)} />
          ) : (
            <Button label="Cancel" variant="secondary" onPress={onClose} />
          )}
          <Button label="Save" onPress={saveAndClose} />
        </ButtonRow>
      </Sheet>
      {isConfirmingDiscard && (
        <DiscardDialog onDiscard={onClose} onKeepEditing={() => setIsConfirmingDiscard(false)} />
      )}
    </>
  );
}
