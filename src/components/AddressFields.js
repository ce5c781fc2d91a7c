import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { toCoordinatesText } from '../domain/coordinates';
import { isPositionStale } from '../domain/planningForms';
import { useAddressLookup } from '../hooks/useAddressLookup';
import { Banner, Button, FormTextField } from './ui';

const LOOKUP_FAILURE_MESSAGES = {
  not_found: 'No match in Australia. Add the suburb and state, or paste the coordinates.',
  geocoder_unavailable:
    'This phone could not look it up. Check your signal, or paste the coordinates.',
  geocoder_permission_missing:
    'Android looks up addresses only for apps with location access. Allow it, or paste the coordinates.',
};

/** The address and its coordinates. locatedAddress is the address that the coordinates belong to. */
export function AddressFields({ form, coordinatesHint, isOptional = false }) {
  const { control, getValues, setValue, trigger } = form;
  const { locateAddress, requestPermission } = useAddressLookup();
  const [lookup, setLookup] = useState(null);
  const [address, coordinates, locatedAddress] = useWatch({
    control,
    name: ['address', 'coordinates', 'locatedAddress'],
  });
  const isStale = isPositionStale({ address, coordinates, locatedAddress });
  const failure = lookup?.address === address ? lookup.failure : null;

  function setCoordinates(text) {
    setValue('locatedAddress', address);
    setValue('coordinates', text, { shouldDirty: true });
    form.clearErrors('coordinates');
    setLookup(null);
  }

  async function findAddress() {
    if (!(await trigger('address', { shouldFocus: true }))) return;
    const result = await locateAddress(address);
    if (result.position) setCoordinates(toCoordinatesText(result.position));
    else setLookup({ address, failure: result.failure });
  }

  async function allowAndFindAddress() {
    if (await requestPermission()) await findAddress();
  }

  // Coordinates pasted before any address belong to the first address that is typed.
  function handleAddressBlur() {
    if (!getValues('locatedAddress')) setValue('locatedAddress', getValues('address'));
  }

  return (
    <>
      <FormTextField
        control={control}
        name="address"
        label={isOptional ? 'Address (optional)' : 'Address'}
        placeholder="Street, suburb and state"
        autoCapitalize="words"
        onBlur={handleAddressBlur}
      />
      {isStale ? (
        <Banner
          tone="warning"
          message={`The coordinates are still for ${locatedAddress}.`}
          action={{ label: 'Keep them', onPress: () => setCoordinates(coordinates) }}
        />
      ) : null}
      {isStale || !coordinates ? (
        <Button
          label="Find this address"
          icon="map-search-outline"
          variant="secondary"
          size="small"
          isDisabled={isOptional && !address.trim()}
          onPress={findAddress}
        />
      ) : null}
      {failure ? (
        <Banner
          tone="warning"
          message={LOOKUP_FAILURE_MESSAGES[failure]}
          action={
            failure === 'geocoder_permission_missing'
              ? { label: 'Allow', onPress: allowAndFindAddress }
              : null
          }
        />
      ) : null}
      <FormTextField
        control={control}
        name="coordinates"
        label="Coordinates"
        placeholder="Latitude, longitude"
        hint={coordinatesHint}
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={setCoordinates}
      />
    </>
  );
}
