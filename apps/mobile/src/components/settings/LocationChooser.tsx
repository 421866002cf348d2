import { zodResolver } from '@hookform/resolvers/zod';
import { citySearchSchema, describeCityArea, describeLocation } from '@quiltday/core/pressure/savedLocation';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useSettings } from '../../contexts/SettingsContext';
import {
  useClearLocation,
  useSearchCities,
  useSetLocationFromCity,
  useSetLocationFromDevice,
} from '../../hooks/pressure';
import { Button } from '../Button';
import { Card, ListCard } from '../Card';
import { ActionRow, LinkRow } from '../ListRow';
import { Notice } from '../Notice';
import { FormTextField } from '../TextField';
import { WeatherCredit } from '../WeatherCredit';

const DEVICE_FAILURE_MESSAGES = {
  denied: 'Quiltday is not allowed to use your location. You can type a town or city instead.',
  unavailable: 'Your phone could not find your location. You can type a town or city instead.',
};

const SEARCH_FAILURE_MESSAGES = {
  noMatch: 'We found no place with that name. Try a larger town nearby.',
  unavailable: 'We could not search just now. Check your connection and try again.',
};

function LocationForm(): ReactNode {
  const setFromDevice = useSetLocationFromDevice();
  const setFromCity = useSetLocationFromCity();
  const search = useSearchCities();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(citySearchSchema),
    defaultValues: { name: '' },
  });
  const submitForm = handleSubmit(({ name }) => search.run(name));
  return (
    <>
      <Card>
        <Button
          variant="soft"
          label="Use my location"
          icon={LocateFixed}
          isBusy={setFromDevice.isPending}
          onPress={setFromDevice.run}
        />
        {setFromDevice.result && setFromDevice.result !== 'saved' && (
          <Notice tone="caution" text={DEVICE_FAILURE_MESSAGES[setFromDevice.result]} />
        )}
        <FormTextField
          control={control}
          name="name"
          label="Or type a town or city"
          autoCorrect={false}
          returnKeyType="search"
          onSubmitEditing={() => void submitForm()}
        />
        <Button
          variant="soft"
          label="Search"
          icon={Search}
          isBusy={search.isPending}
          onPress={() => void submitForm()}
        />
        {search.result && search.result.kind !== 'found' && (
          <Notice tone="caution" text={SEARCH_FAILURE_MESSAGES[search.result.kind]} />
        )}
      </Card>
      {search.result?.kind === 'found' && (
        <ListCard title="Which one?">
          {search.result.cities.map((city) => (
            <LinkRow
              key={city.id}
              title={city.name}
              detail={describeCityArea(city)}
              onPress={() => setFromCity.run(city)}
            />
          ))}
          <WeatherCredit />
        </ListCard>
      )}
    </>
  );
}

export function LocationChooser(): ReactNode {
  const { lastLocation } = useSettings();
  const clearLocation = useClearLocation();
  return (
    <>
      {lastLocation && (
        <ListCard>
          <ActionRow title={describeLocation(lastLocation)} detail="The outlook is on Today">
            <Button variant="text" label="Turn off" onPress={clearLocation.run} />
          </ActionRow>
        </ListCard>
      )}
      {/* The key clears the search once a location has been chosen. */}
      <LocationForm key={JSON.stringify(lastLocation)} />
    </>
  );
}
