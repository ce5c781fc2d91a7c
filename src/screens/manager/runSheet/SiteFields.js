import { useState } from 'react';
import { useController } from 'react-hook-form';
import { AddressFields } from '../../../components/AddressFields';
import { FormTextField, ListCard, ListRow, SwitchRow } from '../../../components/ui';
import { toSiteValues } from '../../../domain/planningForms';
import { SitePicker } from './SitePicker';

export function SiteFields({ form }) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectSite(site) {
    Object.entries(toSiteValues(site)).forEach(([name, value]) => {
      form.setValue(name, value, { shouldDirty: true });
      form.clearErrors(name);
    });
    setIsPickerOpen(false);
  }

  return (
    <>
      <ListCard tone="tint">
        <ListRow
          icon="bookmark-outline"
          title="Choose a saved site"
          subtitle="Fills in the address and contact"
          onPress={() => setIsPickerOpen(true)}
        />
      </ListCard>
      <FormTextField
        control={form.control}
        name="siteName"
        label="Customer or site"
        autoCapitalize="words"
      />
      <AddressFields
        form={form}
        coordinatesHint="For navigation. Paste them from a maps app to mark the truck gate."
      />
      {isPickerOpen ? (
        <SitePicker onSelect={selectSite} onClose={() => setIsPickerOpen(false)} />
      ) : null}
    </>
  );
}

export function SiteContactFields({ control }) {
  const { field } = useController({ control, name: 'shouldSaveSite' });
  return (
    <>
      <FormTextField
        control={control}
        name="contactPhone"
        label="Contact phone (optional)"
        inputMode="tel"
      />
      <FormTextField
        control={control}
        name="instructions"
        label="Instructions (optional)"
        placeholder="Gate, dock, who to ask for"
        multiline
      />
      <ListCard>
        <SwitchRow
          label="Save this site"
          hint="Keeps its address, contact and instructions for next time."
          value={field.value}
          onChange={field.onChange}
        />
      </ListCard>
    </>
  );
}
